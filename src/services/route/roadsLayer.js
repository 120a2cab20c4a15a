import { bboxContains } from '../../../domain/geo.js';
import { fromPosition, lineFeature, toPosition } from '../../../domain/geojson.js';
import { RANK } from '../../../domain/routing/ranks.js';
import { roadLinesIn } from '../../../domain/routing/roadLines.js';
import { describeParts, labelLook, ROUND_LINE } from '../map/layerParts.js';

const ROAD_COLORS = {
  day: { main: '#fbdf9d', minor: '#ffffff', casing: '#cfc3b2' },
  night: { main: '#7d6b48', minor: '#505050', casing: '#161616' },
};
const FROM_ZOOM = [
  [15, RANK.lane],
  [13, RANK.street],
  [11, RANK.through],
  [9, RANK.main],
  [-Infinity, RANK.motorway],
];

const holds = (box, points) => points.every((point) => bboxContains(box, point));

/**
 * What to draw for a camera, as `{ bbox, leastRank }`, or null where one of `mappedBoxes` fills the
 * view. The box lies on a grid, so that it stays the same while the map moves a little.
 */
export function roadsInView({ bbox, zoom }, mappedBoxes) {
  const corners = [bbox.slice(0, 2), bbox.slice(2)].map(fromPosition);
  if (mappedBoxes.some((box) => holds(box, corners))) return null;
  const cell = 180 / 2 ** Math.floor(zoom);
  const outward = (degrees, side) =>
    (side < 2 ? Math.floor(degrees / cell - 0.5) : Math.ceil(degrees / cell + 0.5)) * cell;
  return { bbox: bbox.map(outward), leastRank: FROM_ZOOM.find(([least]) => zoom >= least)[1] };
}

const byRank = (main, street, lane) => [
  'step',
  ['get', 'rank'],
  main,
  RANK.street,
  street,
  RANK.lane,
  lane,
];

const roadLine = (color, extra) => ({
  type: 'line',
  layout: { ...ROUND_LINE, 'line-sort-key': ['-', 0, ['get', 'rank']] },
  paint: {
    'line-color': color,
    'line-width': [
      ...['interpolate', ['exponential', 1.5], ['zoom']],
      ...[11, byRank(1.5 + extra, extra, extra)],
      ...[18, byRank(26 + extra, 16 + extra, 7 + extra)],
    ],
  },
});

/** The routing roads, standing in for the base map outside `mappedBoxes`. */
export function roadsLayer(graphs, { bbox, leastRank }, mappedBoxes, night) {
  const { main, minor, casing } = ROAD_COLORS[night ? 'night' : 'day'];
  const features = graphs
    .flatMap((graph) => roadLinesIn(graph, bbox, leastRank))
    .filter(({ line }) => !mappedBoxes.some((box) => holds(box, line)))
    .map(({ line, rank, name }) => lineFeature(line.map(toPosition), { rank, name }));
  const label = { ...labelLook('name', night, { 'symbol-placement': 'line' }), minzoom: 13 };
  return describeParts({
    roads: [features, roadLine(casing, 1.5), roadLine(byRank(main, minor, minor), 0)],
    'roads-names': [features.filter(({ properties }) => properties.name), label],
  });
}
