import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import zip from 'lodash/zip.js';
import { boxesOf } from '../../domain/regions/tilePacks.js';
import { tileRange } from '../../domain/regions/tiles.js';

const TILES_AT_ONCE = 24;
const TILE_BYTES = { least: 2000, likely: 9000, most: 16_000 };

const rangesOf = ({ bbox, minZoom, maxZoom }) =>
  range(minZoom, maxZoom + 1).map((zoom) => [zoom, ...tileRange(bbox, zoom)]);

const tileUrls = (area, template) =>
  rangesOf(area).flatMap(([z, left, top, right, bottom]) =>
    range(left, right).flatMap((x) =>
      range(top, bottom).map((y) =>
        template.replace(/\{([zxy])\}/g, (_, axis) => ({ z, x, y })[axis]),
      ),
    ),
  );

function estimate(area) {
  const tiles = sumBy(
    boxesOf(area).flatMap((bbox) => rangesOf({ ...area, bbox })),
    ([, left, top, right, bottom]) => (right - left) * (bottom - top),
  );
  return {
    least: tiles * TILE_BYTES.least,
    likely: tiles * TILE_BYTES.likely,
    most: tiles * TILE_BYTES.most,
  };
}

/** Map packs in `storage`. `fetchBytes(url, signal)` loads a style, `fetchTiles(urls, signal)` tiles. */
export function createPackDownloader(storage, { fetchBytes, fetchTiles }) {
  const running = new Map();

  async function load(pack, onProgress, signal) {
    const styleBytes = await fetchBytes(pack.styleUrl, signal);
    const style = JSON.parse(new TextDecoder().decode(styleBytes));
    const urls = Object.values(style.sources).flatMap((source) => tileUrls(pack, source.tiles[0]));
    await storage.define(pack.name, [pack.styleUrl, ...urls]);
    await storage.write([[pack.styleUrl, styleBytes]]);
    const counts = { required: urls.length, completed: 0, errored: 0, bytes: 0 };
    for (const some of chunk(urls, TILES_AT_ONCE)) {
      const stored = await storage.read(some);
      const missing = some.filter((_url, at) => !stored[at]);
      const fetched = missing.length > 0 ? await fetchTiles(missing, signal) : [];
      await storage.write(zip(missing, fetched));
      signal.throwIfAborted();
      counts.completed += some.length;
      counts.bytes += sumBy([...stored, ...fetched], 'byteLength');
      onProgress({ ...counts });
    }
  }

  async function stop(name) {
    running.get(name)?.control.abort();
    await running.get(name)?.ended;
  }

  async function remove(name) {
    await stop(name);
    await storage.remove(name);
  }

  return {
    estimate,
    names: storage.names,
    async start(pack, { onProgress, onError }) {
      running.get(pack.name)?.control.abort();
      const control = new AbortController();
      const ended = load(pack, onProgress, control.signal).catch((error) => {
        if (!control.signal.aborted) onError(error);
      });
      running.set(pack.name, { control, ended });
    },
    stop,
    async count(name) {
      const urls = await storage.urlsOf(name);
      if (!urls) return null;
      const [style, ...tiles] = await storage.read(urls);
      const stored = style ? tiles.filter(Boolean) : [];
      return {
        required: tiles.length,
        completed: stored.length,
        errored: 0,
        bytes: sumBy(stored, 'byteLength'),
      };
    },
    storeStyle: async () => {},
    remove,
    async removeAll() {
      await Promise.all([...running.keys()].map(stop));
      for (const name of await storage.names()) await remove(name);
    },
  };
}
