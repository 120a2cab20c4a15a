import { z } from 'zod';
import { CLOCK_SLACK_MS } from '../hazards/freshness.js';
import { lat, lon, name, storableInstant } from './fields.js';

const measure = (least, most) => z.number().min(least).max(most).nullable().default(null);

const measuredAt = storableInstant.refine(
  (at) => Date.parse(at) <= Date.now() + CLOCK_SLACK_MS,
  'A reading cannot be from the future',
);

const site = { id: name(80), name: name(200), lat, lon };

/** `windDirDeg` is where the wind comes from. `precipMm` fell in the last `precipPeriodS`. */
export const weatherValues = z.object({
  tempC: measure(-90, 60),
  windSpeedMs: measure(0, 120),
  windDirDeg: measure(0, 360),
  precipMm: measure(0, 1000),
  precipPeriodS: z.number().min(60).max(86_400).default(3600),
  cloudPercent: measure(0, 100),
});

export const weatherReading = weatherValues.extend({
  ...site,
  windSpeedMs: z.number().min(0).max(120),
  windDirDeg: z.number().min(0).max(360),
  measuredAt,
});

export const gaugeReading = z.object({
  ...site,
  levelCm: z.number().min(-50_000).max(900_000),
  measuredAt,
  tidal: z.boolean().default(false),
});
