import { createInstance } from 'i18next';
import memoize from 'lodash/memoize.js';
import merge from 'lodash/merge.js';
import { createFormat } from '../../domain/format.js';
import * as german from './de/index.js';
import * as english from './en/index.js';

// Merged deeply, since each area adds its own codes under `errors`.
export const [en, de] = [english, german].map((areas) => merge({}, ...Object.values(areas)));

const i18n = createInstance();
i18n.init({
  resources: { en: { translation: en }, de: { translation: de } },
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Equal choices give the same object, so that this can select from the settings. */
export const createText = memoize(
  ({ language, units }) => {
    const t = i18n.getFixedT(language);
    return { t, language, units, format: createFormat({ t, language, units }) };
  },
  ({ language, units }) => `${language} ${units}`,
);
