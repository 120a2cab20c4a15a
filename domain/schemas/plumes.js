import { z } from 'zod';
import { GASES } from '../hazards/gases.js';
import { STABILITY_CLASSES } from '../hazards/dispersion.js';
import { id, instant, lat, lon, position } from './fields.js';

const MOST_CORNERS = 400;

export const threshold = z.number().min(0.001).max(1_000_000);

const contour = z.object({
  type: z.literal('Feature'),
  geometry: z.object({
    type: z.literal('Polygon'),
    coordinates: z.tuple([z.array(position).min(4).max(MOST_CORNERS)]),
  }),
  properties: z.object({
    thresholdMgM3: threshold,
    reachM: z.number().min(0),
    widthM: z.number().min(0),
    cut: z.boolean(),
  }),
});

/** As in weather data, `windDirDeg` is where the wind comes from. Thresholds are in mg/m³. */
export const plumeRun = z.object({
  incidentId: id,
  lat,
  lon,
  rateGs: z.number().min(0.1).max(10_000),
  windSpeedMs: z.number().min(0).max(60),
  windDirDeg: z.number().min(0).max(360),
  /** The time of the weather data that the wind was taken from; null when it was entered. */
  windAt: instant.nullable().default(null),
  stability: z.enum(STABILITY_CLASSES),
  gas: z.enum(Object.keys(GASES)).nullable().default(null),
  thresholds: z.array(threshold).length(3),
  contours: z.object({
    type: z.literal('FeatureCollection'),
    features: z.array(contour).length(3),
  }),
});
