import { z } from 'zod';
import { id, instant, lat, lon, name, position, text } from './fields.js';

export const MOST_VERTICES = 5000;
export const RADIUS_LIMITS_M = { least: 5, most: 20_000 };
export const PRIORITIES = ['high', 'normal', 'low'];
export const MOST_CHARACTERS = {
  title: 200,
  keyword: 100,
  address: 300,
  message: 2000,
  note: 2000,
};
/** The `objectId` of an incident at which a commander has ruled that no object is the scene. */
export const NO_OBJECT = 'none';

const bothOrNeither = [
  (point) => (point.lat == null) === (point.lon == null),
  { path: ['lon'], message: 'Give both lat and lon, or neither' },
];

export const incident = z
  .object({
    title: name(MOST_CHARACTERS.title),
    keyword: text(MOST_CHARACTERS.keyword).default(''),
    address: text(MOST_CHARACTERS.address).default(''),
    message: text(MOST_CHARACTERS.message).default(''),
    // Null while an alarm's address could not be placed.
    lat: lat.nullable(),
    lon: lon.nullable(),
    // Dispatch has changed the address to one that could not be placed.
    inDoubt: z.boolean().default(false),
    objectId: z
      .union([id, z.literal(NO_OBJECT)])
      .nullable()
      .default(null),
    // While this is null, the incident's words decide.
    priority: z.enum(PRIORITIES).nullable().default(null),
    assigned: z.boolean().default(false),
    drill: z.boolean().default(false),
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

export const note = z.object({
  incidentId: id,
  text: name(MOST_CHARACTERS.note),
  urgent: z.boolean().default(false),
});
