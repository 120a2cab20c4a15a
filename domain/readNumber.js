import { parseDecimal } from './text.js';

const DECIMAL = /^[-+]?(\d+[.,]?\d*|[.,]\d+)(e[-+]?\d+)?$/i;
const GROUPED = /^[-+]?\d{1,3}([.,])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?$/;

/** A number with either decimal mark and any grouping, or NaN. A lone mark is the decimal one. */
export function readNumber(cell) {
  const digits = cell
    .normalize('NFKC')
    .replace(/[\s'’]/g, '')
    .replace('−', '-');
  if (digits.length > 40) return NaN;
  if (DECIMAL.test(digits)) return parseDecimal(digits);
  const grouping = digits.match(GROUPED)?.[1];
  return grouping ? parseDecimal(digits.split(grouping).join('')) : NaN;
}
