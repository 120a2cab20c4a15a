import { area as surfaceOf } from '@turf/area';
import isEqual from 'lodash/isEqual.js';
import { polygonFeature } from '../geojson.js';
import { bboxAround, extentOf, shapeOf } from '../regions/outline.js';
import { region } from '../schemas/regions.js';
import { oncePerRecord } from '../situation/oncePerRecord.js';

const workedOut = oncePerRecord((area) => region.safeParse(area).data ?? area);

function describeExtent({ bbox, outline, marginM }, format) {
  const edges = bbox.map((edge) => edge.toFixed(4)).join(', ');
  if (!outline) return edges;
  return `${format.area(surfaceOf(outline))} + ${format.distance(marginM ?? 0)} (${edges})`;
}

/** Another `bbox` with no outline beside it makes a region a rectangle again. */
export const impliedByBbox = (given, current) =>
  given?.bbox && !('outline' in given) && !isEqual(given.bbox, current.bbox)
    ? { outline: null, marginM: 0 }
    : {};

export const regions = {
  schema: region,
  writer: 'admin',
  together: [['bbox', 'outline', 'marginM']],
  implied: impliedByBbox,
  derived: { sizeMb: (area) => workedOut(area).sizeMb, boxes: (area) => workedOut(area).boxes },
  // A script may push an outline or a margin alone.
  serverFields(state) {
    const bbox = state.outline ? bboxAround(extentOf(state)) : state.bbox;
    return isEqual(bbox, state.bbox) ? {} : { bbox };
  },
  icon: 'map-outline',
  name: ({ name }) => name,
  facts: ({ name, minZoom, maxZoom, required, ...extent }, { t, format }) => ({
    name,
    area: describeExtent(extent, format),
    zoom: `${minZoom}–${maxZoom}`,
    required: t(required ? 'conflict.yes' : 'conflict.no'),
  }),
  features: (record) => shapeOf(record).map((rings) => polygonFeature(rings)),
};

/** The roads, addresses and map detail that the server has cut for the region of the same id. */
export const mapData = { files: ['roads', 'addresses', 'detail'] };
