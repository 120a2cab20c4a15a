import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import { lastArcOf } from '../trails.js';
import { turnDeg } from '../turns.js';

const LONGEST_VIA = 30;

const MATCHES = {
  left_turn: (degrees) => degrees < -20 && degrees > -170,
  right_turn: (degrees) => degrees > 20 && degrees < 170,
  straight_on: (degrees) => Math.abs(degrees) < 60,
  u_turn: (degrees) => Math.abs(degrees) > 120,
};

/** An edge in each direction that it may be driven. */
function arcsOf(edge) {
  const { id, from, to, headings } = edge;
  const forward = { id: 2 * id, edge, tail: from, head: to, out: headings[0], back: headings[1] };
  if (edge.kind.oneway) return [forward];
  return [
    forward,
    { id: 2 * id + 1, edge, tail: to, head: from, out: headings[1], back: headings[0] },
  ];
}

const exitsOf = (node) =>
  [...new Set(node.edges)].flatMap(arcsOf).filter(({ tail }) => tail === node);

/** Every way to continue `trail` over all the via ways onto a `to` way. */
function completions(trail, restriction) {
  const { viaWays, toWays } = restriction;
  const crossed = viaWays.every((wayId) => trail.some(({ edge }) => edge.wayId === wayId));
  return exitsOf(trail.at(-1).head).flatMap((arc) => {
    if (crossed && toWays.includes(arc.edge.wayId)) return [[...trail, arc]];
    const onward =
      trail.length <= LONGEST_VIA &&
      viaWays.includes(arc.edge.wayId) &&
      !trail.some(({ head }) => head === arc.head);
    return onward ? completions([...trail, arc], restriction) : [];
  });
}

function trailsOf(restriction, edgesByWay) {
  const { fromWays, viaNode, viaWays, turn } = restriction;
  const trails = fromWays
    .flatMap((wayId) => edgesByWay[wayId] ?? [])
    .flatMap(arcsOf)
    .filter(({ head }) => viaWays.length > 0 || head.osmId === viaNode)
    .flatMap((arc) => completions([arc], restriction));
  // Ways that were not split at the junction offer several turns; the sign says which is meant.
  if (trails.length < 2 || !MATCHES[turn]) return trails;
  return trails.filter((trail) => MATCHES[turn](turnDeg(trail[0].back, trail.at(-1).out)));
}

const keyOf = (trail) => trail.map(({ id }) => id).join();
const beginningsOf = (trail) => trail.map((_, i) => trail.slice(0, i + 1));

/** Every way to stray from the prescribed trails. */
function straysFrom(trails) {
  const prescribed = new Set(trails.flatMap(beginningsOf).map(keyOf));
  return trails
    .flatMap((trail) => beginningsOf(trail.slice(0, -1)))
    .flatMap((begun) => exitsOf(begun.at(-1).head).map((arc) => [...begun, arc]))
    .filter((trail) => !prescribed.has(keyOf(trail)));
}

const byLastArc = (trails) =>
  groupBy(uniq(trails.sort((a, b) => b.length - a.length).map(keyOf)), lastArcOf);

/** Turn restrictions as `{ banned, watched }` trails. Marks the nodes that they lead through. */
export function banTrails(edges, restrictions) {
  const fromWays = new Set(restrictions.flatMap((restriction) => restriction.fromWays));
  const edgesByWay = groupBy(
    edges.filter(({ wayId }) => fromWays.has(wayId)),
    'wayId',
  );
  const banned = restrictions.flatMap((restriction) => {
    const trails = trailsOf(restriction, edgesByWay);
    return restriction.only ? straysFrom(trails) : trails;
  });
  for (const { tail } of banned.flatMap((trail) => trail.slice(1))) tail.restricted = true;
  const watched = banned.flatMap((trail) => beginningsOf(trail).slice(1, -1));
  return { banned: byLastArc(banned), watched: byLastArc(watched) };
}
