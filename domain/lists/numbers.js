import { readNumber } from '../readNumber.js';
import { PLACE_LIMITS } from '../schemas/places.js';
import { foldText } from '../text.js';
import { GALLON_L } from '../units.js';

export const FLOW_UNITS = {
  lpm: { label: 'l/min', lpm: 1, pattern: /\bl(it(er|re)s?|tr)?[ /_]*(per |pro )?min|lpm/ },
  m3h: { label: 'm³/h', lpm: 1000 / 60, pattern: /(m3|cbm)[ /_]*(h|u|std)/ },
  lps: { label: 'l/s', lpm: 60, pattern: /\bl ?[ /] ?s(e[ck])?\b|lps/ },
  gpm: { label: 'gpm', lpm: GALLON_L, pattern: /gpm|gal(lons)?[ /]*(per )?min/ },
};

const foldUnit = (text) => foldText(text).replace(/_/g, ' ');
const unitThat = (fits) => Object.keys(FLOW_UNITS).find((unit) => fits(FLOW_UNITS[unit].pattern));

export const flowUnitIn = (text) => unitThat((pattern) => pattern.test(foldUnit(text)));

/** A column such as "Capacity (m³)" tells what a cistern holds, not what flows. */
export const namesVolume = (header) =>
  /\b(m3|cbm|l|lit(er|re)s?|gal(lons)?)\b/.test(foldUnit(header)) && !flowUnitIn(header);

export const NOT_KNOWN = /^(|[-–?]|n\/?a|null|unknown|unbekannt|inconnu|onbekend)$/i;

/** Litres a minute; null for a flow that is not known, and NaN for one that cannot be read. */
export function readFlow(cell, columnUnit) {
  const text = cell.normalize('NFKC').trim();
  if (NOT_KNOWN.test(text)) return null;
  const [digits] = text.match(/^[\d.,'’\s]*(e[-+]?\d+)?/i);
  // Of a range, a crew can count on the lower end.
  const rest = foldUnit(text.slice(digits.length)).replace(/^[-–] ?\d[\d.,]*\s*/, '');
  const unit = rest ? unitThat((pattern) => rest.search(pattern) === 0) : columnUnit;
  if (!unit) return NaN;
  // No hydrant gives 1.2 litres or gallons a minute, so there "1.200" and "1,200" are thousands.
  const thousands = (unit === 'lpm' || unit === 'gpm') && /^[1-9]\d?[.,]\d{3}\s*$/.test(digits);
  const lpm = Math.round(readNumber(digits) * (thousands ? 1000 : 1) * FLOW_UNITS[unit].lpm);
  if (lpm === 0) return null;
  return lpm <= PLACE_LIMITS.flowLpm ? lpm : NaN;
}
