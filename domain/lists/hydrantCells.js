import { readNumber } from '../readNumber.js';
import { PLACE_LIMITS } from '../schemas/places.js';
import { foldText } from '../text.js';
import { INCH_CM, PSI_BAR } from '../units.js';
import { NOT_KNOWN } from './numbers.js';

const MM_PER = { mm: 1, cm: 10, in: 10 * INCH_CM };
const BAR_PER = { bar: 1, psi: PSI_BAR, kpa: 0.01, mpa: 10 };
const LEAST_MM = 25;
const MOST_INCHES = 48;
const LEAST_PSI = 15;

const lengthUnitIn = (text) =>
  /["″]|(\b|\d)(in|inch|inches|zoll)\b(?! [cm]m)/.test(text)
    ? 'in'
    : /(?:\b|\d)([cm]m)\b/.exec(text)?.[1];
const pressureUnitIn = (text) => /bar|psi|[km]pa/.exec(text)?.[0];

const fold = (text) =>
  foldText(text.replace(/[a-z](?=Mm|In)/, '$& '))
    .replaceAll('_', ' ')
    .trim();
const DIAMETER = /^(?:dn|nw|o|⌀|h)? ?([\d.,]+) ?(?:[cm]m|["″]|′′|''|in\.?|inch|inches|zoll)?$/;
const PRESSURE = /^([\d.,]+)(?: ?[-–] ?[\d.,]+)? ?(?:bar|psi|[km]pa)?$/;

// Like `readFlow`, these give null for a value that is not known, and NaN for an unreadable one.

/** Millimetres. In North America, a small number without a unit is in inches. */
export function readDiameter(cell, header, american) {
  const text = fold(cell);
  const amount = readNumber(DIAMETER.exec(text)?.[1] ?? '');
  if (NOT_KNOWN.test(text) || amount === 0) return null;
  const usual = american && amount <= MOST_INCHES ? 'in' : 'mm';
  const mm = Math.round(amount * MM_PER[lengthUnitIn(text) ?? lengthUnitIn(fold(header)) ?? usual]);
  return mm >= LEAST_MM && mm <= PLACE_LIMITS.diameterMm ? mm : NaN;
}

/** Bar. A number without a unit is in psi in North America, unless it is too low for that. */
export function readPressure(cell, header, american) {
  const text = fold(cell);
  const amount = readNumber(PRESSURE.exec(text)?.[1] ?? '');
  // OpenStreetMap also tags whether there is any pressure.
  if (NOT_KNOWN.test(text) || amount === 0 || /^(yes|no|suction)$/.test(text)) return null;
  const usual = american ? amount >= LEAST_PSI && 'psi' : 'bar';
  const bar = amount * BAR_PER[pressureUnitIn(text) ?? pressureUnitIn(fold(header)) ?? usual];
  return bar >= 0.01 && bar <= PLACE_LIMITS.pressureBar ? Number(bar.toFixed(2)) : NaN;
}
