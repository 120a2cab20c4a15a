import Flatbush from 'flatbush';
import GeoJSONVT from 'geojson-vt';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import { fromGeojsonVt } from 'vt-pbf';
import { bboxOf } from '../../domain/geo.js';
import { featureCollection } from '../../domain/geojson.js';
import { fromMercator, MAX_ZOOM } from '../../domain/regions/tiles.js';
import { classify } from './classify.mjs';

/** A tile's north-west corner. */
const tileCorner = (zoom, x, y) => fromMercator({ x: x / 2 ** zoom, y: y / 2 ** zoom });

const EXTENT = 4096;
const BUFFER = 128;

/** Gives `(z, x, y) => the bytes of that vector tile` for the shapes of an extract. */
export function createTileCutter(shapes) {
  const items = shapes.flatMap((shape) =>
    Array.from(classify(shape), ([layer, fromZoom, feature]) => ({
      layer,
      fromZoom,
      feature,
      shape,
    })),
  );
  const index = new Flatbush(items.length);
  for (const { shape } of items) index.add(...bboxOf(shape.points));
  index.finish();

  return (z, x, y) => {
    const margin = BUFFER / EXTENT;
    const box = bboxOf([
      tileCorner(z, x - margin, y - margin),
      tileCorner(z, x + 1 + margin, y + 1 + margin),
    ]);
    const near = index.search(...box, (i) => items[i].fromZoom <= z).map((i) => items[i]);
    const options = { maxZoom: MAX_ZOOM, indexMaxZoom: 0, extent: EXTENT, buffer: BUFFER };
    const layers = mapValues(groupBy(near, 'layer'), (some) =>
      new GeoJSONVT(featureCollection(some.map(({ feature }) => feature)), options).getTile(
        z,
        x,
        y,
      ),
    );
    return fromGeojsonVt(pickBy(layers), { version: 2, extent: EXTENT });
  };
}
