import { destination } from '../../domain/geo.js';
import { rounded } from './shapes.mjs';

// How far an invented border lies from its middle, as a share of its reach, clockwise from north.
const SHARES = [1, 0.9, 0.72, 0.84, 1, 0.95, 0.66, 0.8, 1, 1.02, 0.9, 0.86, 1, 0.7, 0.56, 0.8];

/** The corners of an uneven border that reaches `reachM` from `center` in four directions. */
export const borderAround = (center, reachM, turnDeg = 0) =>
  SHARES.map((share, at) =>
    rounded(destination(center, reachM * share, turnDeg + (360 * at) / SHARES.length)),
  );

/** Gives the town and each of its districts a boundary that an admin can pick by name. */
export function drawBoundaries(nodes, ways) {
  for (const [at, place] of nodes.filter(({ tags }) => tags?.place && tags.name).entries()) {
    const [reachM, level] = place.tags.place === 'city' ? [6000, '8'] : [1100, '10'];
    const corners = borderAround(place, reachM, at * 50).map((corner, index) => ({
      id: nodes.length + index + 1,
      ...corner,
    }));
    nodes.push(...corners);
    const tags = { boundary: 'administrative', admin_level: level, name: place.tags.name };
    ways.push({ points: [...corners, corners[0]], tags });
  }
}
