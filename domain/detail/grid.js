// Detail lies in tiles of plain degrees, which a phone turns into coordinates without trigonometry.
// A tile is as wide as a web map's at the zoom of its level, and square at 48° of latitude.

/** Each level is a whole map, from the coarsest to the one with every building. */
export const LEVELS = [8, 10, 12, 14, 16];
export const FINEST_LEVEL = LEVELS.at(-1);
/** House numbers have a level to themselves. */
export const NUMBER_LEVEL = 17;

/** The steps across a tile. */
export const EXTENT = 4096;

const SIDE = 2 ** NUMBER_LEVEL;

/** A tile's width and height in degrees. */
export const spanOf = (level) => [360 / (1 << level), 240 / (1 << level)];

/** Keys sort by level, then by row. */
export const keyOf = (level, column, row) => (level * SIDE + row) * SIDE + column;

export function tileAt({ lat, lon }, level) {
  const [width, height] = spanOf(level);
  return keyOf(level, Math.floor((lon + 180) / width), Math.floor((lat + 90) / height));
}

export function boxOfTile(key) {
  const [width, height] = spanOf(Math.floor(key / SIDE ** 2));
  const west = (key % SIDE) * width - 180;
  const south = (Math.floor(key / SIDE) % SIDE) * height - 90;
  return [west, south, west + width, south + height];
}

/** What two boxes share. It is inside out, and holds no tile, if they do not meet. */
export const overlapOf = (a, b) =>
  a.map((edge, side) => (side < 2 ? Math.max : Math.min)(edge, b[side]));

/** The keys of a level's tiles that a box touches. */
export function tilesIn([west, south, east, north], level) {
  const [width, height] = spanOf(level);
  const keys = [];
  if (west > east || south > north) return keys;
  for (let row = Math.floor((south + 90) / height); row * height <= north + 90; row++) {
    for (let column = Math.floor((west + 180) / width); column * width <= east + 180; column++) {
      keys.push(keyOf(level, column, row));
    }
  }
  return keys;
}
