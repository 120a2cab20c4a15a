import { createContext, use, useMemo } from 'react';
import { createText } from '../locales/index.js';
import { useSettings } from './stores.js';

const Words = createContext(null);

export function TextProvider({ children }) {
  const language = useSettings((settings) => settings.language);
  const units = useSettings((settings) => settings.units);
  const text = useMemo(() => createText({ language, units }), [language, units]);
  return <Words value={text}>{children}</Words>;
}

/** `{ t, format, language, units }` as the user chose them. */
export const useText = () => use(Words);
