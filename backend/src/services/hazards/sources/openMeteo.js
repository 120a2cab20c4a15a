import { z } from 'zod';
import { CLOCK_SLACK_MS } from '../../../../../domain/hazards/freshness.js';
import { Problem } from '../../../../../domain/Problem.js';
import { weatherValues } from '../../../../../domain/schemas/readings.js';
import { INCH_CM, MILE_M } from '../../../../../domain/units.js';
import { fetchJson, withQuery } from './request.js';

const times = (factor) => (value) => value * factor;

/** Each of our fields, with Open-Meteo's name for it and the units that it may come in. */
const VARIABLES = {
  tempC: ['temperature_2m', { '°C': times(1), '°F': (degrees) => (degrees - 32) / 1.8 }],
  windSpeedMs: [
    'wind_speed_10m',
    {
      'm/s': times(1),
      'km/h': times(1 / 3.6),
      'mp/h': times(MILE_M / 3600),
      kn: times(1852 / 3600),
    },
  ],
  windDirDeg: ['wind_direction_10m', { '°': times(1) }],
  precipMm: ['precipitation', { mm: times(1), inch: times(INCH_CM * 10) }],
  cloudPercent: ['cloud_cover', { '%': times(1) }],
};

const reply = z.object({
  utc_offset_seconds: z.number().default(0),
  current_units: z.record(z.string(), z.string()),
  current: z.looseObject({
    time: z.union([z.number(), z.string()]),
    interval: z.number().default(900),
  }),
});

function checked(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  throw new Problem(
    'source_unreadable',
    `The reply has no valid ${error.issues[0].path.join('.')}`,
  );
}

function valueOf({ current, current_units: units }, [name, conversions]) {
  if (typeof current[name] !== 'number') return null;
  if (!Object.hasOwn(conversions, units[name])) {
    throw new Problem('source_unreadable', `${name} is in an unknown unit: ${units[name]}`);
  }
  return Number(conversions[units[name]](current[name]).toFixed(2));
}

/** Reads the `current` block. `fetchedAt` is `now`, or earlier when the source lags behind. */
export function readWeather(json, now) {
  if (json?.error === true) throw new Problem('source_refused', JSON.stringify(json.reason));
  const parsed = checked(reply, json);
  const { time, interval } = parsed.current;
  const start =
    typeof time === 'number'
      ? time * 1000
      : Date.parse(`${time}Z`) - parsed.utc_offset_seconds * 1000;
  if (!(start > 0 && start <= now + CLOCK_SLACK_MS)) {
    throw new Problem('source_unreadable', `The time ${time} is not in the past`);
  }
  const values = Object.entries(VARIABLES).map(([field, each]) => [field, valueOf(parsed, each)]);
  if (values.every(([, value]) => value === null)) {
    throw new Problem('source_empty', 'The source has no values for this place');
  }
  return {
    ...checked(weatherValues, { ...Object.fromEntries(values), precipPeriodS: interval }),
    fetchedAt: new Date(Math.min(now, start + interval * 1000)).toISOString(),
  };
}

export async function fetchWeather(source, { lat, lon }) {
  const query = {
    latitude: lat,
    longitude: lon,
    current: Object.values(VARIABLES).map(([name]) => name),
    wind_speed_unit: 'ms',
    timeformat: 'unixtime',
  };
  return {
    lat,
    lon,
    ...readWeather(await fetchJson(withQuery(source.url, query), source), Date.now()),
  };
}
