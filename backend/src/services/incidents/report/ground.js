import groupBy from 'lodash/groupBy.js';
import { PALETTES } from '../../../../../domain/detail/palettes.js';
import { fromPosition } from '../../../../../domain/geojson.js';
import { pointOf } from '../../../../../domain/viewport.js';
import { plateOf, spotsOf, trace } from './strokes.js';

const { day } = PALETTES;
const AREAS = ['works', 'grass', 'park', 'wood', 'water', 'building'];
const LINES = { river: [day.water, 3], stream: [day.water, 1.2], rail: [day.rail, 1] };

/** Land, water, railways and buildings. */
export function drawGround(doc, { detail, view }) {
  const byKind = groupBy(detail, 'properties.kind');
  doc.lineWidth(0.4);
  for (const kind of AREAS) {
    for (const { geometry } of byKind[kind] ?? []) {
      for (const ring of spotsOf(geometry, view)) trace(doc, ring).closePath();
      if (kind === 'building') doc.fillAndStroke(day.building, day.buildingEdge, 'even-odd');
      else doc.fill(day[kind], 'even-odd');
    }
  }
  for (const [kind, [color, width]] of Object.entries(LINES)) {
    for (const line of (byKind[kind] ?? []).flatMap(({ geometry }) => spotsOf(geometry, view)))
      trace(doc.lineWidth(width), line).stroke(color);
  }
}

export function drawHouseNumbers(doc, { detail, view }, space) {
  for (const { geometry, properties } of detail) {
    if (properties.kind !== 'number') continue;
    const plate = plateOf(doc, properties.name, { size: 5.5, bold: false, color: day.faintLabel });
    const spot = pointOf(view, fromPosition(geometry.coordinates));
    if (space.claim(spot, plate)) plate.draw(spot);
  }
}
