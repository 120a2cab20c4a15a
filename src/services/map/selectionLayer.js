import { lineFeature, pointFeature, toPosition } from '../../../domain/geojson.js';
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

/** Numbers the `nearest` hydrants, and leads a line from `from` to the first that is not defect. */
export function nearestLayer(from, nearest) {
  const usable = nearest.find(({ hydrant }) => hydrant.status !== 'defect');
  const line = usable ? [lineFeature([from, usable.hydrant].map(toPosition))] : [];
  const discs = nearest.map(({ hydrant }, index) =>
    pointFeature(hydrant, { id: hydrant.id, figures: String(index + 1), status: hydrant.status }),
  );
  const color = ['match', ['get', 'status'], 'defect', MAP_COLORS.defect, MAP_COLORS.water];
  return describeParts({
    'nearest-line': [line, lineLook(MAP_COLORS.position, 2.5, { 'line-dasharray': [1.5, 1.5] })],
    'nearest-discs': [discs, discLook(color, { radius: 13, rimWidth: 2.5 })],
    'nearest-numbers': [discs, figuresLook(16)],
  });
}
