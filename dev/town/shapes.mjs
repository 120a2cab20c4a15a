import { around } from 'geokdbush';
import KDBush from 'kdbush';
import round from 'lodash/round.js';
import { bboxCenter, bboxOf, bearingDeg, destination, distanceM } from '../../domain/geo.js';

export const middleOf = (points) => bboxCenter(bboxOf(points));

/** Points `stepM` apart along a line, each with the line's `course` there. */
export function stepsAlong(points, stepM) {
  const steps = [];
  let ahead = stepM / 2;
  for (let i = 1; i < points.length; i += 1) {
    const [from, to] = [points[i - 1], points[i]];
    const [length, course] = [distanceM(from, to), bearingDeg(from, to)];
    for (; ahead < length; ahead += stepM)
      steps.push({ ...destination(from, ahead, course), course });
    ahead -= length;
  }
  return steps;
}

/** Gives `(point, withinM) => the nearest of points`, which is undefined when none is that near. */
export function nearestAmong(points) {
  const index = new KDBush(points.length);
  for (const { lat, lon } of points) index.add(lon, lat);
  index.finish();
  return ({ lat, lon }, withinM = Infinity) =>
    points[around(index, lon, lat, 1, withinM / 1000)[0]];
}

export const rounded = ({ lat, lon }) => ({ lat: round(lat, 6), lon: round(lon, 6) });
