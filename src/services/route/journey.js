import isEqual from 'lodash/isEqual.js';
import union from 'lodash/union.js';
import { distanceM } from '../../../domain/geo.js';
import { areaHolds } from '../../../domain/routing/areas.js';
import { createTrack, progressOn } from '../../../domain/routing/progress.js';
import { untilAborted } from '../lifetime.js';
import { hazardsAlong, warningsAt } from './hazardsOnRoute.js';
import { IN_SIGHT_M, isAtEnd, stageOf, withEnding } from './stage.js';

// One stray fix is noise, unless it is this many times too far off.
const PLAINLY_ASTRAY = 4;
// How far the vehicle must have come since the last plan before another could differ.
const REROUTE_AFTER_M = 30;
const RETRY_AFTER_M = 150;
const SAME_ROUTE_M = 5;
// Android stops timers behind another app, so positions end a request that has taken this long.
const SERVER_PATIENCE_MS = 8000;

const isWhole = (track) => Boolean(track) && !track.route.beyond;

/**
 * One drive to `to`. It hears of each position through `moveTo`, plans and replans by itself, and
 * tells `report` what to show, until `signal` aborts. It uses no timer. A drive that is resumed has
 * its `route`, and the ids of the obstacles that the crew chose to go `through`.
 */
export function createJourney({ findRoute, obstacles, clock }, drive, signal, report) {
  const { to } = drive;
  let { through = [] } = drive;
  let [from, plannedFrom, pending, planned, travelled] = [null, null, null, false, false];
  let [track, hazards, lastM, strayFixes, ended] = [null, [], 0, 0, false];
  // The server's route is still good when the connection that would bring a new one is gone.
  let lastWhole = drive.route ? createTrack(drive.route, drive.route.maneuvers[0]) : null;

  // A line also passes near the closures of side streets, so only accepted ones are told.
  const hazardsOn = (line) =>
    hazardsAlong(line, obstacles()).filter(
      ({ id, kind }) => kind !== 'closure' || through.includes(id),
    );

  function lookAhead() {
    if (track) hazards = hazardsOn(track.route.stop ? track.line : [...track.line, to]);
  }

  function follow(next) {
    [track, lastM, strayFixes, ended, planned] = [next, 0, 0, false, true];
    if (isWhole(track)) lastWhole = { ...track, approachM: 0 };
    lookAhead();
  }

  function warningsFor(status, progress) {
    if (status === 'guiding') return warningsAt(hazards, progress.atM);
    if (status === 'planning') return [];
    const ahead = { joining: track?.line, halted: [from] }[status] ?? [to];
    return warningsAt(hazardsOn([from, ...ahead]), 0);
  }

  function reportProgress() {
    const progress = track && progressOn(track, from, lastM);
    if (progress?.onCourse) [lastM, track] = [progress.atM, { ...track, approachM: 0 }];
    if (progress && !ended && isAtEnd(from, track, progress)) [ended, plannedFrom] = [true, from];
    const status = planned ? stageOf({ from, to, track, progress, ended, travelled }) : 'planning';
    const onTheWay = ['guiding', 'joining'].includes(status);
    report({
      status,
      from,
      through,
      route: track?.route ?? null,
      progress: onTheWay ? progress : null,
      rerouting: onTheWay && Boolean(pending?.urgent),
      warnings: warningsFor(status, progress),
    });
    return progress;
  }

  const isObstructed = ({ line }, atM) =>
    hazardsAlong(line, obstacles()).some(({ id, fromM }) => fromM > atM && !through.includes(id));

  const isRestOfTrack = (route, origin) =>
    Boolean(route && track) &&
    isEqual([route.stop, route.beyond], [track.route.stop, track.route.beyond]) &&
    isEqual(
      route.geometry.coordinates.slice(1),
      track.route.geometry.coordinates.slice(1 - route.geometry.coordinates.length),
    ) &&
    Math.abs(progressOn(track, origin, lastM).remainingM - route.distanceM) < SAME_ROUTE_M;

  /** While an `urgent` plan is made, the old route's turns are not shown. */
  async function plan(urgent) {
    if (!from || signal.aborted) return;
    const [origin, request] = [from, new AbortController()];
    pending?.request.abort();
    [plannedFrom, pending] = [origin, { request, urgent, at: clock.now() }];
    reportProgress();
    const route = await findRoute({ from: origin, to, through }, request.signal);
    if (pending?.request !== request || signal.aborted) return;
    pending = null;
    if (!isRestOfTrack(route, origin)) follow(route && createTrack(withEnding(route, to), origin));
    rejoin();
    reportProgress();
  }

  function rejoin() {
    if (!lastWhole || !planned || isWhole(track)) return;
    const { onCourse, wrongWay, atM } = progressOn(lastWhole, from);
    const stopId = lastWhole.route.stop?.id;
    const lifted =
      stopId && (through.includes(stopId) || !obstacles().some(({ id }) => id === stopId));
    if (onCourse && !wrongWay && !lifted && !isObstructed(lastWhole, atM)) follow(lastWhole);
  }

  function needsPlan(progress) {
    const movedM = distanceM(plannedFrom, from);
    if (pending) return false;
    if (ended && track.route.stop) return movedM > IN_SIGHT_M;
    // The last stretch has no road, so only moving away from the destination calls for one.
    if (ended && isWhole(track))
      return distanceM(from, to) > distanceM(plannedFrom, to) + RETRY_AFTER_M;
    if (ended || !progress) return movedM > RETRY_AFTER_M;
    if (track.approachM > IN_SIGHT_M) return movedM > RETRY_AFTER_M;
    strayFixes = progress.astray > 1 || progress.wrongWay ? strayFixes + 1 : 0;
    return movedM > REROUTE_AFTER_M && (strayFixes > 1 || progress.astray > PLAINLY_ASTRAY);
  }

  untilAborted(signal, () => pending?.request.abort());
  return {
    replan: () => plan(true),
    /** For when more roads may be had, from the server or a new download. */
    retry: () => isWhole(track) || plan(false),
    obstaclesChanged() {
      lookAhead();
      if (ended && isWhole(track) && !track.route.stop) reportProgress();
      else plan(false);
    },
    /** Accepts what the route stops before, with every area that holds the destination. */
    goOn() {
      const stop = track?.route.stop;
      if (!stop) return;
      const around = obstacles().filter(
        (one) => stop.holdsGoal && one.geometry && areaHolds(one, to),
      );
      through = union(
        through,
        [stop.id],
        around.map(({ id }) => id),
      );
      plan(true);
    },
    /** `position` is `live` when it is the device's own, and has a `headingDeg` while it moves. */
    moveTo(position) {
      const first = position.live !== from?.live || !position.live;
      from = position;
      travelled ||= from.live && distanceM(from, to) > IN_SIGHT_M;
      if (first) [track, planned, ended] = [null, false, false];
      if (clock.now() - pending?.at > SERVER_PATIENCE_MS) pending.request.abort();
      rejoin();
      if (first || needsPlan(reportProgress())) plan(true);
    },
  };
}
