import { circleRing, pointFeature, polygonFeature } from '../../../domain/geojson.js';
import { geojsonSource, iconLayout, MAP_COLORS } from './layerParts.js';

// A standing receiver reports any course.
const MOVING_FROM_MS = 1;

export const courseOf = ({ speedMs, headingDeg }) =>
  speedMs >= MOVING_FROM_MS && headingDeg !== null ? headingDeg : undefined;

const { position, rim } = MAP_COLORS;

const LAYERS = [
  {
    id: 'position-accuracy',
    source: 'position-accuracy',
    type: 'fill',
    paint: { 'fill-color': position, 'fill-opacity': 0.12 },
  },
  {
    id: 'position-glow',
    source: 'position',
    type: 'circle',
    paint: { 'circle-color': position, 'circle-opacity': 0.22, 'circle-radius': 22 },
  },
  {
    id: 'position-course',
    source: 'position',
    type: 'symbol',
    filter: ['has', 'course'],
    layout: iconLayout('heading', {
      'icon-rotate': ['get', 'course'],
      'icon-rotation-alignment': 'map',
      'icon-ignore-placement': true,
    }),
  },
  {
    id: 'position',
    source: 'position',
    type: 'circle',
    paint: {
      'circle-color': position,
      'circle-radius': 7.5,
      'circle-stroke-color': rim,
      'circle-stroke-width': 3,
    },
  },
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
