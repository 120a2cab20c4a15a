import proj4 from 'proj4';
import { distanceM } from './geo.js';

const BRITISH = 27700;
const SWISS = 2056;
// Two long numbers may be anything, so they count as a position only this near the organization.
const REACH_M = 200_000;

const NUMBER = String.raw`(-?\d{1,3}(?:['’ .,]\d{3}){1,2}|-?\d{4,8})(?:[.,](\d+))?`;
const AXIS = '(?:[ENXYRH][:=]? ?)?';
const PAIR = new RegExp(
  `^${AXIS}${NUMBER}(?: ?m? ?[EN])?[ ,;/]+${AXIS}${NUMBER}(?: ?m? ?[EN])?$`,
  'i',
);
const LETTERED = /^([HJNOST])([A-HJ-Z]) ?(\d{3,5}) ?(\d{3,5})$/i;

/** "TQ 300 800": two letters name a square of 100 km, in two grids of five by five without an I. */
function fromLetters(text) {
  const [, outer, inner, ...numbers] = LETTERED.exec(text) ?? [];
  const digits = numbers.join('');
  if (!outer || digits.length % 2) return [];
  const [big, small] = [outer, inner].map((letter) =>
    'ABCDEFGHJKLMNOPQRSTUVWXYZ'.indexOf(letter.toUpperCase()),
  );
  const half = digits.length / 2;
  const metres = (square, within) => square * 100_000 + Number(within.padEnd(5, '0'));
  return [
    [
      metres(((big % 5) - 2) * 5 + (small % 5), digits.slice(0, half)),
      metres(19 - Math.floor(big / 5) * 5 - Math.floor(small / 5), digits.slice(half)),
    ],
  ];
}

function pairsIn(text, epsg) {
  const match = PAIR.exec(text);
  if (!match) return epsg === BRITISH ? fromLetters(text) : [];
  const [a, b] = [1, 3].map((at) =>
    Number(`${match[at].replace(/[^\d-]/g, '')}.${match[at + 1] ?? 0}`),
  );
  // Swiss crews often leave out the millions.
  return [[a, b], [b, a], ...(epsg === SWISS ? [[a + 2e6, b + 1e6]] : [])];
}

/** A grid's conversion, or null if the definition that came with the settings is of no use. */
function convert({ definition }, way, pair) {
  try {
    const converted = proj4(definition)[way](pair);
    return converted.every(Number.isFinite) ? converted : null;
  } catch {
    return null;
  }
}

/** A position typed in `grid`, with east and north in either order. Null unless it is near `origin`. */
export function parseNationalGrid(text, grid, origin) {
  for (const pair of pairsIn(text.trim().replace(/\s+/g, ' '), grid.epsg)) {
    const [lon, lat] = convert(grid, 'inverse', pair) ?? [];
    if (distanceM(origin, { lat, lon }) <= REACH_M) return { lat, lon };
  }
  return null;
}

/** A point as "east north" in `grid`, or null where the grid does not reach. */
export const formatNationalGrid = ({ lat, lon }, grid) =>
  convert(grid, 'forward', [lon, lat])?.map(Math.round).join(' / ') ?? null;
