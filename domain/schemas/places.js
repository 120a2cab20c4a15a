import { z } from 'zod';
import { id, lat, lon, name, text } from './fields.js';
import { preplan } from './preplans.js';

export const OBJECT_TYPES = ['building', 'site', 'school', 'hospital', 'industry', 'other'];
export const HYDRANT_KINDS = ['underground', 'pillar', 'cistern', 'open_water'];
export const HYDRANT_STATUSES = ['ok', 'defect', 'unknown'];

export const PLACE_LIMITS = {
  ref: 100,
  name: 200,
  address: 300,
  notes: 5000,
  flowLpm: 100_000,
  diameterMm: 3000,
  pressureBar: 25,
};

/** The number that the organization or the waterworks knows a place by. */
const ref = text(PLACE_LIMITS.ref).default('');

const yearOrMonth = z.string().regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/);

export const mapObject = z.object({
  name: name(PLACE_LIMITS.name),
  type: z.enum(OBJECT_TYPES).default('other'),
  lat,
  lon,
  address: text(PLACE_LIMITS.address).default(''),
  notes: text(PLACE_LIMITS.notes).default(''),
  documentIds: z.array(id).max(200).default([]),
  ref,
  ...preplan.shape,
});

export const hydrant = z.object({
  lat,
  lon,
  kind: z.enum(HYDRANT_KINDS),
  flowLpm: z.int().min(1).max(PLACE_LIMITS.flowLpm).nullable().default(null),
  status: z.enum(HYDRANT_STATUSES).default('unknown'),
  ref,
  diameterMm: z.int().min(1).max(PLACE_LIMITS.diameterMm).nullable().default(null),
  pressureBar: z.number().positive().max(PLACE_LIMITS.pressureBar).nullable().default(null),
  inspectedOn: z.union([z.iso.date(), yearOrMonth]).nullable().default(null),
  // Null when empty, which compares equal to a hydrant that was stored without the field.
  notes: text(PLACE_LIMITS.notes)
    .transform((notes) => notes || null)
    .nullable()
    .default(null),
});
