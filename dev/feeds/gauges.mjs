import { stationsById } from '@neaps/tide-database';
import { createTidePredictor } from '@neaps/tide-predictor';
import memoize from 'lodash/memoize.js';
import range from 'lodash/range.js';
import { destination } from '../../domain/geo.js';
import { featureCollection, pointFeature } from '../../domain/geojson.js';
import { HOUR_MS, LEVELS_SPAN_MS, MINUTE_MS } from '../../domain/hazards/freshness.js';

const STEP_MS = 15 * MINUTE_MS;
const PAGE = 500;

/** The demo town has no coast, so its harbour borrows the tides of a real one. */
export const TIDE_STATION = 'ticon/cuxhaven-825-deu-uhslc_fd';

const tide = createTidePredictor(stationsById.get(TIDE_STATION).harmonic_constituents);
const tideM = memoize((at) => tide.getWaterLevelAtTime({ time: new Date(at) }).level);
const wave = (at, hours) => Math.sin((2 * Math.PI * at) / (hours * HOUR_MS));

// `silent` is a span of hours before now without readings.
const GAUGES = [
  { id: 'pier', name: 'Harbour pier', away: [900, 215], metres: (at) => 5.05 + tideM(at) },
  {
    id: 'bridge',
    name: 'Mill bridge',
    away: [1700, 140],
    metres: (at) => 2.6 + 0.55 * wave(at, 61) + 0.06 * wave(at, 9),
    silent: [17, 22],
  },
  { id: 'weir', name: 'Upper weir', away: [4200, 120], metres: (at) => 1.42 + 0.04 * wave(at, 30) },
  {
    id: 'brook',
    name: 'North brook culvert',
    away: [5600, 340],
    metres: (at) => 0.58 + 0.2 * wave(at, 37),
    silent: [0, 3],
  },
];

function readingsOf({ id, name, away, metres, silent = [0, 0] }, center, latest) {
  const point = destination(center, ...away);
  return range(latest - LEVELS_SPAN_MS, latest + 1, STEP_MS)
    .filter((at) => latest - at < silent[0] * HOUR_MS || latest - at >= silent[1] * HOUR_MS)
    .map((at) =>
      pointFeature(point, {
        station: id,
        station_name: name,
        time: new Date(at).toISOString(),
        value: metres(at).toFixed(2),
        unit: 'm',
      }),
    );
}

/** One page of 48 hours of readings, as OGC API Features serves them. */
export function gaugeItems(url, center, now) {
  const latest = Math.floor(now / STEP_MS) * STEP_MS;
  const all = GAUGES.flatMap((gauge) => readingsOf(gauge, center, latest));
  const end = Number(url.searchParams.get('offset')) + PAGE;
  const links = end < all.length ? [{ rel: 'next', href: new URL(`?offset=${end}`, url) }] : [];
  return { ...featureCollection(all.slice(end - PAGE, end)), links };
}
