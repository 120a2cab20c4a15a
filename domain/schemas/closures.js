import { z } from 'zod';
import { id, instant, position, text } from './fields.js';

export const MOST_CLOSED_POINTS = 50;
export const CLOSURE_TEXT_MOST = 200;

/** The road nearest each point is closed, until the incident closes or the time is up. */
export const closure = z
  .object({
    incidentId: id.nullable().default(null),
    until: instant.nullable().default(null),
    geometry: z.object({
      type: z.literal('MultiPoint'),
      coordinates: z.array(position).min(1).max(MOST_CLOSED_POINTS),
    }),
    road: text(CLOSURE_TEXT_MOST).default(''),
    reason: text(CLOSURE_TEXT_MOST).default(''),
  })
  .refine(({ incidentId, until }) => incidentId || until, {
    path: ['until'],
    message: 'Give an incidentId or an until',
  });
