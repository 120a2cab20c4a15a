import { z } from 'zod';
import { parseDecimal } from '../text.js';
import { id, instant, lat, lon, name, position, text } from './fields.js';

export const MOST_VERTICES = 5000;
export const RADIUS_LIMITS_M = { least: 5, most: 20_000 };

const bothOrNeither = [
  (point) => (point.lat == null) === (point.lon == null),
  { path: ['lon'], message: 'Give both lat and lon, or neither' },
];

export const incident = z
  .object({
    title: name(),
    keyword: text(100).default(''),
    address: text(300).default(''),
    // Null while an alarm's address could not be placed.
    lat: lat.nullable(),
    lon: lon.nullable(),
    status: z.enum(['active', 'closed']).default('active'),
    createdAt: instant.optional(),
    closedAt: instant.nullable().default(null),
  })
  .refine(...bothOrNeither);

const line = z.array(position).min(2).max(MOST_VERTICES);
const ring = line
  .min(4)
  .refine(
    (positions) => String(positions[0]) === String(positions.at(-1)),
    'A ring ends where it starts',
  );

export const GEOMETRY_OF_KIND = {
  freehand: 'LineString',
  line: 'LineString',
  polygon: 'Polygon',
  arrow: 'LineString',
  text: 'Point',
};

export const drawingText = text(200);

export const drawing = z
  .object({
    incidentId: id,
    kind: z.enum(Object.keys(GEOMETRY_OF_KIND)),
    geometry: z.discriminatedUnion('type', [
      z.object({ type: z.literal('Point'), coordinates: position }),
      z.object({ type: z.literal('LineString'), coordinates: line }),
      z.object({ type: z.literal('Polygon'), coordinates: z.array(ring).min(1).max(20) }),
    ]),
    color: text(30),
    text: drawingText.nullish(),
    // Makes a polygon a danger circle.
    radiusM: z.number().min(RADIUS_LIMITS_M.least).max(RADIUS_LIMITS_M.most).nullish(),
  })
  .refine(({ kind, geometry }) => GEOMETRY_OF_KIND[kind] === geometry.type, {
    path: ['geometry'],
    message: 'A text takes a Point, a polygon a Polygon, and every other kind a LineString',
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

// Dispatch systems fill templates: numbers come as text, and a missing value as "" or null.
const filled = (schema) =>
  z.preprocess((value) => (value === '' || value === null ? undefined : value), schema.optional());
const degrees = (schema) =>
  z.preprocess(
    (value) => (typeof value === 'string' && value.trim() ? parseDecimal(value) : value),
    schema,
  );

export const alarm = z
  .object({
    externalId: filled(z.union([text(100), z.number().transform(String)])),
    keyword: name(100),
    title: filled(text(200)),
    address: filled(text(300)),
    lat: filled(degrees(lat)),
    lon: filled(degrees(lon)),
    message: filled(text(2000)),
  })
  .refine(...bothOrNeither);
