import { z } from 'zod';
import { fromCursor } from './wire.js';

/**
 * Records travel in streams, each with a cursor of its own: one for each incident, named by its id,
 * and this one for all that belongs to none. So what is urgent can overtake what is not, and what
 * is old can stay on the server.
 */
export const STANDING = 'standing';

/** Beside open incidents and those with an open conflict, devices hold this many of the last closed. */
export const KEPT_CLOSED = { count: 50, ms: 30 * 24 * 3600_000 };

export const PAGE_LIMITS = { records: 5000, bytes: 1_500_000, streams: 100 };

export const streamOf = (collection, record) =>
  collection === 'incidents' ? (record.conflictOf ?? record.id) : (record.incidentId ?? STANDING);

export const isOpen = (incident) =>
  incident?.status === 'active' && !incident.deleted && !incident.conflictOf;

/** Writes a list of `[stream, version]` for a query string. */
export const toStreamList = (streams) => streams.map((pair) => pair.join('.')).join('_');

const digits = z
  .string()
  .regex(/^\d{1,16}$/)
  .transform(Number);
const streamList = z
  .string()
  .transform((text) => text.split('_').map((pair) => pair.split('.')))
  .pipe(z.array(z.tuple([z.string().regex(/^[\w-]{1,36}$/), digits])).max(PAGE_LIMITS.streams));

/** The query of `GET /sync`. */
export const pullQuery = z.object({
  since: z.coerce.string().default('').transform(fromCursor),
  seen: z.coerce
    .string()
    .default('')
    .transform((text) => text.split('_').map(fromCursor)),
  overview: z.stringbool().optional(),
  roster: z.string().optional(),
  streams: streamList.optional(),
  bytes: digits.pipe(z.number().min(1)).optional(),
});
