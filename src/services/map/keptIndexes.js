import { oncePerRecord } from '../../../domain/situation/oncePerRecord.js';

/**
 * The indexes of one version of a list of records: `points` in bands, and `clusters` by zoom level.
 * They are built while the map rests, and every answer is also found without them.
 */
export const keptIndexesOf = oncePerRecord(() => ({ points: undefined, clusters: [] }));
