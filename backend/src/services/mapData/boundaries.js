import omit from 'lodash/omit.js';
import { Problem } from '../../../../domain/Problem.js';
import { listBoundaries } from '../../../../domain/regions/boundaryList.js';
import { tidyOutline } from '../../../../domain/regions/outline.js';
import { MB } from '../../../../domain/units.js';
import { findExtract } from '../../models/mapData.js';
import { createBlobCache } from '../blobCache.js';
import { unpackBoundaries } from './boundaryFile.js';

const readBoundaries = createBlobCache((bytes) => listBoundaries(unpackBoundaries(bytes)), 64 * MB);

async function boundariesOf(context, orgId) {
  const extract = await findExtract(context.db, orgId);
  if (!extract?.boundaries) return { extract: extract ? 'outdated' : 'none', all: [] };
  return { extract: 'ready', all: await readBoundaries(context, orgId, extract.boundaries) };
}

/** The municipalities and districts of the extract in service, without their outlines. */
export async function boundaryNames(context, orgId) {
  const { extract, all } = await boundariesOf(context, orgId);
  return { extract, boundaries: all.map((one) => omit(one, 'outline')) };
}

export async function findBoundary(context, orgId, id) {
  const found = (await boundariesOf(context, orgId)).all.find((one) => one.id === id);
  if (!found) throw new Problem('not_found', 'The map data has no such boundary');
  return { ...found, outline: tidyOutline(found.outline) };
}
