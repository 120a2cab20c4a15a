import { distanceM } from '../../../domain/geo.js';
import { createTrack, progressOn } from '../../../domain/routing/progress.js';
import { warningsAt } from './hazardsOnRoute.js';

const ARRIVED_M = 20;
const PARKED_M = 40;
const USABLE_ACCURACY_M = 75;
// One stray fix is noise, unless it is this many times too far off.
const PLAINLY_ASTRAY = 4;
// How far the vehicle must have come since the last plan before another could differ.
const REROUTE_AFTER_M = 30;
const RETRY_AFTER_M = 150;

/**
 * One drive to `to`. It hears of each position through `moveTo`, plans and replans by itself, and
 * tells `report` what to show, until `signal` aborts.
 */
export function createJourney({ findRoute, hazardsAlong }, to, signal, report) {
  let from = null;
  let plannedFrom = null;
  // Set while no route is to be had. `left` is the one that the vehicle strayed from, if any.
  let noRoute = null;
  const plans = { begun: 0, ended: 0 };
  let [track, hazards, lastM, strayFixes] = [null, [], 0, 0];

  function hasArrived(progress) {
    if (!from.live || from.accuracyM > USABLE_ACCURACY_M) return false;
    const standing = from.headingDeg === undefined;
    if (!progress) return distanceM(from, to) < (standing ? PARKED_M : ARRIVED_M);
    const atEnd =
      progress.remainingM < ARRIVED_M && distanceM(from, track.line.at(-1)) < 2 * PARKED_M;
    return atEnd || (standing && distanceM(from, to) < PARKED_M);
  }

  function reportProgress() {
    const progress = track && progressOn(track, from, lastM);
    const route = track?.route ?? null;
    if (!track) hazards = noRoute ? hazardsAlong([from, to]) : [];
    const warnings = warningsAt(hazards, progress?.atM ?? 0);
    if (hasArrived(progress)) {
      report({ status: 'arrived', from, route, progress: null, rerouting: false, warnings });
      return null;
    }
    if (progress?.astray <= 1) lastM = progress.atM;
    const status = track ? 'guiding' : noRoute ? 'direct' : 'planning';
    const rerouting = Boolean(track) && plans.ended < plans.begun;
    report({ status, from, route, progress, rerouting, warnings });
    return progress;
  }

  function checkHazards() {
    if (!from || signal.aborted) return;
    hazards = track ? hazardsAlong([...track.line, to]) : [];
    reportProgress();
  }

  async function plan(left) {
    if (!from) return;
    const [turn, origin] = [++plans.begun, from];
    plannedFrom = origin;
    reportProgress();
    const route = await findRoute(origin, to, signal);
    if (turn < plans.begun) return;
    plans.ended = turn;
    noRoute = route ? null : { left };
    [track, lastM, strayFixes] = [route ? createTrack(route, origin) : null, 0, 0];
    checkHazards();
  }

  // The server's route is still good when the connection that would bring a new one is gone.
  function rejoin(left) {
    const { astray, wrongWay } = progressOn(left, from);
    if (astray > 1 || wrongWay) return;
    [track, noRoute] = [left, null];
    plans.ended = ++plans.begun;
    checkHazards();
  }

  function needsPlan(progress) {
    const movedM = distanceM(plannedFrom, from);
    if (plans.ended < plans.begun || signal.aborted) return false;
    if (!progress) return movedM > RETRY_AFTER_M;
    strayFixes = progress.astray > 1 || progress.wrongWay ? strayFixes + 1 : 0;
    return movedM > REROUTE_AFTER_M && (strayFixes > 1 || progress.astray > PLAINLY_ASTRAY);
  }

  return {
    replan: () => plan(null),
    checkHazards,
    retry: () => track || plan(noRoute?.left),
    /** `position` is `live` when it is the device's own, and has a `headingDeg` while it moves. */
    moveTo(position) {
      const first = position.live !== from?.live || !position.live;
      from = position;
      if (first) [track, noRoute] = [null, null];
      if (noRoute?.left) rejoin(noRoute.left);
      if (first || needsPlan(reportProgress())) plan(track ?? noRoute?.left);
    },
  };
}
