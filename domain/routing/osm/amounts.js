import { FOOT_M, INCH_M, MILE_M, POUND_T } from '../../units.js';

const LENGTHS = [
  [/^(m|met(er|re)s?)?$/, 1],
  [/^cm$/, 0.01],
  [/^(['’′]|ft|feet|foot)$/, FOOT_M],
  [/^(["”″]|''|in|inch(es)?)$/, INCH_M],
];
const WEIGHTS = [
  [/^(t|to|tonnes?|tonnen)?$/, 1],
  [/^kg$/, 0.001],
  [/^lbs?$/, POUND_T],
  [/^(st|tons?)$/, 2000 * POUND_T],
  [/^lt$/, 2240 * POUND_T],
];
const SPEEDS = [
  [/^(km\/h|kmh|kph)?$/, 1],
  [/^mph$/, MILE_M / 1000],
];

const AMOUNT = /(\d*\.?\d+)\s*([a-z/]+|''|['’′"”″])?/g;

function amountOf(text, units) {
  const amounts = [...text.matchAll(AMOUNT)].map(([, digits, unit = '']) => ({
    value: Number(digits),
    scale: units.find(([spelling]) => spelling.test(unit))?.[1],
  }));
  const [first, second] = amounts;
  if (!first?.scale) return Infinity;
  const inches = first.scale === FOOT_M && second ? second.value : 0;
  return first.value * first.scale + inches * INCH_M || Infinity;
}

/** Reads a tag's value: the least of several, and Infinity for one that holds no amount. */
const reader = (units) => (value) => {
  if (!value) return Infinity;
  const text = value
    .toLowerCase()
    .replace(/(\d)[,. ](\d{3})(?=\s*(kg|lb))/g, '$1$2')
    .replace(/(\d),(\d)/g, '$1.$2');
  const least = Math.min(...text.split(/[;|]/, 20).map((part) => amountOf(part, units)));
  return Math.round(least * 1000) / 1000;
};

export const metresOf = reader(LENGTHS);
export const tonnesOf = reader(WEIGHTS);
export const kmhOf = reader(SPEEDS);
