import { format as formatDate } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import memoize from 'lodash/memoize.js';
import { ACRE_M2, FOOT_M, GALLON_L, INCH_CM, MB, MILE_M, PSI_BAR } from './units.js';

const DATE_LOCALES = { en: enGB, de };
const DAY_PATTERNS = ['y', 'LLL y', 'PP'];
const MINUTE_MS = 60_000;

function createMeasures(units, amount) {
  if (units === 'us') {
    return {
      distance: (m) =>
        m < 1000 * FOOT_M ? amount(m / FOOT_M, 'ft') : amount(m / MILE_M, 'mi', m < MILE_M ? 2 : 1),
      area: (m2) =>
        m2 < ACRE_M2 ? amount(m2 / FOOT_M ** 2, 'sq ft') : amount(m2 / ACRE_M2, 'ac', 1),
      flow: (lpm) => amount(lpm / GALLON_L, 'gpm'),
      diameter: (mm) => amount(mm / 10 / INCH_CM, 'in', 1),
      pressure: (bar) => amount(bar / PSI_BAR, 'psi'),
      windSpeed: (ms) => amount((ms * 3600) / MILE_M, 'mph'),
      temperature: (celsius) => amount(celsius * 1.8 + 32, '°F'),
      level: (cm) => amount(cm / 100 / FOOT_M, 'ft', 2),
      rain: (mm) => amount(mm / 10 / INCH_CM, 'in', 2),
    };
  }
  return {
    distance: (m) => (m < 999.5 ? amount(m, 'm') : amount(m / 1000, 'km', 1)),
    area: (m2) => (m2 < 10_000 ? amount(m2, 'm²') : amount(m2 / 10_000, 'ha', 1)),
    flow: (lpm) => amount(lpm, 'l/min'),
    diameter: (mm) => amount(mm, 'mm'),
    pressure: (bar) => amount(bar, 'bar', 1),
    windSpeed: (ms) => amount(ms, 'm/s', 1),
    temperature: (celsius) => amount(celsius, '°C'),
    level: (cm) => amount(cm, 'cm'),
    rain: (mm) => amount(mm, 'mm', 1),
  };
}

/** Turns stored values, which are metric, into words. Times are ISO strings or milliseconds. */
export function createFormat({ t, language, units }) {
  const locale = DATE_LOCALES[language];
  const formatter = memoize(
    (digits) => new Intl.NumberFormat(language, { maximumFractionDigits: digits }),
  );
  // Adding zero keeps a value that rounds to nothing from reading "-0".
  const number = (value, digits = 0) => formatter(digits).format(Number(value.toFixed(digits)) + 0);
  const amount = (value, unit, digits) => `${number(value, digits)} ${unit}`;
  function size(bytes) {
    if (bytes < MB) return amount(Math.ceil(bytes / 1000), 'kB');
    if (bytes < 1000 * MB) return amount(bytes / MB, 'MB', bytes < 10 * MB ? 1 : 0);
    return amount(bytes / MB / 1000, 'GB', 1);
  }
  const date = (when) => formatDate(when, 'PP', { locale });
  const time = (when) => formatDate(when, 'HH:mm');
  return {
    ...createMeasures(units, amount),
    number,
    date,
    time,
    /** A calendar day, or only its month or year, as `readDay` gives it. */
    day: (day) => formatDate(parseISO(day), DAY_PATTERNS[day.split('-').length - 1], { locale }),
    dateTime: (when) => `${date(when)}, ${time(when)}`,
    /** A number to pre-fill a field with: the user's decimal mark, and no grouping. */
    typed: (value, digits = 2) =>
      String(Number(value.toFixed(digits))).replace('.', t('format.decimalMark')),
    bytes: size,
    duration(seconds) {
      if (seconds < 59.5) return amount(Math.max(0, seconds), 's');
      const minutes = Math.round(seconds / 60);
      if (minutes < 60) return amount(minutes, 'min');
      const hours = amount(Math.floor(minutes / 60), 'h');
      return minutes % 60 ? `${hours} ${amount(minutes % 60, 'min')}` : hours;
    },
    age(when, now) {
      const minutes = (now - new Date(when)) / MINUTE_MS;
      if (minutes < 1) return t('format.justNow');
      const exact = minutes < 120 && { unit: 'minute', roundingMethod: 'floor' };
      return formatDistanceStrict(when, now, { locale, addSuffix: true, ...exact });
    },
    compass: (degrees) => t('format.compass').split(' ')[((Math.round(degrees / 45) % 8) + 8) % 8],
    /** A problem's `context` picks a variant of its words, and its `sizeBytes` become `size`. */
    error(error) {
      const { context, sizeBytes, retryAfterS } = error?.details ?? {};
      const replace = {
        ...(sizeBytes >= 0 && { size: size(sizeBytes) }),
        waitMinutes: Math.ceil((retryAfterS || 1) / 60),
        ...error?.details,
      };
      return t([`errors.${error?.code}`, 'errors.unknown'], { context, replace });
    },
  };
}
