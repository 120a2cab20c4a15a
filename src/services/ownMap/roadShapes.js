import invert from 'lodash/invert.js';
import { bboxesOverlap, bboxOf } from '../../../domain/geo.js';
import { lineFeature, toPosition } from '../../../domain/geojson.js';
import { RANK } from '../../../domain/routing/ranks.js';
import { roadLinesIn } from '../../../domain/routing/roadLines.js';

const KIND_OF_RANK = invert(RANK);
const FROM_ZOOM = [
  [15, RANK.lane],
  [13, RANK.street],
  [11, RANK.through],
  [9, RANK.main],
  [-Infinity, RANK.motorway],
];

/** The routing roads in `gaps`, as shapes of detail. They are all that a region cut by 1.0 has. */
export function roadShapes(graphs, { bbox, zoom }, gaps) {
  const [, leastRank] = FROM_ZOOM.find(([least]) => zoom >= least);
  const isInGap = (box) => gaps.some((gap) => bboxesOverlap(gap, box));
  return graphs
    .flatMap((graph) => roadLinesIn(graph, bbox, leastRank))
    .filter(({ line }) => isInGap(bboxOf(line)))
    .map(({ line, rank, name }) => ({
      feature: lineFeature(line.map(toPosition), { kind: KIND_OF_RANK[rank], name }),
      size: line.length,
    }));
}
