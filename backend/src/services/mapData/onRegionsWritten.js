import { findRecord } from '../../models/records.js';
import { removeFiles } from './builtFiles.js';
import { queueMissingCuts } from './regionCuts.js';

/** Has new and moved regions cut, and drops the roads and addresses of deleted ones. */
export async function onRegionsWritten(batch, changes) {
  const { orgId } = batch.actor;
  for (const { after } of changes) {
    const cut = after.deleted && (await findRecord(batch.db, orgId, 'mapData', after.id));
    if (!cut) continue;
    await removeFiles(batch.db, orgId, cut);
    await batch.save('mapData', [{ id: cut.id, deleted: true }]);
  }
  await queueMissingCuts(batch);
}
