import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import { bboxCenter, bboxOf, distanceM } from '../../geo.js';

// Divided roads cross in up to four nodes.
const SAME_JUNCTION_M = 70;

/** The ways at each node that two of them share, or that is one of the `wanted`. */
export function waysByNode(ways, wanted) {
  // Most nodes lie on one way only, and a sorted array finds the rest in far less memory than a map.
  const ids = new Float64Array(ways.reduce((sum, { refs }) => sum + refs.length, 0));
  ways.reduce((at, { refs }) => (ids.set(refs, at), at + refs.length), 0);
  const byNode = new Map(wanted.map((id) => [id, []]));
  ids.sort().forEach((id, at) => id === ids[at + 1] && byNode.set(id, []));
  for (const way of ways) for (const id of way.refs) byNode.get(id)?.push(way);
  return byNode;
}

/** The nodes of each roundabout, which may be mapped in several pieces. */
function ringsOf(ways, byNode) {
  const open = new Set(ways.filter(({ circular }) => circular));
  const rings = [];
  for (const start of open) {
    const pieces = new Set([start]);
    for (const piece of pieces) {
      open.delete(piece);
      for (const way of piece.refs.flatMap((id) => byNode.get(id) ?? []))
        if (way.circular) pieces.add(way);
    }
    rings.push([...pieces].flatMap(({ refs }) => refs));
  }
  return rings;
}

/** Where roads of different names meet, as `{ type, streets, lat, lon }`. A roundabout is one. */
export function junctionsOf(ways, byNode, locate) {
  const rings = ringsOf(ways, byNode);
  const inRing = new Set(rings.flat());
  const single = [...byNode.keys()].filter((id) => !inRing.has(id)).map((id) => [id]);
  const meetings = rings.concat(single).flatMap((ids) => {
    const met = ids.flatMap((id) => byNode.get(id) ?? []).filter(({ names }) => names.length);
    if (met.every(({ names }) => names[0] === met[0].names[0])) return [];
    const points = ids.map(locate).filter(Boolean);
    const streets = uniq(met.flatMap(({ names }) => names)).sort();
    return points.length ? { streets, ...bboxCenter(bboxOf(points)) } : [];
  });
  return Object.values(groupBy(meetings, ({ streets }) => streets.join('\n'))).flatMap((alike) => {
    const groups = [];
    for (const meeting of alike) {
      const group = groups.find(([first]) => distanceM(first, meeting) <= SAME_JUNCTION_M);
      if (group) group.push(meeting);
      else groups.push([meeting]);
    }
    return groups.map((group) => ({
      type: 'junction',
      streets: group[0].streets,
      town: '',
      ...bboxCenter(bboxOf(group)),
    }));
  });
}
