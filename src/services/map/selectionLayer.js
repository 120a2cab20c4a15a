import { lineFeature, pointFeature, toPosition } from '../../../domain/geojson.js';
import { givesWater } from '../../../domain/preplans/fieldReports.js';
import {
  describeParts,
  discLook,
  figuresLook,
  iconLook,
  lineLook,
  MAP_COLORS,
} from './layerParts.js';

// Over an object or a hydrant, the pin stands on its icon.
const PIN_LIFT = { pin: 3, hydrant: -8, object: -10 };

export function pinLayer(id, place) {
  const standing = { 'icon-anchor': 'bottom', 'icon-offset': [0, PIN_LIFT[place.kind]] };
  return describeParts({ [id]: [[pointFeature(place)], iconLook('pin', standing)] });
}

/** Numbers the `nearest` hydrants, and leads a line from `from` to the first that gives water. */
export function nearestLayer(from, nearest) {
  const usable = nearest.find(({ hydrant }) => givesWater(hydrant));
  const line = usable ? [lineFeature([from, usable.hydrant].map(toPosition))] : [];
  const discs = nearest.map(({ hydrant }, index) =>
    pointFeature(hydrant, {
      id: hydrant.id,
      figures: `${index + 1}${hydrant.status === 'reported' ? '!' : ''}`,
      status: hydrant.status,
    }),
  );
  const color = [
    'match',
    ['get', 'status'],
    'defect',
    MAP_COLORS.defect,
    'reported',
    MAP_COLORS.reported,
    MAP_COLORS.water,
  ];
  const ink = ['match', ['get', 'status'], 'reported', MAP_COLORS.object, MAP_COLORS.rim];
  return describeParts({
    'nearest-line': [line, lineLook(MAP_COLORS.position, 2.5, { 'line-dasharray': [1.5, 1.5] })],
    'nearest-discs': [discs, discLook(color, { radius: 13, rimWidth: 2.5 })],
    'nearest-numbers': [discs, figuresLook(16, ink)],
  });
}
