import { stat } from 'node:fs/promises';
import { Problem } from '../../../../domain/Problem.js';
import { MB } from '../../../../domain/units.js';
import { audit } from '../../models/audit.js';
import { findExtract, findUpload, putExtract, removeUpload } from '../../models/mapData.js';
import { listRecords } from '../../models/records.js';
import { changeRecords } from '../records.js';
import { removeFiles, storeEach } from './builtFiles.js';
import { BUILD_TASKS, publishCuts } from './regionCuts.js';

const REPORT_EVERY_MS = 500;

/** Ten times what a slow server needs. A malformed block can hold the parser in a loop. */
const buildLimitS = (sizeBytes) => 60 + Math.ceil((10 * sizeBytes) / MB);

async function build({ db, workers }, orgId, { path, sizeBytes, onProgress }) {
  const regions = await listRecords(db, orgId, 'regions');
  const progress = new Float32Array(new SharedArrayBuffer(Float32Array.BYTES_PER_ELEMENT));
  const reporter = setInterval(() => onProgress?.(progress[0]), REPORT_EVERY_MS);
  const signal = AbortSignal.timeout(buildLimitS(sizeBytes) * 1000);
  try {
    return await workers.run(BUILD_TASKS, 'buildExtract', { path, regions, progress }, { signal });
  } catch (error) {
    throw signal.aborted ? new Problem('map_file_damaged', 'The file cannot be read.') : error;
  } finally {
    clearInterval(reporter);
  }
}

/** Refuses the extract of another district, which would leave every device without roads. */
async function refuseElsewhere(db, orgId, cuts) {
  const hasRoads = ({ roadKm }) => roadKm > 0;
  if (cuts.some(hasRoads) || !(await listRecords(db, orgId, 'mapData')).some(hasRoads)) return;
  throw new Problem('map_file_elsewhere', 'The file covers none of the regions.');
}

/**
 * Builds roads and addresses from an .osm.pbf file, for the whole of it and for each region, and
 * puts them into service in one step. Resolves to the extract, or to null if the upload
 * `uploadKey` was replaced in the meantime.
 */
export async function loadExtract(context, actor, { path, filename, uploadKey, onProgress }) {
  const { orgId } = actor;
  const { size: sizeBytes } = await stat(path);
  const built = await build(context, orgId, { path, sizeBytes, onProgress });
  await refuseElsewhere(context.db, orgId, built.cuts);
  const stored = await storeEach(context, orgId, [built.whole, ...built.cuts]);
  const [whole, ...cuts] = stored;

  return changeRecords(context, actor, async (batch) => {
    const { db } = batch;
    if (uploadKey && (await findUpload(db, orgId))?.key !== uploadKey) {
      for (const unused of stored) await removeFiles(db, orgId, unused);
      return null;
    }
    const extract = { ...whole, filename, sizeBytes, loadedAt: new Date().toISOString() };
    await removeFiles(db, orgId, (await findExtract(db, orgId)) ?? {});
    await putExtract(db, orgId, extract);
    await removeUpload(db, orgId);
    await publishCuts(batch, cuts);
    await audit(db, actor, 'mapData.loaded', { name: filename });
    return extract;
  });
}
