import { createInstance } from 'i18next';
import { createFormat } from '../../domain/format.js';
import de from './de/index.js';
import en from './en/index.js';

const i18n = createInstance();
i18n.init({
  resources: { en: { translation: en }, de: { translation: de } },
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function createText({ language, units }) {
  const t = i18n.getFixedT(language);
  return { t, language, units, format: createFormat({ t, language, units }) };
}
