import { lineFeature, feature, pointFeature, toPosition } from '../../../domain/geojson.js';
import { lineOf, nameOf } from '../../../domain/routing/graph.js';
import { lengthOf, pointAlong, sliceLine } from '../../../domain/routing/lines.js';
import { roadsAt } from '../../../domain/routing/snap.js';
import { DANGER_INK } from '../../../domain/situation/inks.js';
import {
  describeParts,
  fillLook,
  iconLook,
  labelLook,
  lineLook,
  MAP_COLORS,
  ROUND_LINE,
} from '../map/layerParts.js';

const EACH_SIDE_M = 60;
const CLOSURES_SHOW_FROM = 11;

const redOf = (night) => DANGER_INK[night ? 'night' : 'day'];

/** The roads that a closure at `point` closes, each as its `name`, that `spot` and the `stretch` around it. */
export const closedBy = (graphs, point, reachM) =>
  roadsAt(graphs, point, reachM).map(({ graph, edge, share }) => {
    const line = lineOf(graph, edge);
    const atM = share * lengthOf(line);
    return {
      name: nameOf(graph, edge),
      spot: pointAlong(line, atM),
      stretch: sliceLine(line, atM - EACH_SIDE_M, atM + EACH_SIDE_M),
    };
  });

/** Barrier tape along each closed road. A "Blocked" sign is drawn with its incident, so it gets no second one. */
export function closuresLayer(id, closures, graphs, night) {
  const parts = closures.flatMap(({ points, recordId, signed }) =>
    points.map((point) => ({ point, signed, properties: { recordId } })),
  );
  const stretches = parts.flatMap(({ point, properties }) =>
    closedBy(graphs, point).map(({ stretch }) => lineFeature(stretch.map(toPosition), properties)),
  );
  const signs = parts
    .filter(({ signed }) => !signed)
    .map(({ point, properties }) => pointFeature(point, properties));
  const near = (look) => ({ ...look, minzoom: CLOSURES_SHOW_FROM });
  return describeParts({
    [id]: [
      stretches,
      near({ ...lineLook(redOf(night), 8), layout: ROUND_LINE }),
      near(lineLook(MAP_COLORS.rim, 5, { 'line-dasharray': [1.2, 1.2] })),
    ],
    [`${id}-signs`]: [signs, near(iconLook('sign-road-blocked', { 'icon-size': 0.7 }))],
  });
}

/** The areas that routes keep clear of, each with the words that `labelOf` gives it. */
export const areasLayer = (areas, labelOf, night) =>
  describeParts({
    'avoided-areas': [
      areas.map(({ geometry }) => feature(geometry)),
      fillLook(redOf(night), 0.14),
      lineLook(redOf(night), 2.5, { 'line-dasharray': [3, 2] }),
    ],
    // Along the outline, a name is in view wherever a route meets an area that is kilometres long.
    'avoided-names': [
      areas.map((area) => lineFeature(area.geometry.coordinates[0], { label: labelOf(area) })),
      { ...labelLook('label', night, { 'symbol-placement': 'line' }), minzoom: 15 },
    ],
    'avoided-sources': [
      areas.map((area) => pointFeature(area.source, { label: labelOf(area) })),
      labelLook('label', night, {
        'text-anchor': 'top',
        'text-offset': [0, 2],
        'text-allow-overlap': true,
      }),
    ],
  });
