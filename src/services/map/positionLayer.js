import { circleRing, pointFeature, polygonFeature } from '../../../domain/geojson.js';
import { discLook, fillLook, geojsonSource, iconLook, layerOf, MAP_COLORS } from './layerParts.js';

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

const LAYERS = [
  layerOf('position-accuracy', fillLook(position, 0.12)),
  {
    id: 'position-glow',
    source: 'position',
    type: 'circle',
    paint: { 'circle-color': position, 'circle-opacity': 0.22, 'circle-radius': 22 },
  },
  layerOf('position-course', { ...COURSE, filter: ['has', 'course'] }, 'position'),
  layerOf('position', discLook(position, { radius: 7.5, rimWidth: 3 })),
];

export function positionLayer(fix) {
  const course = courseOf(fix);
  return {
    sources: {
      'position-accuracy': geojsonSource(
        fix.accuracyM ? [polygonFeature([circleRing(fix, fix.accuracyM)])] : [],
      ),
      position: geojsonSource([pointFeature(fix, course === undefined ? {} : { course })]),
    },
    layers: LAYERS,
  };
}
