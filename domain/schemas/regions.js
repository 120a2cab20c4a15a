import { z } from 'zod';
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

function faultOf(area) {
  const [west, south, east, north] = area.bbox;
  if (west >= east || south >= north) {
    return ['bbox', 'Give west, south, east, north, with west below east and south below north'];
  }
  if (area.minZoom > area.maxZoom) return ['minZoom', 'Must not be above maxZoom'];
  const packs = countTilePacks([area]);
  if (packs <= TILE_PACK_LIMIT) return null;
  const needs = `The region needs ${packs} tile packs and a device holds ${TILE_PACK_LIMIT}`;
  return ['maxZoom', `${needs}. A maxZoom of ${zoomThatFits(area)} would fit`];
}

/** `sizeMb` is an estimate that follows from the other fields, whatever value is given. */
export const region = z
  .object({
    name: name(80),
    bbox: z.tuple([lon, lat, lon, lat]),
    minZoom: zoom,
    maxZoom: zoom,
    required: z.boolean().default(false),
    sizeMb: z.number().default(0),
  })
  .check(({ value, issues }) => {
    if (issues.length > 0) return;
    const [field, message] = faultOf(value) ?? [];
    if (field) issues.push({ code: 'custom', input: value[field], path: [field], message });
    else value.sizeMb = estimateBytes(value).likely / MB;
  });
