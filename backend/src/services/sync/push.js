import { applyPush, collectionsNeededBy, recordsNamedBy } from '../../../../domain/sync/push.js';
import { changeRecords } from '../records.js';
import { auditChanges } from './auditChanges.js';

export const pushEdits = (context, user, push) =>
  changeRecords(context, user, async (batch) => {
    await batch.load(recordsNamedBy(push));
    await batch.loadAll(collectionsNeededBy(push));
    const results = applyPush(batch.commit, push);
    await batch.store();
    await auditChanges(batch);
    return results;
  });
