import { normalizeDeg, RADIANS } from '../geo.js';

// Web Mercator, with y growing southward as on a screen.
const mercator = ({ lat, lon }) => ({ x: lon * RADIANS, y: -Math.asinh(Math.tan(lat * RADIANS)) });

/**
 * Converts between points on Earth and `{ x, y }` on a flat map, from two spots `{ x, y, lat, lon }`
 * that are known on both. It answers at once, where asking the phone's map takes a round trip.
 */
export function createProjection(a, b) {
  const [from, to] = [mercator(a), mercator(b)];
  const scale = Math.hypot(b.x - a.x, b.y - a.y) / Math.hypot(to.x - from.x, to.y - from.y);
  const turn = Math.atan2(b.y - a.y, b.x - a.x) - Math.atan2(to.y - from.y, to.x - from.x);
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  return {
    /** The compass course that points up. */
    bearingDeg: normalizeDeg(-turn / RADIANS),
    toScreen(point) {
      const { x, y } = mercator(point);
      const [east, south] = [(x - from.x) * scale, (y - from.y) * scale];
      return { x: a.x + east * cos - south * sin, y: a.y + east * sin + south * cos };
    },
    toPoint({ x, y }) {
      const [right, down] = [(x - a.x) / scale, (y - a.y) / scale];
      return {
        lat: Math.atan(Math.sinh(right * sin - down * cos - from.y)) / RADIANS,
        lon: normalizeDeg((from.x + right * cos + down * sin) / RADIANS + 180) - 180,
      };
    },
  };
}

/** The north-up projection that shows all of a box in the middle of a frame. */
export function fitProjection([west, south, east, north], { x, y, width, height }) {
  const corners = [
    { lat: north, lon: west },
    { lat: south, lon: east },
  ];
  const [from, to] = corners.map(mercator);
  const scale = Math.min(width / (to.x - from.x), height / (to.y - from.y));
  const spot = (corner, way) => ({
    ...corner,
    x: x + (width + way * scale * (to.x - from.x)) / 2,
    y: y + (height + way * scale * (to.y - from.y)) / 2,
  });
  return createProjection(spot(corners[0], -1), spot(corners[1], 1));
}

export const gapBetween = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
