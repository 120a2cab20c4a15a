import { createContext, use } from 'react';

export const ToolShown = createContext(true);

/** False inside a tool while another sheet lies over it. */
export const useToolShown = () => use(ToolShown);
