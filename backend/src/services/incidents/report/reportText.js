import { createInstance } from 'i18next';
import merge from 'lodash/merge.js';
import { createFormat } from '../../../../../domain/format.js';
import cordonDe from '../../../../../domain/hazmat/phrases/de.js';
import cordonEn from '../../../../../domain/hazmat/phrases/en.js';
import de from '../../../../../domain/situation/words/de.js';
import en from '../../../../../domain/situation/words/en.js';

const i18n = createInstance();
i18n.init({
  resources: {
    en: { translation: merge({}, en, cordonEn) },
    de: { translation: merge({}, de, cordonDe) },
  },
  initAsync: false,
  interpolation: { escapeValue: false },
});

const REGIONS = { en: 'en-GB', de: 'de-DE' };

/** The app's `{ t, format }`, with times in the reader's zone and not the server's. */
export function createReportText({ language, units, timeZone }) {
  const { t } = i18n.cloneInstance({ lng: language });
  const clock = (style) => {
    const { format } = new Intl.DateTimeFormat(REGIONS[language], { ...style, timeZone });
    return (when) => format(new Date(when));
  };
  const [date, time] = [clock({ dateStyle: 'medium' }), clock({ timeStyle: 'short' })];
  const dateTime = (when) => `${date(when)}, ${time(when)}`;
  return { t, language, format: { ...createFormat({ t, language, units }), date, time, dateTime } };
}
