import { circleRing, pointFeature, polygonFeature } from '../../../domain/geojson.js';
import { describeParts, discLook, fillLook, iconLook, MAP_COLORS } from './layerParts.js';

// A standing receiver reports any course.
const MOVING_FROM_MS = 1;

export const courseOf = ({ speedMs, headingDeg }) =>
  speedMs >= MOVING_FROM_MS && headingDeg !== null ? headingDeg : undefined;

const { position } = MAP_COLORS;
const COURSE = iconLook('heading', {
  'icon-rotate': ['get', 'course'],
  'icon-rotation-alignment': 'map',
  'icon-ignore-placement': true,
});
const GLOW = {
  type: 'circle',
  paint: { 'circle-color': position, 'circle-opacity': 0.22, 'circle-radius': 22 },
};
const DOT = discLook(position, { radius: 7.5, rimWidth: 3 });

export function positionLayer(fix) {
  const course = courseOf(fix);
  const accuracy = fix.accuracyM ? [polygonFeature([circleRing(fix, fix.accuracyM)])] : [];
  const here = pointFeature(fix, course === undefined ? {} : { course });
  return describeParts({
    'position-accuracy': [accuracy, fillLook(position, 0.12)],
    position: [[here], GLOW, { ...COURSE, filter: ['has', 'course'] }, DOT],
  });
}
