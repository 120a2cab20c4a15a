import { applyPush, collectionsNeededBy, recordsNamedBy } from '../../../../domain/sync/push.js';
import { lockUnlessBusy } from '../../models/commits.js';
import { changeRecords } from '../records.js';
import { auditChanges } from './auditChanges.js';
import { keepNumbers } from './keepNumbers.js';

/** The edits of records that an import holds are left for their sender to push again. */
function applyUnlessBusy(commit, { edits, ...push }, busy) {
  const keys = new Set(busy.map(({ collection, id }) => `${collection}/${id}`));
  const isFree = ({ collection, sent }) =>
    typeof sent?.id !== 'string' || !keys.has(`${collection}/${sent.id}`);
  const results = applyPush(commit, { ...push, edits: edits.filter(isFree) });
  const deferred = ({ collection, sent }) => ({ collection, id: sent.id, status: 'deferred' });
  return edits.map((edit) => (isFree(edit) ? results.shift() : deferred(edit)));
}

export const pushEdits = (context, user, push) =>
  changeRecords(context, user, async (batch) => {
    const named = recordsNamedBy(push);
    const defers = push.mayDefer && batch.isHeldBack;
    const busy = defers ? await lockUnlessBusy(batch.db, user.orgId, named) : [];
    await batch.load(named);
    await batch.loadAll(collectionsNeededBy(push));
    await keepNumbers(batch, push);
    const results = applyUnlessBusy(batch.commit, push, busy);
    await batch.store();
    await auditChanges(batch);
    return results;
  });
