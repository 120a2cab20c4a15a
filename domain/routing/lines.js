import { distanceM, METRES_PER_DEGREE, metresPerDegreeLon, nearestShare, RADIANS } from '../geo.js';

// A line is a list of `{ lat, lon }`.

const SAME_POINT_M = 0.05;

export const between = (a, b, share) => ({
  lat: a.lat + (b.lat - a.lat) * share,
  lon: a.lon + (b.lon - a.lon) * share,
});

/** Positive for a point on the left of the way from `a` to `b`. */
export const sideOf = (a, b, { lat, lon }) =>
  (b.lon - a.lon) * (lat - a.lat) - (b.lat - a.lat) * (lon - a.lon);

/** The metres from a line's start to each of its points. */
export function metresAlong(line) {
  const metres = [0];
  for (let i = 1; i < line.length; i++)
    metres.push(metres[i - 1] + distanceM(line[i - 1], line[i]));
  return metres;
}

export const lengthOf = (line) => metresAlong(line).at(-1);

/** The length of a road's GeoJSON positions, on ground that is flat between its two junctions. */
export function flatLengthOf(positions) {
  const last = positions.length - 1;
  const squeeze = Math.cos(((positions[0][1] + positions[last][1]) / 2) * RADIANS);
  let degrees = 0;
  for (let i = 1; i <= last; i++) {
    const east = (positions[i][0] - positions[i - 1][0]) * squeeze;
    const north = positions[i][1] - positions[i - 1][1];
    degrees += Math.sqrt(east * east + north * north);
  }
  return degrees * METRES_PER_DEGREE;
}

export function pointAlong(line, atM, metres = metresAlong(line)) {
  if (atM <= 0) return line[0];
  const next = metres.findIndex((m) => m > atM);
  if (next < 0) return line.at(-1);
  const share = (atM - metres[next - 1]) / (metres[next] - metres[next - 1]);
  return between(line[next - 1], line[next], share);
}

export const sliceLine = (line, fromM, toM, metres = metresAlong(line)) => [
  pointAlong(line, fromM, metres),
  ...line.filter((_, i) => metres[i] > fromM + SAME_POINT_M && metres[i] < toM - SAME_POINT_M),
  pointAlong(line, toM, metres),
];

/** Returns the function that finds how near a segment comes to `point`, and at what share of it. */
export function approachTo(point) {
  const perDegreeLon = metresPerDegreeLon(point.lat);
  return (a, b) => {
    const x = (a.lon - point.lon) * perDegreeLon;
    const y = (a.lat - point.lat) * METRES_PER_DEGREE;
    const dx = (b.lon - a.lon) * perDegreeLon;
    const dy = (b.lat - a.lat) * METRES_PER_DEGREE;
    const share = nearestShare(x, y, dx, dy);
    return { share, offM: Math.hypot(x + dx * share, y + dy * share) };
  };
}
