import { randomUUID } from 'node:crypto';
import {
  applyPush,
  copiesNamedBy,
  recordsNamedBy,
  versionsReturnedBy,
} from '../../../../domain/sync/push.js';
import { findLostVersions } from '../../models/commits.js';
import { sha256 } from '../digest.js';
import { changeRecords } from '../records.js';
import { auditChanges } from './auditChanges.js';

const digest = (text) => sha256(text).slice(0, 24);

export const pushEdits = (context, user, push) =>
  changeRecords(context, user, async (batch) => {
    const rows = await batch.load(recordsNamedBy(push));
    await batch.load(copiesNamedBy(rows));
    const lost = await findLostVersions(batch.db, user.orgId, versionsReturnedBy(push));
    const isLost = (version) => lost.some((one) => one.version === version);

    const results = applyPush(batch.ledger, push, { newId: randomUUID, digest, isLost });
    await batch.store();
    await auditChanges(batch);
    return results;
  });
