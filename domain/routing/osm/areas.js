import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import { bboxContains, bboxOf, distanceM } from '../../geo.js';
import { polygonFeature, toPosition } from '../../geojson.js';

// Closing what is left of an area that lies mostly outside the extract would invent its shape.
const LEAST_PRESENT = 0.5;

export const isClosed = (refs) => refs.length > 3 && refs[0] === refs.at(-1);

/** Joins lists of node ids wherever they share an end, whichever way each runs. */
export function joinWays(ways) {
  const loose = new Set(ways.filter((refs) => refs.length > 1));
  const byEnd = new Map();
  for (const refs of loose) {
    if (isClosed(refs)) continue;
    for (const end of [refs[0], refs.at(-1)]) byEnd.set(end, [...(byEnd.get(end) ?? []), refs]);
  }
  function extend(chain) {
    while (!isClosed(chain)) {
      const next = byEnd.get(chain.at(-1))?.find((refs) => loose.delete(refs));
      if (!next) break;
      const onward = next[0] === chain.at(-1) ? next : [...next].reverse();
      for (const ref of onward.slice(1)) chain.push(ref);
    }
    return chain;
  }
  const chains = [];
  for (const refs of loose) {
    loose.delete(refs);
    chains.push(extend(extend([...refs]).reverse()).reverse());
  }
  return chains;
}

/** A way's stretches in the extract. One that leaves it and returns must not take a short cut. */
export function linesThrough(refs, locate) {
  const lines = [[]];
  for (const point of refs.map(locate)) {
    if (point) lines.at(-1).push(point);
    else lines.push([]);
  }
  return lines.filter((line) => line.length > 1);
}

/** Makes rings of lines that the extract's edge has cut open, by bridging the shortest gaps. */
function bridge(lines) {
  const loose = new Set(lines);
  const rings = [];
  for (let ring of loose) {
    loose.delete(ring);
    const gapTo = (point) => distanceM(ring.at(-1), point);
    const gapOf = (line) => Math.min(gapTo(line[0]), gapTo(line.at(-1)));
    for (let next; (next = minBy([...loose], gapOf)) && gapOf(next) < gapTo(ring[0]);) {
      loose.delete(next);
      ring = ring.concat(gapTo(next[0]) === gapOf(next) ? next : next.reverse());
    }
    rings.push(ring);
  }
  return rings;
}

/** A closed ring through `points`, as a list of one, or of none if they are too few. */
export function ringThrough(points) {
  const open = points.length > 0 && distanceM(points[0], points.at(-1)) > 0;
  const ring = open ? [...points, points[0]] : points;
  return ring.length > 3 ? [ring] : [];
}

function ringsOf(ways, locate) {
  const chains = joinWays(ways);
  const located = (some) =>
    some.map((refs) => refs.map(locate).filter(Boolean)).filter((points) => points.length > 1);
  const open = located(chains.filter((refs) => !isClosed(refs)));
  return [...located(chains.filter(isClosed)), ...bridge(open)].flatMap(ringThrough);
}

/** Gives each hole to the smallest ring around it. */
function withHoles(outer, inner) {
  const polygons = outer.map((ring) => [ring]);
  if (inner.length === 0) return polygons;
  const hosts = sortBy(
    polygons.map((rings) => ({
      rings,
      box: bboxOf(rings[0]),
      outline: polygonFeature([rings[0].map(toPosition)]),
    })),
    ({ box }) => (box[2] - box[0]) * (box[3] - box[1]),
  );
  for (const hole of inner) {
    const isAround = ({ box, outline }) =>
      bboxContains(box, hole[0]) && booleanPointInPolygon(toPosition(hole[0]), outline);
    hosts.find(isAround)?.rings.push(hole);
  }
  return polygons;
}

/** The ids of the ways that bound a multipolygon or boundary relation. */
export function outlineOf({ members }) {
  const idsOf = (...roles) =>
    members
      .filter(({ type, role }) => type === 'way' && roles.includes(role))
      .map(({ ref }) => ref);
  return { outer: idsOf('outer', ''), inner: idsOf('inner') };
}

/**
 * An outline as `polygons`, each a list of closed rings of `{ lat, lon }` with the holes last.
 * It is not `complete` if the extract lacks some of it, and the gaps are then closed straight.
 */
export function assembleArea(outline, locate, refsOf) {
  const [outer, inner] = [outline.outer.map(refsOf), outline.inner.map(refsOf)];
  const present = outer.filter((refs) => refs.some(locate));
  if (present.length < LEAST_PRESENT * outer.length) return { polygons: [], complete: false };
  return {
    polygons: withHoles(ringsOf(present, locate), ringsOf(inner, locate)),
    complete:
      present.length === outer.length &&
      joinWays(outer).every((refs) => isClosed(refs) && refs.every(locate)),
  };
}
