import { openDetail } from '../../../../domain/detail/detailFile.js';
import { boxOfTile, LEVELS, overlapOf, tilesIn } from '../../../../domain/detail/grid.js';
import { bboxCenter, bboxContains, bboxOf, growBbox } from '../../../../domain/geo.js';
import { readerOf } from '../../../../domain/library/parts.js';
import { edgesIn } from '../../../../domain/routing/graph.js';
import { toUnits } from '../../../../domain/routing/graphUnits.js';

const NEAR_ROAD_M = 1000;
// Down to tiles about 1.6 km across. The coarse ones come first, and settle a huge region at once.
const TRIED_LEVELS = LEVELS.filter((level) => level <= 14);
const ALL_QUARTERS = 0b1111;

function liesAmongRoads({ places }, { lat, lon }) {
  const [x, y] = [toUnits(lon), toUnits(lat)];
  let quarters = 0;
  for (let at = 0; at < places.length && quarters !== ALL_QUARTERS; at += 2) {
    quarters |= 1 << (2 * (places[at] > x) + (places[at + 1] > y));
  }
  return quarters === ALL_QUARTERS;
}

/**
 * Whether a region's `boxes` reach past the extract. An extract does not say where it ends, so this
 * looks for ground beyond its roads on which nothing is mapped. On a coast, that may be the sea.
 */
export async function reachesPastExtract({ graph, detail, coast }, { bbox, boxes }) {
  if (!detail || coast.some((point) => bboxContains(bbox, point))) return false;
  const { sizeOf } = await openDetail(readerOf(detail));
  function isBlank(key, box) {
    if (sizeOf(key) > 0) return false;
    const middle = bboxCenter(overlapOf(boxOfTile(key), box));
    const roadsNear = edgesIn(graph, growBbox(bboxOf([middle]), NEAR_ROAD_M));
    return roadsNear.length === 0 && !liesAmongRoads(graph, middle);
  }
  return TRIED_LEVELS.some((level) =>
    boxes.some((box) => tilesIn(box, level).some((key) => isBlank(key, box))),
  );
}
