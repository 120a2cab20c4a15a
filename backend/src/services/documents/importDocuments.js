import keyBy from 'lodash/keyBy.js';
import { MIME } from '../../../../domain/library/fileTypes.js';
import { importedFrom, importTree } from '../../../../domain/library/importTree.js';
import {
  matchPlans,
  unlinkedPlans,
  withLinks,
} from '../../../../domain/library/linking/matchPlans.js';
import { nameOf } from '../../../../domain/library/paths.js';
import { mapObject } from '../../../../domain/schemas/places.js';
import { valuesBefore } from '../../../../domain/sync/lineage.js';
import { listPages } from '../../models/documents.js';
import { listRecords, loadRows } from '../../models/records.js';
import { withBlobFile } from '../blobs.js';
import { sha256 } from '../digest.js';
import { changeRecords } from '../records.js';
import { createReader } from './readerProcess.js';
import { uploadDocument } from './upload.js';

const PAGE_TIMEOUT_MS = 90_000;

/** `importTree`, straight into the database. */
export async function importDocuments(context, actor, { files, root, onProgress }) {
  const all = (collection) => listRecords(context.db, actor.orgId, collection);
  const upload = (file, fields) =>
    uploadDocument(context, actor, { ...fields, filename: nameOf(file.path) }, file.pieces());
  const library = {
    documents: await all('documents'),
    folderMoves: await all('folderMoves'),
    digest: sha256,
    add: upload,
    replace: ({ id, folder }, file) => upload(file, { id, folder }),
    edit: ({ id }, fields) =>
      changeRecords(context, actor, (batch) => batch.save('documents', [{ id, ...fields }])),
  };
  return importTree(files, root, library, { onProgress });
}

/** No server may have read a new PDF yet, so its printed text is read here. A scan has to wait. */
function firstPageReader(context) {
  const ask = createReader(context, PAGE_TIMEOUT_MS);
  return async function firstPageOf({ orgId, file, mime }) {
    const [page] = await listPages(context.db, file.key);
    if (page?.text || mime !== MIME.pdf) return page?.text;
    try {
      const read = (path) => ask({ task: 'read', page: 1, file: path, mime });
      return (await withBlobFile(context, orgId, file, read)).text;
    } catch (error) {
      if (!error.byFile && !error.readerEnded) throw error;
      return null;
    }
  };
}

/**
 * Whether somebody has taken the plan off the object of this row. A long list of former plans is
 * not kept, so there any person's change since the plan came counts.
 */
function wasUnlinked({ id, earlier, version }, { lineage }) {
  const cameAt = earlier?.[0] ?? version;
  return (lineage.writes?.documentIds ?? []).some(
    (write) =>
      valuesBefore(write).documentIds?.includes(id) ?? (write.sender && write.version > cameAt),
  );
}

/** Links the sure matches among the unlinked plans of the tree at `root`, and gives the `rest`. */
export async function linkSurePlans(context, actor, root) {
  const objects = await listRecords(context.db, actor.orgId, 'objects');
  const documents = importedFrom(await listRecords(context.db, actor.orgId, 'documents'), root);
  const matches = await matchPlans(unlinkedPlans(documents, objects), objects, {
    firstPageOf: firstPageReader(context),
  });
  const sure = matches.filter((match) => match.sure);
  const named = sure.map(({ objectIds: [id] }) => ({ collection: 'objects', id }));
  const rows = keyBy(await loadRows(context.db, actor.orgId, named), 'record.id');
  const links = sure
    .filter(({ document, objectIds }) => !wasUnlinked(document, rows[objectIds[0]]))
    .map(({ document, objectIds }) => ({ documentId: document.id, objectId: objectIds[0] }));
  const saved = await changeRecords(context, actor, async (batch) => {
    const current = await listRecords(batch.db, actor.orgId, 'objects');
    const fits = ({ documentIds }) => mapObject.shape.documentIds.safeParse(documentIds).success;
    return batch.save('objects', withLinks(current, links).filter(fits));
  });

  const linked = new Set(saved.flatMap(({ documentIds }) => documentIds));
  const byId = new Map(objects.map((object) => [object.id, object]));
  const rest = matches
    .filter(({ document }) => !linked.has(document.id))
    .map(({ document, objectIds }) => ({ document, objects: objectIds.map((id) => byId.get(id)) }));
  return { linked: matches.length - rest.length, rest };
}
