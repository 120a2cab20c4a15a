import { openDetail } from '../../../../domain/detail/detailFile.js';
import { FINEST_LEVEL } from '../../../../domain/detail/grid.js';
import { openTile } from '../../../../domain/detail/tile.js';
import { findExtract } from '../../models/mapData.js';
import { readBlob } from '../blobs.js';

/**
 * The extract's map detail in a box, as GeoJSON features with the properties `kind` and `name`.
 * A box of many kilometres needs a coarser `level`. An extract loaded by 1.0 has no detail.
 */
export async function detailIn(context, orgId, bbox, level = FINEST_LEVEL) {
  const blob = (await findExtract(context.db, orgId))?.detail;
  if (!blob) return [];
  const file = await openDetail(({ offset, length }) =>
    readBlob(context, orgId, blob, { start: offset, end: offset + length }),
  );
  const found = [];
  for (const key of file.tilesIn(bbox, level)) openTile(key, await file.read(key))(bbox, found);
  return found.map(({ feature }) => feature);
}
