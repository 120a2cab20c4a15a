/**
 * Map detail is a file of parts. The first holds 64-bit floats: the version, the number of boxes
 * that the file covers, those boxes, and the keys of its tiles in rising order. Each further part
 * is one tile.
 */
import chunk from 'lodash/chunk.js';
import { bisect } from '../bisect.js';
import { bboxesOverlap } from '../geo.js';
import { packParts, readOffsets } from '../library/parts.js';
import { Problem } from '../Problem.js';
import { boxOfTile, overlapOf, tilesIn } from './grid.js';
import { damagedDetail } from './tile.js';

const VERSION = 1;
const FIRST_BOX = 2;

/** `tiles` are typed arrays, in the order of their rising `keys`. */
export const packDetail = (boxes, keys, tiles) =>
  packParts([Float64Array.from([VERSION, boxes.length, ...boxes.flat(), ...keys]), ...tiles]);

/** Opens a file through `read({ offset, length })`. Only its table of tiles stays in memory. */
export async function openDetail(read) {
  const offsets = await readOffsets(read);
  const lengthOf = (part) => (part === undefined ? 0 : offsets[part + 1] - offsets[part]);
  async function bytesOf(part) {
    const length = lengthOf(part);
    const bytes = length > 0 ? await read({ offset: offsets[part], length }) : new Uint8Array();
    if (bytes.length !== length) throw damagedDetail();
    return bytes;
  }

  const head = new Float64Array(new Uint8Array(await bytesOf(0)).buffer);
  if (!Number.isInteger(head[0])) throw damagedDetail();
  if (head[0] !== VERSION) throw new Problem('roads_version', 'Load the map data again.');
  const firstKey = FIRST_BOX + 4 * head[1];
  const [boxes, keys] = [chunk(head.subarray(FIRST_BOX, firstKey), 4), head.subarray(firstKey)];
  function partOf(key) {
    const at = bisect(keys, key);
    return keys[at] === key ? at + 1 : undefined;
  }

  return {
    keys,
    /** The tiles of a level in both `box` and the file, with empty ones, and some maybe twice. */
    tilesIn: (box, level) =>
      boxes
        .filter((own) => bboxesOverlap(own, box))
        .flatMap((own) => tilesIn(overlapOf(box, own), level)),
    sizeOf: (key) => lengthOf(partOf(key)),
    read: (key) => bytesOf(partOf(key)),
  };
}

/** The file for some boxes of a larger one. Tiles are copied whole, so neighbours agree on them. */
export async function cutDetail(read, ...boxes) {
  const whole = await openDetail(read);
  const isWanted = (tile) => boxes.some((box) => bboxesOverlap(box, tile));
  const keys = [...whole.keys].filter((key) => isWanted(boxOfTile(key)));
  const tiles = [];
  for (const key of keys) tiles.push(await whole.read(key));
  return packDetail(boxes, keys, tiles);
}
