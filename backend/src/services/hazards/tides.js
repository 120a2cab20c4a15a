import { nextTides } from '../../../../domain/hazards/levels.js';
import { readFeed } from './feedCache.js';

// The station tables take a second to load, so only a worker does, and only for a tidal gauge.
const TABLES = new URL('./sources/tideTables.js', import.meta.url);

export const loadTides = async ({ workers }, { params }) => ({
  tides: await workers.run(TABLES, 'predictTides', { ...params, from: Date.now() }),
});

/** A gauge's `nextHigh` and `nextLow`, and the `tides` that a device reads on from while offline. */
export async function tidesOf(context, { tidal, lat, lon }, stationId = null) {
  const state = tidal ? await readFeed(context, 'tides', { lat, lon, stationId }) : null;
  const tides = state?.value?.tides ?? null;
  return {
    pending: state?.status === 'pending',
    fields: { tidal, tides, ...nextTides(tides?.extremes ?? [], Date.now()) },
  };
}
