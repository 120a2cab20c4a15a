import { z } from 'zod';
import { packBoxesOf } from '../regions/cover.js';
import { bboxAround, MOST_MARGIN_M, MOST_POLYGONS, tidyOutline } from '../regions/outline.js';
import {
  countTilePacks,
  estimateBytes,
  TILE_PACK_LIMIT,
  zoomThatFits,
} from '../regions/tilePacks.js';
import { MAX_LATITUDE, MAX_ZOOM } from '../regions/tiles.js';
import { MB } from '../units.js';
import { lon, name } from './fields.js';

const zoom = z.int().min(0).max(MAX_ZOOM);
const lat = z.number().min(-MAX_LATITUDE).max(MAX_LATITUDE);
const box = z.tuple([lon, lat, lon, lat]);
const polygon = z.array(z.array(z.tuple([lon, lat], z.number())).min(3)).min(1);
const outline = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: polygon }),
  z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(polygon).min(1).max(MOST_POLYGONS),
  }),
]);

/** An area with all that follows from its outline: the `bbox`, and the `boxes` of its packs. */
export function laidOut(area) {
  if (!area.outline) return { ...area, marginM: 0, boxes: null };
  const tidy = { ...area, outline: tidyOutline(area.outline) };
  const boxed = { ...tidy, bbox: bboxAround(tidy) };
  return { ...boxed, boxes: packBoxesOf(boxed) };
}

/** Lays `area` out in place, or gives the fault that prevents it. */
function layOut(area) {
  try {
    Object.assign(area, laidOut(area));
    return null;
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    return ['outline', 'It is too jagged. Simplify it first'];
  }
}

function faultOf(area) {
  if (!area.bbox) return ['bbox', 'Give a bbox or an outline'];
  const [west, south, east, north] = area.bbox;
  if (area.outline && (east - west > 180 || !box.safeParse(area.bbox).success)) {
    return ['outline', 'With its margin, it must not cross the 180th meridian or leave the map'];
  }
  if (area.boxes?.length === 0) return ['outline', 'It encloses no area'];
  if (west >= east || south >= north) {
    return ['bbox', 'Give west, south, east, north, with west below east and south below north'];
  }
  if (area.minZoom > area.maxZoom) return ['minZoom', 'Must not be above maxZoom'];
  const packs = countTilePacks([area]);
  if (packs <= TILE_PACK_LIMIT) return null;
  const needs = `The region needs ${packs} tile packs and a device holds ${TILE_PACK_LIMIT}`;
  return ['maxZoom', `${needs}. A maxZoom of ${zoomThatFits(area)} would fit`];
}

/**
 * `sizeMb` and `boxes` follow from the other fields, whatever value is given. So does the `bbox`
 * of a region with an `outline`.
 */
export const region = z
  .object({
    name: name(80),
    bbox: box.optional(),
    outline: outline.nullable().default(null),
    marginM: z.number().min(0).max(MOST_MARGIN_M).default(0),
    minZoom: zoom,
    maxZoom: zoom,
    required: z.boolean().default(false),
    boxes: z.array(box).nullable().default(null),
    sizeMb: z.number().default(0),
  })
  .check(({ value, issues }) => {
    if (issues.length > 0) return;
    const [field, message] = layOut(value) ?? faultOf(value) ?? [];
    if (field) issues.push({ code: 'custom', input: value[field], path: [field], message });
    else value.sizeMb = estimateBytes(value).likely / MB;
  });
