import memoize from 'lodash/memoize.js';
import partition from 'lodash/partition.js';
import { PALETTES } from '../../../domain/detail/palettes.js';
import { describeParts } from '../map/layerParts.js';
import {
  buildingLooks,
  landLooks,
  nameLooks,
  numberLooks,
  roadLooks,
  waterwayLooks,
} from './looks.js';

const looksOf = memoize((colors) => memoize((looks) => looks(colors)));
const flows = ({ properties: { kind } }) => kind === 'river' || kind === 'stream';

/** Our own map, from what `sortShapes` gives. */
export function ownMapLayer({ land, buildings, lines, numbers, names }, night) {
  const painted = looksOf(PALETTES[night ? 'night' : 'day']);
  const [waterways, roads] = partition(lines, flows);
  return describeParts({
    // Mapbox's styles have a layer named `land`.
    'own-land': [land, ...painted(landLooks)],
    waterways: [waterways, ...painted(waterwayLooks)],
    roads: [roads, ...painted(roadLooks)],
    buildings: [buildings, ...painted(buildingLooks)],
    'house-numbers': [numbers, ...painted(numberLooks)],
    'map-names': [names, ...painted(nameLooks)],
  });
}
