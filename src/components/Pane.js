import { createContext } from 'react';

/**
 * Around a screen that stands beside the list which opened it. Its value is `guard(mayLeave)`, with
 * which that screen has a question asked before it is replaced, until it calls the result.
 */
export const Pane = createContext(null);
