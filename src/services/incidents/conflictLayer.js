import { COLLECTIONS } from '../../../domain/collections.js';
import { bboxOf, growBbox } from '../../../domain/geo.js';
import { feature, pointFeature } from '../../../domain/geojson.js';
import { isPlaced } from '../../../domain/situation/incident.js';
import { verticesOf } from '../../../domain/situation/shapes.js';
import { describeParts, discLook, iconLook, lineLook, MAP_COLORS } from '../map/layerParts.js';
import { situationLayers } from './situationLayer.js';

const MARGIN_M = 40;

// The letters stand to either side of their spot, since both sides may be in one place.
const SIDES = [
  { letter: 'A', color: '#6fd276', offset: [-34, -26] },
  { letter: 'B', color: '#ffb340', offset: [34, -26] },
];

const ofSide = (make) =>
  SIDES.map((side) => ({ filter: ['==', ['get', 'letter'], side.letter], ...make(side) }));
const disc = (radius) =>
  discLook(['get', 'color'], { radius, rimWidth: 2, rim: MAP_COLORS.object });

const OUTLINES = [
  lineLook(['get', 'color'], 3),
  { ...disc(7), filter: ['==', ['geometry-type'], 'Point'] },
];
const DISCS = ofSide(({ offset }) => ({
  type: 'circle',
  paint: { ...disc(13).paint, 'circle-translate': offset },
}));
const LETTERS = ofSide(({ offset }) => ({
  type: 'symbol',
  layout: {
    'text-field': ['get', 'letter'],
    'text-size': 16,
    'text-allow-overlap': true,
    'text-ignore-placement': true,
  },
  paint: { 'text-color': MAP_COLORS.object, 'text-translate': offset },
}));

/** Both sides of a conflict for a map, as `{ bbox, descriptions }`, or null if they have no place. */
export function conflictMap(collection, sides, look) {
  const { features, handDrawn } = COLLECTIONS[collection];
  const shown = sides.flatMap((record, nth) => {
    const spots = isPlaced(record) ? [record] : [];
    const shapes = features(record).filter(({ geometry }) => geometry);
    const points = [...spots, ...shapes.flatMap(verticesOf)];
    return record.deleted || points.length === 0
      ? []
      : { record, shapes, spots, points, side: SIDES[nth] };
  });
  if (shown.length === 0) return null;

  const items = handDrawn ? shown.map(({ record }) => ({ ...record, syncState: 'synced' })) : [];
  const outlines = (handDrawn ? [] : shown).flatMap(({ shapes, spots, side }) => [
    ...shapes.map(({ geometry }) => feature(geometry, side)),
    ...spots.map((spot) => pointFeature(spot, side)),
  ]);
  const letters = shown.map(({ points, side }) => pointFeature(points[0], side));
  return {
    bbox: growBbox(bboxOf(shown.flatMap(({ points }) => points)), MARGIN_M),
    descriptions: [
      ...Object.values(situationLayers('conflict', items, look)),
      describeParts({
        'conflict-outlines': [outlines, ...OUTLINES],
        'conflict-discs': [letters, ...DISCS],
        'conflict-letters': [letters, ...LETTERS],
      }),
    ],
  };
}

const WARNING = iconLook('state-conflict', { 'icon-offset': [-25, -20] });

/** A warning mark on each of `items` that has a conflict copy waiting, or null where none has. */
export function conflictMarks(items, conflicts) {
  const disputed = new Set(conflicts.map(({ conflictOf }) => conflictOf));
  const marks = items
    .filter(({ id }) => disputed.has(id))
    .map((item) => pointFeature(verticesOf(item)[0]));
  return marks.length > 0 ? describeParts({ 'situation-conflicts': [marks, WARNING] }) : null;
}
