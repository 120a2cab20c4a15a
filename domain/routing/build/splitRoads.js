import { bearingDeg } from '../../geo.js';
import { metresAlong, pointAlong } from '../lines.js';
import { BLOCKED } from '../osm/barriers.js';
import { sortedRefs } from '../osm/nodeTable.js';
import { COST_PER_SECOND, toHeading } from '../turns.js';
import { bendsOf } from './packGraph.js';

// A driver judges a road's direction from its first stretch, not from its first surveyed point.
const HEADING_OVER_M = 15;

function edgeOf({ wayId, kind, name }, from, to, line) {
  const metres = metresAlong(line);
  const lengthM = metres.at(-1);
  const heading = (end, atM) => toHeading(bearingDeg(end, pointAlong(line, atM, metres)));
  const seconds = (lengthM * 3.6) / kind.kmh;
  from.degree++;
  to.degree++;
  return {
    id: -1,
    wayId,
    kind,
    name,
    from,
    to,
    lengthM,
    bends: bendsOf(line),
    cost: Math.max(1, Math.round(seconds * kind.reluctance * COST_PER_SECOND)),
    headings: [heading(line[0], HEADING_OVER_M), heading(line.at(-1), lengthM - HEADING_OVER_M)],
  };
}

/** The OSM nodes that more than one stretch of road touches. */
function sharedNodes(roads) {
  const refs = sortedRefs(roads);
  return new Set(refs.filter((ref, i) => ref === refs[i - 1]));
}

/** Cuts ways into edges at junctions and barriers, and leaves out what was clipped off them. */
export function splitRoads({ roads, barriers, locate }) {
  const junctions = sharedNodes(roads);
  const nodes = new Map();

  function nodeAt(osmId, { lat, lon }) {
    const barrier = barriers.get(osmId);
    const fresh = { osmId, lat, lon, degree: 0, gate: barrier === BLOCKED ? undefined : barrier };
    // Each road ends on a node of its own at a barrier, so that nothing leads through it.
    if (barrier === BLOCKED) return fresh;
    if (!nodes.has(osmId)) nodes.set(osmId, fresh);
    return nodes.get(osmId);
  }

  const edges = [];
  for (const road of roads) {
    const refs = road.refs.filter((ref, i) => ref !== road.refs[i - 1]);
    const points = refs.map(locate);
    let start = 0;
    for (let i = 0; i < refs.length; i++) {
      if (!points[i]) start = i + 1;
      else if (i > start && (!points[i + 1] || junctions.has(refs[i]) || barriers.has(refs[i]))) {
        const [from, to] = [nodeAt(refs[start], points[start]), nodeAt(refs[i], points[i])];
        edges.push(edgeOf(road, from, to, points.slice(start, i + 1)));
        start = i;
      }
    }
  }
  return edges;
}
