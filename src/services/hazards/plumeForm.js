import sortBy from 'lodash/sortBy.js';
import { z } from 'zod';
import { distanceM, oppositeDeg } from '../../../domain/geo.js';
import { aeglMgM3 } from '../../../domain/hazards/gases.js';
import { plumeContours, releaseOf } from '../../../domain/plume.js';
import { typedNumber } from '../../../domain/schemas/fields.js';
import { plumeRun, threshold } from '../../../domain/schemas/plumes.js';
import { MILE_M } from '../../../domain/units.js';

export const LIMIT_FIELDS = ['low', 'middle', 'high'];

export const WIND_UNITS = {
  metric: { label: 'm/s', ms: 1 },
  us: { label: 'mph', ms: MILE_M / 3600 },
};

const NEW_RUN = { rateGs: 100, gas: null, stability: null, thresholds: [1, 10, 100] };
// Further off, the wind may be another valley's.
export const WIND_HOLDS_M = 30_000;

/** A run as it is typed, with the wind in the user's unit. A null `stability` takes the suggested. */
export function plumeFormSchema(units) {
  const { rateGs, windSpeedMs, windDirDeg, stability } = plumeRun.shape;
  const fastest = Math.floor(windSpeedMs.maxValue / WIND_UNITS[units].ms);
  return plumeRun.pick({ lat: true, lon: true, gas: true, windAt: true }).extend({
    rateGs: typedNumber(rateGs),
    windSpeed: typedNumber(z.number().min(0).max(fastest)),
    windFrom: typedNumber(windDirDeg),
    windToward: typedNumber(windDirDeg),
    stability: stability.nullable(),
    ...Object.fromEntries(LIMIT_FIELDS.map((name) => [name, typedNumber(threshold)])),
  });
}

// Exactly three decimals would read as thousands.
const typed = (value, format) => format.typed(value, 6).replace(/^[1-9]\d*\D\d{3}$/, '$&0');

export const limitValues = (thresholds, { format }) =>
  Object.fromEntries(LIMIT_FIELDS.map((name, level) => [name, typed(thresholds[level], format)]));

export const directionValues = (fromDeg, { format }) => ({
  windFrom: typed(fromDeg, format),
  windToward: typed(oppositeDeg(fromDeg), format),
});

const direction = typedNumber(plumeRun.shape.windDirDeg);
export const directionOf = (entry) => direction.safeParse(entry).data ?? null;

export const windValues = ({ windSpeedMs, windDirDeg, windAt }, text) => ({
  windSpeed: text.format.typed(windSpeedMs / WIND_UNITS[text.units].ms),
  ...directionValues(windDirDeg, text),
  windAt,
  windTyped: null,
});

export const NO_WIND_VALUES = {
  windSpeed: '',
  windFrom: '',
  windToward: '',
  windAt: null,
  windTyped: null,
};

/** After its `part`, speed or direction, is typed, a wind keeps its age until the other is too. */
export const windAgeAfter = ({ windAt, windTyped }, part) =>
  windAt && (windTyped ?? part) === part
    ? { windAt, windTyped: part }
    : { windAt: null, windTyped: null };

/** Whether a form's wind still holds once its source moves to `place`. A typed one does. */
export function keepsWind(values, place, weather) {
  const measuredAt = weather && weather.fetchedAt === values.windAt ? weather : values;
  return !values.windAt || distanceM(measuredAt, place) <= WIND_HOLDS_M;
}

/** The weather's wind as a run holds it, if there is one for that place. */
export function windNear(weather, point) {
  if (weather?.windSpeedMs == null || weather.windDirDeg == null) return null;
  if (distanceM(weather, point) > WIND_HOLDS_M) return null;
  return {
    windSpeedMs: weather.windSpeedMs,
    windDirDeg: weather.windDirDeg,
    windAt: weather.fetchedAt,
  };
}

/** `start` is a whole run, or a place with or without a wind. No wind is made up. */
export function formValuesOf(start, text) {
  const { lat, lon, gas, stability, rateGs, thresholds, ...wind } = { ...NEW_RUN, ...start };
  return {
    lat,
    lon,
    gas,
    stability,
    rateGs: typed(rateGs, text.format),
    ...limitValues(thresholds, text),
    ...('windSpeedMs' in wind ? windValues(wind, text) : NO_WIND_VALUES),
  };
}

/** Works out the run of a valid form. `suggest(windSpeedMs)` gives the class if none is chosen. */
export function runOf(form, units, suggest) {
  const windSpeedMs = Number((form.windSpeed * WIND_UNITS[units].ms).toFixed(2));
  const { lat, lon, gas, rateGs, windAt, windFrom: windDirDeg } = form;
  const stability = form.stability ?? suggest(windSpeedMs);
  const thresholds = sortBy(LIMIT_FIELDS.map((name) => form[name]));
  const run = { lat, lon, gas, rateGs, windSpeedMs, windDirDeg, windAt, stability, thresholds };
  return { ...run, contours: plumeContours(releaseOf(run)) };
}

/** Which AEGL of the run's gas a threshold is, from 1 to 3, or 0 for a value of the user's own. */
export const aeglLevelOf = ({ gas }, mgM3) => (gas ? aeglMgM3(gas).indexOf(mgM3) + 1 : 0);
