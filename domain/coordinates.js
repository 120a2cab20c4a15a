import { parseGridReference } from './gridReference.js';
import { parseDecimal } from './text.js';

const MAX_LENGTH = 80;
const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
// "O" is east, as German writes it.
const ANGLE = new RegExp(
  `^([NSEWO])? ?([+-])?(${NUMBER})(?: ?°|(?: ?[°:D-] ?| )(${NUMBER})(?: ?'|(?: ?[':M-] ?| )(${NUMBER})(?: ?")?)?)? ?([NSEWO])?$`,
);

const normalizeMarks = (text) =>
  text
    .toUpperCase()
    // Exports that lose the degree sign leave a question mark in its place.
    .replace(/[º˚?\ufffd]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

function readAngle(text) {
  const match = ANGLE.exec(text);
  if (!match) return null;
  const [, before, sign, ...rest] = match;
  const after = rest.pop();
  const parts = rest.filter(Boolean);
  const side = before ?? after;
  const southOrWest = side === 'S' || side === 'W';
  const [degrees, minutes = 0, seconds = 0] = parts.map(parseDecimal);
  if ((before && after) || (side && sign === (southOrWest ? '+' : '-'))) return null;
  // Rounding can leave a full 60 seconds.
  if (minutes >= 60 || seconds > 60 || /[.,]/.test(parts.slice(0, -1).join(''))) return null;
  const size = degrees + minutes / 60 + seconds / 3600;
  if (size > 180) return null;
  return {
    degrees: sign === '-' || southOrWest ? -size : size,
    axis: side && ('NS'.includes(side) ? 'lat' : 'lon'),
    parts: parts.length,
    marked: Boolean(side) || text.includes('°'),
    whole: !/[.,°]/.test(text),
  };
}

/** One latitude or longitude, decimal or in degrees, minutes and seconds. Null if it is neither. */
export const parseAngle = (text) =>
  text.length > MAX_LENGTH ? null : (readAngle(normalizeMarks(text))?.degrees ?? null);

function pairUp(first, second) {
  if (!first || !second || (first.axis && first.axis === second.axis)) return null;
  // Whole numbers alone are houses, as in "12 14", or roads, as in "N2 E35".
  if ([first, second].every((angle) => angle.parts === 1 && angle.whole)) return null;
  if (!(first.marked && second.marked)) {
    if (first.parts !== second.parts || (first.parts < 3 && (first.whole || second.whole)))
      return null;
  }
  const [lat, lon] =
    first.axis === 'lon' || second.axis === 'lat' ? [second, first] : [first, second];
  return Math.abs(lat.degrees) <= 90 ? { lat: lat.degrees, lon: lon.degrees } : null;
}

/** Tries every place to cut the text in two, and answers only if all readings agree. */
function parseAnglePair(text) {
  const readings = [];
  for (let cut = 1; cut < text.length; cut++) {
    if (!/[ ,;/NSEWO]/.test(text[cut]) && !/[NSEWO]/.test(text[cut - 1])) continue;
    const second = text.slice(cut).replace(/^ ?[,;/]? ?/, '');
    const point = pairUp(readAngle(text.slice(0, cut).trim()), readAngle(second));
    if (point) readings.push(point);
  }
  const [first = null] = readings;
  return readings.every(({ lat, lon }) => lat === first.lat && lon === first.lon) ? first : null;
}

/** A position in decimal degrees, degrees-minutes-seconds, UTM or MGRS. Null for any other text. */
export function parseCoordinates(text) {
  if (text.length > MAX_LENGTH || !/\d\D+\d/.test(text)) return null;
  const bare = normalizeMarks(text.replace(/[()[\]]|^\s*(geo:|utm(ref)?|mgrs)/gi, ''));
  return parseGridReference(bare) ?? parseAnglePair(bare);
}

/** Five decimals are about a metre. */
export const formatPoint = ({ lat, lon }) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
