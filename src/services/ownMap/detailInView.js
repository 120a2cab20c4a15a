import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {
  boxOfTile,
  FINEST_LEVEL,
  LEVELS,
  NUMBER_LEVEL,
  overlapOf,
} from '../../../domain/detail/grid.js';
import { openTile } from '../../../domain/detail/tile.js';
import { bboxRing, polygonFeature } from '../../../domain/geojson.js';

// How many bytes of tiles a view may take beyond what its zoom demands. So the countryside gets
// its buildings early and a wide margin, and a city centre still fits in a frame.
const EASY_BYTES = 120_000;
const EASY_NUMBER_BYTES = 30_000;
const EARLY_ZOOMS = 2;
const MARGINS = [0.5, 0.25, 0.05];
const KEPT_TILES = 96;

const grown = ([west, south, east, north], share) => {
  const [across, up] = [(east - west) * share, (north - south) * share];
  return [west - across, south - up, east + across, north + up];
};

/**
 * Returns `read(camera, files, gaps)`, which resolves to what the detail `files` have around the
 * view and in the base map's `gaps`: `{ bbox, ground, shapes }`. Recent tiles stay decoded.
 */
export function createDetailReader(onDamaged) {
  const kept = new Map();

  async function search({ file, key }, bbox, shapes) {
    const name = `${file.path} ${key}`;
    try {
      const find = kept.get(name) ?? openTile(key, await file.read(key));
      kept.delete(name);
      find(bbox, shapes);
      kept.set(name, find);
      if (kept.size > KEPT_TILES) kept.delete(kept.keys().next().value);
    } catch (error) {
      onDamaged(file.path, error);
    }
  }

  return async ({ bbox: view, zoom }, files, gaps) => {
    function tilesOf(bbox, level) {
      const tiles = gaps.flatMap((gap) =>
        files.flatMap((file) =>
          file.tilesIn(overlapOf(bbox, gap), level).map((key) => ({ file, key })),
        ),
      );
      return uniqBy(tiles, 'key');
    }
    const sizeOf = ({ file, key }) => file.sizeOf(key);
    const bytesOf = (bbox, level) => sumBy(tilesOf(bbox, level), sizeOf);

    const suits = (level) =>
      level <= zoom || (level < zoom + EARLY_ZOOMS && bytesOf(view, level) <= EASY_BYTES);
    const level = LEVELS.filter(suits).at(-1) ?? LEVELS[0];
    const windows = MARGINS.map((share) => grown(view, share));
    const bbox = windows.find((one) => bytesOf(one, level) <= EASY_BYTES) ?? windows.at(-1);
    const numbered =
      zoom >= NUMBER_LEVEL ||
      (zoom >= FINEST_LEVEL && bytesOf(view, NUMBER_LEVEL) <= EASY_NUMBER_BYTES);

    const tiles = tilesOf(bbox, level);
    const shapes = [];
    for (const tile of numbered ? [...tiles, ...tilesOf(bbox, NUMBER_LEVEL)] : tiles) {
      if (sizeOf(tile) > 0) await search(tile, bbox, shapes);
    }
    const groundOf = ({ key }) => polygonFeature([bboxRing(boxOfTile(key))], { kind: 'ground' });
    return { bbox, ground: tiles.map(groundOf), shapes };
  };
}
