import memoize from 'lodash/memoize.js';
import range from 'lodash/range.js';
import { cutDetail } from '../../../../domain/detail/detailFile.js';
import { isSameExtent } from '../../../../domain/regions/outline.js';
import { findExtract } from '../../models/mapData.js';
import { findRecord, listRecords } from '../../models/records.js';
import { readBlob } from '../blobs.js';
import { changeRecords } from '../records.js';
import { removeFiles, storeEach } from './builtFiles.js';
import { boxesAround, ROAD_MARGIN_M } from './regionReach.js';

export const BUILD_TASKS = new URL('./buildTasks.js', import.meta.url);

const PAGE_BYTES = 256 * 1024;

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

/** Reads a blob by pages, so that a row of small tiles costs one query. */
function pagedReader(context, orgId, blob) {
  const pageAt = memoize((start) =>
    readBlob(context, orgId, blob, { start, end: start + PAGE_BYTES }),
  );
  return async ({ offset, length }) => {
    const pieces = [];
    for (const start of range(offset - (offset % PAGE_BYTES), offset + length, PAGE_BYTES))
      pieces.push(
        (await pageAt(start)).subarray(Math.max(0, offset - start), offset + length - start),
      );
    return Buffer.concat(pieces);
  };
}

async function cutMissing(context, orgId) {
  const extract = await findExtract(context.db, orgId);
  const regions = extract ? await uncutRegions(context.db, orgId, extract.edition) : [];
  if (regions.length === 0) return;
  const whole = (name) => extract[name] && readBlob(context, orgId, extract[name]);
  const [roads, features, boundaries, detail] = await Promise.all([
    ...['roads', 'features', 'boundaries'].map(whole),
    extract.detail &&
      cutDetail(
        pagedReader(context, orgId, extract.detail),
        ...boxesAround(regions, ROAD_MARGIN_M),
      ),
  ]);
  const task = { roads, features, boundaries, detail, regions };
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
