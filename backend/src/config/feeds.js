import { z } from 'zod';
import { CM_PER_UNIT } from '../../../domain/hazards/levels.js';
import { Problem } from '../../../domain/Problem.js';

const FIELDS = {
  id: 'id',
  name: 'name',
  level: 'levelCm',
  time: 'measuredAt',
  unit: null,
  lat: null,
  lon: null,
};

const address = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });

/** "a=b, c" gives `{ a: 'b', c: null }`. */
const pairs = z.string().transform((list) =>
  Object.fromEntries(
    list
      .split(',')
      .map((pair) => pair.split('=').map((part) => part.trim()))
      .filter(([key]) => key)
      .map(([key, value]) => [key, value || null]),
  ),
);

const settings = z
  .object({
    WEATHER_URL: address,
    WEATHER_CREDIT: z.string(),
    RADAR_URL: address,
    RADAR_LAYER: z.string(),
    RADAR_CREDIT: z.string(),
    GAUGES_URL: address,
    GAUGES_NAMES_URL: address,
    GAUGES_FIELDS: pairs.refine(
      (fields) => Object.entries(fields).every(([key, value]) => key in FIELDS && value),
      `must be pairs such as level=value, for any of ${Object.keys(FIELDS).join(', ')}`,
    ),
    GAUGES_UNIT: z.enum(Object.keys(CM_PER_UNIT), 'must be mm, cm, m, in or ft'),
    GAUGES_TIDAL: pairs,
    GAUGES_CREDIT: z.string(),
  })
  .partial()
  .refine((env) => !env.RADAR_URL || env.RADAR_LAYER, {
    path: ['RADAR_LAYER'],
    error: 'must name the layer of RADAR_URL to show',
  })
  .refine((env) => !env.GAUGES_FIELDS?.level || env.GAUGES_FIELDS.unit || env.GAUGES_UNIT, {
    path: ['GAUGES_UNIT'],
    error: 'must give the unit of the level, unless GAUGES_FIELDS names a unit field',
  });

/** The operator's sources. One that is not set is null: no address is built in. */
export function readFeedsConfig(variables) {
  const given = Object.entries(variables).filter(([, value]) => value !== '');
  const { data: env, error } = settings.safeParse(Object.fromEntries(given));
  if (error)
    throw new Problem('bad_setting', `${error.issues[0].path[0]} ${error.issues[0].message}.`);
  return {
    weather: env.WEATHER_URL
      ? { url: env.WEATHER_URL, credit: env.WEATHER_CREDIT ?? 'Open-Meteo (CC BY 4.0)' }
      : null,
    radar: env.RADAR_URL
      ? { url: env.RADAR_URL, layer: env.RADAR_LAYER, credit: env.RADAR_CREDIT ?? null }
      : null,
    gauges: env.GAUGES_URL
      ? {
          url: env.GAUGES_URL,
          namesUrl: env.GAUGES_NAMES_URL ?? null,
          fields: { ...FIELDS, ...env.GAUGES_FIELDS },
          unit: env.GAUGES_UNIT ?? 'cm',
          tidal: env.GAUGES_TIDAL ?? {},
          credit: env.GAUGES_CREDIT ?? null,
        }
      : null,
  };
}
