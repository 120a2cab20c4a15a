import { isSameExtent } from '../../../../domain/regions/outline.js';
import { findExtract } from '../../models/mapData.js';
import { findRecord, listRecords } from '../../models/records.js';
import { readBlob } from '../blobs.js';
import { changeRecords } from '../records.js';
import { removeFiles, storeEach } from './builtFiles.js';

export const BUILD_TASKS = new URL('./buildTasks.js', import.meta.url);

const isCutOf = (cut, region, edition) =>
  cut.id === region.id && cut.edition === edition && isSameExtent(cut, region);

/** The regions whose `mapData` record is missing, or is of another area or extract. */
async function uncutRegions(db, orgId, edition) {
  const cuts = await listRecords(db, orgId, 'mapData');
  const regions = await listRecords(db, orgId, 'regions');
  return regions.filter((region) => !cuts.some((cut) => isCutOf(cut, region, edition)));
}

export async function queueMissingCuts({ context, db, actor: { orgId } }) {
  const extract = await findExtract(db, orgId);
  if (!extract || (await uncutRegions(db, orgId, extract.edition)).length === 0) return;
  await context.jobs.send('cut-regions', { orgId }, { db, singletonKey: orgId });
}

/** Puts cuts into service, but not those whose region or extract changed while they were made. */
export async function publishCuts(batch, cuts) {
  const { db } = batch;
  const { orgId } = batch.actor;
  const { edition } = await findExtract(db, orgId);
  const waiting = await uncutRegions(db, orgId, edition);
  for (const cut of cuts) {
    const wanted = waiting.some((region) => isCutOf(cut, region, edition));
    const unused = wanted ? await findRecord(db, orgId, 'mapData', cut.id) : cut;
    if (unused) await removeFiles(db, orgId, unused);
    if (wanted) await batch.save('mapData', [{ detail: null, ...cut, deleted: false }]);
  }
  await queueMissingCuts(batch);
}

async function cutMissing(context, orgId) {
  const extract = await findExtract(context.db, orgId);
  const regions = extract ? await uncutRegions(context.db, orgId, extract.edition) : [];
  if (regions.length === 0) return;
  const roads = await readBlob(context, orgId, extract.roads);
  const features = await readBlob(context, orgId, extract.features);
  const detail = extract.detail && (await readBlob(context, orgId, extract.detail));
  const task = { roads, features, detail, regions };
  const built = await context.workers.run(BUILD_TASKS, 'cutExtract', task);
  const cuts = await storeEach(context, orgId, built);
  await changeRecords(context, { orgId }, (batch) => publishCuts(batch, cuts));
}

export const cutRegions = (context, { orgId }) =>
  context.oneAtATime(`cut ${orgId}`, () => cutMissing(context, orgId));

/** A region's `mapData` record, if any. For a region that was only just added, it waits for it. */
export async function cutOf(context, orgId, id) {
  const find = async () => (await listRecords(context.db, orgId, 'mapData', { id }))[0];
  return (await find()) ?? cutRegions(context, { orgId }).then(find);
}
