import { applyPush, collectionsNeededBy, recordsNamedBy } from '../../../../domain/sync/push.js';
import { lockUnlessBusy } from '../../models/commits.js';
import { changeRecords } from '../records.js';
import { auditChanges } from './auditChanges.js';
import { keepNumbers } from './keepNumbers.js';

export const pushEdits = (context, user, push) =>
  changeRecords(context, user, async (batch) => {
    const named = recordsNamedBy(push);
    const defers = push.mayDefer && batch.isHeldBack;
    const busy = defers ? await lockUnlessBusy(batch.db, user.orgId, named) : [];
    await batch.load(named);
    await batch.loadAll(collectionsNeededBy(push));
    await keepNumbers(batch, push);
    const results = applyPush(batch.commit, push, busy);
    await batch.store();
    await auditChanges(batch);
    return results;
  });
