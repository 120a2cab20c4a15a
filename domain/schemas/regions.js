import { z } from 'zod';
import { lat, lon, name } from './fields.js';

const zoom = z.int().min(0).max(16);

export const region = z.object({
  name: name(80),
  bbox: z.tuple([lon, lat, lon, lat]),
  minZoom: zoom,
  maxZoom: zoom,
  required: z.boolean().default(false),
});
