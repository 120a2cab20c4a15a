import { nearest, stationsById } from '@neaps/tide-database';
import { createTidePredictor } from '@neaps/tide-predictor';
import { addDays } from 'date-fns/addDays';

const WITHIN_KM = 25;
// Long enough for a device that stays offline for days.
const DAYS_AHEAD = 7;

const usable = (station) =>
  station?.kind === 'tide' &&
  station.license.commercial_use &&
  station.harmonic_constituents.length > 0;

/** High and low water at the named station, or at the nearest; null if none may be used. */
export function predictTides({ lat, lon, stationId, from }) {
  const station = stationId
    ? stationsById.get(stationId)
    : nearest({ lat, lon, maxDistance: WITHIN_KM, filter: usable })?.[0];
  if (!usable(station)) return null;
  const extremes = createTidePredictor(station.harmonic_constituents).getExtremesPrediction({
    start: new Date(from),
    end: addDays(from, DAYS_AHEAD),
    offsets: station.offsets,
  });
  return {
    station: station.name,
    credit: station.attribution,
    extremes: extremes.map(({ time, high }) => ({ time: time.toISOString(), high })),
  };
}
