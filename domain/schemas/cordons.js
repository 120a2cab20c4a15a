import { z } from 'zod';
import { CONTAINERS, WINDS } from '../hazmat.js';
import { materialsNumbered } from '../hazmat/lookUp.js';
import { id, instant, lat, lon, name } from './fields.js';

const ifKnown = (schema) => schema.nullable().default(null);
const metres = z.number().min(0).max(20_000);

/** What is known of a spill. `windDirDeg` is where the wind comes from. */
export const spill = z.object({
  lat,
  lon,
  un: z.string().refine((un) => materialsNumbered(un).length > 0, 'Not in the guidebook'),
  material: ifKnown(name(300)),
  large: z.boolean().default(true),
  night: z.boolean().default(true),
  fire: z.boolean().default(false),
  solid: z.boolean().default(false),
  inWater: ifKnown(z.boolean()),
  container: ifKnown(z.enum(CONTAINERS)),
  wind: ifKnown(z.enum(WINDS)),
  windDirDeg: ifKnown(z.number().min(0).max(360)),
  /** The time of the weather data that the wind was taken from; null when it was entered. */
  windAt: ifKnown(instant),
});

/** The distances are stored, so that a later edition of the guidebook changes no past report. */
export const cordon = spill.extend({
  incidentId: id,
  isolateM: metres.min(1),
  downwindM: metres,
  further: z.boolean().default(false),
});
