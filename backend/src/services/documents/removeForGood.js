import { awaiting, versionsOf } from '../../../../domain/library/versions.js';
import { Problem } from '../../../../domain/Problem.js';
import { audit } from '../../models/audit.js';
import { removeBlob } from '../../models/blobs.js';
import { listCopiesOf } from '../../models/documents.js';
import { findRecord } from '../../models/records.js';
import { changeRecords } from '../records.js';

const emptied = (record) => ({
  ...awaiting(record),
  id: record.id,
  versions: [],
  deleted: true,
  removed: true,
});

/** Removes a deleted document's files and text. Its record stays, so that devices hear of it. */
export const removeForGood = (context, actor, id) =>
  changeRecords(context, actor, async ({ db, save }) => {
    const document = await findRecord(db, actor.orgId, 'documents', id);
    if (!document || document.conflictOf) throw new Problem('not_found', 'No such document');
    if (document.removed) return document;
    if (!document.deleted) {
      throw new Problem('document_in_use', 'Delete the document first', { status: 409 });
    }
    const copies = await listCopiesOf(db, document);
    const [removed] = await save('documents', [document, ...copies].map(emptied));
    for (const { key } of versionsOf(document)) await removeBlob(db, actor.orgId, key);
    await audit(db, actor, 'documents.removed', { name: document.title });
    return removed;
  });
