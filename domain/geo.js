const EARTH_RADIUS_M = 6_371_000;
export const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

export const normalizeDeg = (degrees) => ((degrees % 360) + 360) % 360;

/** From -180 to 180, as turns and longitudes are given. */
export const signedDeg = (degrees) => normalizeDeg(degrees + 180) - 180;

/** Turns the direction a wind comes from into the one it blows toward, and back. */
export const oppositeDeg = (degrees) => normalizeDeg(degrees + 180);

/** Great-circle distance between two `{ lat, lon }`, by the haversine formula. */
export function distanceM(a, b) {
  const h =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) *
      Math.cos(b.lat * RADIANS) *
      Math.sin(((b.lon - a.lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)));
}

export const metresPerDegreeLon = (lat) => METRES_PER_DEGREE * Math.cos(lat * RADIANS);

/**
 * Returns `measure(northDeg, eastDeg)`, the length in metres of a small offset near `lat`. It takes
 * the ground as flat, which is much quicker than `distanceM` for many points around one place.
 */
export function flatRulerAt(lat) {
  const perDegreeLon = metresPerDegreeLon(lat);
  return (northDeg, eastDeg) => {
    const north = northDeg * METRES_PER_DEGREE;
    const east = eastDeg * perDegreeLon;
    return Math.sqrt(north * north + east * east);
  };
}

/** How many metres `b` lies `east` and `north` of `a`, on the plane that touches the earth at `a`. */
export function offsetM(a, b) {
  const from = a.lat * RADIANS;
  const to = b.lat * RADIANS;
  const across = (b.lon - a.lon) * RADIANS;
  const cosTo = Math.cos(to);
  const north = Math.cos(from) * Math.sin(to) - Math.sin(from) * cosTo * Math.cos(across);
  return { east: EARTH_RADIUS_M * Math.sin(across) * cosTo, north: EARTH_RADIUS_M * north };
}

/** On a plane, how far along a segment it is nearest to the origin. It runs from `x, y` by `dx, dy`. */
export const nearestShare = (x, y, dx, dy) =>
  Math.max(0, Math.min(1, -(x * dx + y * dy) / (dx * dx + dy * dy) || 0));

/** The compass course from `a` toward `b`. */
export function bearingDeg(a, b) {
  const { east, north } = offsetM(a, b);
  return normalizeDeg(Math.atan2(east, north) / RADIANS);
}

/** The point that lies `metres` from `start` on a compass course. */
export function destination(start, metres, courseDeg) {
  const [from, course, arc] = [start.lat * RADIANS, courseDeg * RADIANS, metres / EARTH_RADIUS_M];
  const sinLat = Math.sin(from) * Math.cos(arc) + Math.cos(from) * Math.sin(arc) * Math.cos(course);
  const across = Math.atan2(
    Math.sin(course) * Math.sin(arc) * Math.cos(from),
    Math.cos(arc) - Math.sin(from) * sinLat,
  );
  return {
    lat: Math.asin(sinLat) / RADIANS,
    lon: signedDeg(start.lon + across / RADIANS),
  };
}

/** Boxes are `[west, south, east, north]`. */
export const bboxContains = (box, { lat, lon }) =>
  lon >= box[0] && lat >= box[1] && lon <= box[2] && lat <= box[3];

export const bboxCenter = ([west, south, east, north]) => ({
  lat: (south + north) / 2,
  lon: (west + east) / 2,
});

export const bboxesOverlap = (a, b) => a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

export function bboxOf(points) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of points) {
    if (lon < box[0]) box[0] = lon;
    if (lat < box[1]) box[1] = lat;
    if (lon > box[2]) box[2] = lon;
    if (lat > box[3]) box[3] = lat;
  }
  return box;
}

export function growBbox(box, metres) {
  const lat = metres / METRES_PER_DEGREE;
  const lon = metres / metresPerDegreeLon(bboxCenter(box).lat);
  return [box[0] - lon, box[1] - lat, box[2] + lon, box[3] + lat];
}

/** The box that reaches `metres` from a point. */
export const bboxWithin = ({ lat, lon }, metres) => growBbox([lon, lat, lon, lat], metres);
