import { createText } from '../locales/index.js';
import { useSettings } from './stores.js';

/** `{ t, format, language, units }` as the user chose them. */
export const useText = () => useSettings(createText);
