import { isAfterSunset } from '../../../domain/daylight.js';
import { LEAST_WIND_MS } from '../../../domain/hazards/dispersion.js';
import { isStale } from '../../../domain/hazards/freshness.js';
import { isolationFor, reachesFurther, windClassOf } from '../../../domain/hazmat.js';
import { spill } from '../../../domain/schemas/cordons.js';
import { windNear } from './plumeForm.js';

export const NO_WIND = { wind: null, windDirDeg: null, windAt: null };

/** The weather's wind as a cordon holds it. A calm has no direction. */
export const cordonWind = ({ windSpeedMs, windDirDeg, windAt }) => ({
  wind: windClassOf(windSpeedMs),
  windDirDeg: windSpeedMs < LEAST_WIND_MS ? null : windDirDeg,
  windAt,
});

/** Wind that is stale or from afar is not known, and so gives the worst case. */
export function knownWind(weather, point, now) {
  const near = windNear(weather, point);
  return near && !isStale('weather', near.windAt, now) ? cordonWind(near) : NO_WIND;
}

export const newSpill = (start, weather, now) =>
  spill.parse({ night: isAfterSunset(now, start), ...knownWind(weather, start, now), ...start });

export const cordonOf = (values) => ({
  ...values,
  ...isolationFor(values),
  further: reachesFurther(values),
});
