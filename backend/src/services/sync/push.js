import { applyPush, copiesNamedBy, recordsNamedBy } from '../../../../domain/sync/push.js';
import { sha256 } from '../digest.js';
import { changeRecords } from '../records.js';
import { auditChanges } from './auditChanges.js';

const digest = (text) => sha256(text).slice(0, 24);

export const pushEdits = (context, user, push) =>
  changeRecords(context, user, async (batch) => {
    const rows = await batch.load(recordsNamedBy(push));
    await batch.load(copiesNamedBy(rows));
    const results = applyPush(batch.commit, push, digest);
    await batch.store();
    await auditChanges(batch);
    return results;
  });
