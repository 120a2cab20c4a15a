import { z } from 'zod';
import { DEFAULT_VEHICLE } from '../routing/vehicle.js';
import { id, name, text } from './fields.js';

/** In the order in which a unit passes through them. */
export const STATUSES = ['alerted', 'onTheWay', 'onScene', 'released'];

export const unitName = name(60);
export const strength = z.int().min(0).max(999);
export const sector = text(40);
export const task = text(120);

const size = (field, most) => z.number().positive().max(most).default(DEFAULT_VEHICLE[field]);

export const vehicle = z.object({
  name: unitName,
  symbolCode: name(60).default('engine'),
  crew: strength.nullable().default(null),
  heightM: size('heightM', 10),
  widthM: size('widthM', 10),
  weightT: size('weightT', 100),
});

// The newest entry that the author had seen.
const after = id.nullable().default(null);

/** One thing that was said of a unit. What it leaves null stays as it was. */
export const unitEntry = z.object({
  incidentId: id,
  vehicleId: id.nullable().default(null),
  name: unitName,
  symbolCode: name(60).nullable().default(null),
  status: z.enum(STATUSES).nullable().default(null),
  // The status that the author saw.
  from: z.enum(STATUSES).nullable().default(null),
  strength: strength.nullable().default(null),
  sector: sector.nullable().default(null),
  task: task.nullable().default(null),
  after,
});

export const handover = z.object({ incidentId: id, name: name(), after });
