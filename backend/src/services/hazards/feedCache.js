import { setTimeout as sleep } from 'node:timers/promises';
import minBy from 'lodash/minBy.js';
import { distanceM } from '../../../../domain/geo.js';
import { HOUR_MS, MINUTE_MS } from '../../../../domain/hazards/freshness.js';
import { Problem } from '../../../../domain/Problem.js';
import * as states from '../../models/feedStates.js';

// A little longer than the schedule's five minutes, so that devices add no requests to its own.
const FRESH_MS = {
  weather: 6 * MINUTE_MS,
  radar: 6 * MINUTE_MS,
  gauges: 6 * MINUTE_MS,
  tides: 24 * HOUR_MS,
};
const RETRY_MS = MINUTE_MS;
// Two waits in a row still answer within a device's 8 s.
const WAIT_S = 3;
const POLL_MS = 100;

const keyOf = (feed, params) => [feed, ...Object.values(params)].join(' ');

export function nearestWithin(places, point, metres) {
  const nearest = minBy(places, (place) => distanceM(place, point));
  return nearest && distanceM(nearest, point) <= metres ? nearest : null;
}

/**
 * The area whose data serves `point`. An existing one nearby is reused, so that a town shares one.
 * A new one is centred on a grid point, so that the source never learns a user's position.
 */
export async function areaFor({ db }, feed, point, { withinM, gridDeg }) {
  const find = async (from) =>
    nearestWithin(await states.listFeedAreas(from, feed), point, withinM);
  const snap = (degrees) => Number((Math.round(degrees / gridDeg) * gridDeg).toFixed(2));
  return (
    (await find(db)) ??
    db.transaction(async (locked) => {
      await states.lockFeedAreas(locked);
      const area = (await find(locked)) ?? { lat: snap(point.lat), lon: snap(point.lon) };
      await states.insertFeedState(locked, keyOf(feed, area), feed, area);
      return area;
    })
  );
}

export async function startRefresh({ db, jobs }, { key, feed }, { early }) {
  if (await states.claimRefresh(db, key, { early })) await jobs.send(`refresh-${feed}`, { key });
}

/** A feed's state. It is refreshed when due or asked for `early`; a slow source is not waited for. */
export async function readFeed(context, feed, params, { early = false } = {}) {
  const { db } = context;
  const key = keyOf(feed, params);
  let state = await states.findFeedState(db, key);
  if (!state) await states.insertFeedState(db, key, feed, params);
  if (state?.askedLongAgo) await states.markAsked(db, key);
  if (!state || state.due || early) {
    await startRefresh(context, { key, feed }, { early });
    state = await states.findFeedState(db, key);
  }
  while (state.refreshingForS !== null && state.refreshingForS < WAIT_S) {
    await sleep(POLL_MS);
    state = await states.findFeedState(db, key);
  }
  return { ...state, status: statusOf(state) };
}

function statusOf({ problem, refreshingForS }) {
  if (problem) return 'failing';
  return refreshingForS === null ? 'ok' : 'pending';
}

/** Makes the job that stores what `load(context, state, source)` gives, or why it failed. */
export const refreshWith =
  (load) =>
  async (context, { key }) => {
    const { config, db, log, signal } = context;
    const state = await states.findFeedState(db, key);
    if (!state) return;
    try {
      const value = await load(context, state, { ...config.feeds[state.feed], signal });
      await states.finishRefresh(db, key, { value, dueInMs: FRESH_MS[state.feed] });
    } catch (error) {
      if (signal.aborted)
        return states.finishRefresh(db, key, { problem: state.problem, dueInMs: 0 });
      const named = error instanceof Problem;
      const problem = named ? error.code : 'source_unreadable';
      await states.finishRefresh(db, key, { problem, dueInMs: RETRY_MS });
      log.error(
        `The ${state.feed} source failed: ${JSON.stringify(error.message)}`,
        named ? undefined : error,
      );
    }
  };
