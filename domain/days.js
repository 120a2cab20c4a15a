import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { foldText } from './text.js';

/** Day, month and year, or month, day and year. */
export const DATE_ORDERS = ['dmy', 'mdy'];

/** The calendar day of a moment, where this device is. */
export const dayOf = (when) => lightFormat(when, 'yyyy-MM-dd');

const MONTHS = [
  'jan',
  'fe[bv]',
  'ma+r|mr[tz]',
  'a[pv]r',
  'ma[iy]|mei',
  'jui?n',
  'jui?l',
  'aug|aou',
  'sep',
  'o[ck]t',
  'nov',
  'de[cz]',
].map((start) => new RegExp(`^(${start})`));
const TIME = /[t, ]+\d\d?:\d\d.*$/;

const partsOf = (text) =>
  foldText(text.slice(0, 40))
    .replace(TIME, '')
    .match(/\d+|[a-z]+/g) ?? [];
const monthOf = (part) => Number(part) || MONTHS.findIndex((month) => month.test(part)) + 1;

/** The order of day and month that a date can only have been written in, if there is one. */
export function orderShownBy(text) {
  const parts = partsOf(text);
  if (parts.length !== 3 || parts[0].length > 2 || !Number(parts[1])) return undefined;
  if (parts[0] > 12 || /^\s*\d+\./.test(text)) return 'dmy';
  return parts[1] > 12 ? 'mdy' : undefined;
}

/** Spreadsheets count days from 1900, ArcGIS counts milliseconds, and dBASE omits the hyphens. */
function spellOut(text) {
  if (/^[2-5]\d{4}$/.test(text))
    return new Date(Date.UTC(1899, 11, 30 + Number(text))).toISOString();
  if (/^\d{13}$/.test(text)) return new Date(Number(text)).toISOString();
  return text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
}

function yearFirst(text, order) {
  const parts = partsOf(spellOut(text.trim()));
  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) return parts;
  if (parts.length !== 3) return /^\d{4}$/.test(second) ? parts.reverse() : [];
  if (!Number(first)) return [third, first, second];
  if (!Number(second) || Number(first) === Number(second)) return [third, second, first];
  const known = orderShownBy(text) ?? order;
  return known && (known === 'dmy' ? [third, second, first] : [third, first, second]);
}

/**
 * A date as people write it, as `{ day }`: "2024-05-31", or "2024-05" or "2024" where no more is
 * given. Otherwise `{ problem }` is "unreadable" or, for 03/04/2024 without an `order`, "ambiguous".
 */
export function readDay(text, order) {
  const parts = yearFirst(text, order);
  if (!parts) return { problem: 'ambiguous' };
  const [written = '', month = '1', day = '1'] = parts;
  const century = written.length === 2 ? (written < 70 ? 2000 : 1900) : 0;
  const numbers = [century + Number(written), monthOf(month), Number(day)];
  const [year] = numbers;
  if (
    parts.length > 3 ||
    !(year >= 1900 && year < 2100 && isExists(year, numbers[1] - 1, numbers[2]))
  )
    return { problem: 'unreadable' };
  return {
    day: numbers
      .slice(0, parts.length)
      .map((number) => String(number).padStart(2, '0'))
      .join('-'),
  };
}
