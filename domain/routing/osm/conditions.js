import memoize from 'lodash/memoize.js';

// OpenStreetMap writes a rule that does not always hold as `KEY:conditional=VALUE @ CONDITION; …`.

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const RULE = /([^;@]+)@ *(\([^)]*\)[^;]*|[^;]*)/g;
const DATE_PART = new RegExp(
  String.raw`\b(2\d{3}(?= ?[a-z]{3}\b|-\d\d-)|${MONTHS.join('|')})`,
  'g',
);
const SEASON = /winter|summer|spring|autumn|snow|\bice\b|wet|flood/;
const HOURS = /\d:\d\d|sunset|sunrise|dusk|dawn/;
const LONGEST_VALUE = 255;

const conditionalKey = memoize((key) => `${key}:conditional`);

/** The value of the first of `keys` that is set. */
export const firstTag = (tags, keys) => keys.map((key) => tags[key]).find(Boolean);

/** Roadworks stay in the map long after their last month. */
function hasEnded(condition) {
  const parts = condition.match(DATE_PART) ?? [];
  const yearAt = parts.findLastIndex(Number);
  if (yearAt < 0 || condition.includes('+')) return false;
  const months = parts.slice(yearAt + 1).map((name) => MONTHS.indexOf(name));
  // "2026 Nov-Mar" ends in 2027.
  const year = Number(parts[yearAt]) + (months.at(-1) < months[0] ? 1 : 0);
  return Date.UTC(year, (months.at(-1) ?? 11) + 1) <= Date.now();
}

/**
 * A key's conditional rules that have not ended, as `{ value, condition, seasonal }`. A `seasonal`
 * one holds for days or months on end.
 */
export function rulesOf(tags, key) {
  const text = tags[conditionalKey(key)];
  if (!text) return [];
  return [...text.slice(0, LONGEST_VALUE).toLowerCase().matchAll(RULE)]
    .map(([, value, condition]) => ({
      value: value.trim(),
      condition: condition.replace(/[()]/g, '').trim(),
      seasonal:
        !HOURS.test(condition) && (SEASON.test(condition) || condition.search(DATE_PART) >= 0),
    }))
    .filter(({ condition }) => !hasEnded(condition));
}
