import { z } from 'zod';
import { id, instant, lat, lon, name, position, text } from './fields.js';

export const incident = z.object({
  title: name(),
  keyword: text(100).default(''),
  address: text(300).default(''),
  lat: lat.nullable(),
  lon: lon.nullable(),
  status: z.enum(['active', 'closed']).default('active'),
  createdAt: instant.optional(),
  closedAt: instant.nullable().default(null),
});

const line = z.array(position).min(2).max(5000);

export const drawing = z.object({
  incidentId: id,
  kind: z.enum(['freehand', 'line', 'polygon', 'arrow', 'text']),
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('Point'), coordinates: position }),
    z.object({ type: z.literal('LineString'), coordinates: line }),
    z.object({ type: z.literal('Polygon'), coordinates: z.array(line.min(4)).min(1).max(20) }),
  ]),
  color: text(30),
  text: text(200).nullish(),
});

export const tacticalSymbol = z.object({
  incidentId: id,
  symbolCode: name(60),
  label: text(60).default(''),
  lat,
  lon,
  rotationDeg: z.number().min(-360).max(360).default(0),
});

export const note = z.object({ incidentId: id, text: name(2000) });
