import { openDetail } from '../../../../domain/detail/detailFile.js';
import { boxOfTile, LEVELS, overlapOf, tilesIn } from '../../../../domain/detail/grid.js';
import { bboxCenter, bboxContains, bboxOf, growBbox } from '../../../../domain/geo.js';
import { readerOf } from '../../../../domain/library/parts.js';
import { holderOf } from '../../../../domain/regions/ground.js';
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
 * Whether a region reaches past the extract. An extract does not say where it ends, so this
 * looks for ground beyond its roads on which nothing is mapped. On a coast, that may be the sea.
 */
export async function reachesPastExtract({ graph, detail, coast }, region) {
  const { bbox } = region;
  if (!detail || coast.some((point) => bboxContains(bbox, point))) return false;
  const { sizeOf } = await openDetail(readerOf(detail));
  const holds = holderOf(region);
  function isBlank(key) {
    if (sizeOf(key) > 0) return false;
    const middle = bboxCenter(overlapOf(boxOfTile(key), bbox));
    if (!holds(middle)) return false;
    const roadsNear = edgesIn(graph, growBbox(bboxOf([middle]), NEAR_ROAD_M));
    return roadsNear.length === 0 && !liesAmongRoads(graph, middle);
  }
  return TRIED_LEVELS.some((level) => tilesIn(bbox, level).some(isBlank));
}
