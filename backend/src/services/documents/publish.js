import maxBy from 'lodash/maxBy.js';
import { packParts } from '../../../../domain/library/parts.js';
import { clearPreviews, listDocumentsOfFile, listPages } from '../../models/documents.js';
import { storeBlob } from '../blobs.js';
import { changeRecords } from '../records.js';
import { PASSES } from './passes.js';
import { releaseBlobs } from './releaseBlobs.js';

/** Sets `fields` on the documents that still have the file that `document` had. */
async function patchDocuments(batch, { orgId, remoteKey }, fields) {
  const documents = await listDocumentsOfFile(batch.db, orgId, remoteKey);
  await batch.save(
    'documents',
    documents.map(({ id }) => ({ id, ...fields })),
  );
}

export const publishFailure = (context, document, reading) =>
  changeRecords(context, { orgId: document.orgId }, (batch) =>
    patchDocuments(batch, document, { reading }),
  );

/** Hands devices what a pass has read, as one blob of page texts and one of previews. */
export async function publishPages(context, document) {
  const { orgId, remoteKey: key } = document;
  const pages = await listPages(context.db, key);
  const store = (field) =>
    pages.some((page) => page[field])
      ? storeBlob(context, orgId, packParts(pages.map((page) => page[field])))
      : document[field];
  const fields = {
    reading: pages.some(({ stage }) => stage === PASSES.ocr.stage) ? PASSES.ocr.reading : 'done',
    pageCount: pages.length,
    longSidePt: maxBy(pages, 'longSidePt')?.longSidePt ?? null,
  };
  try {
    fields.text = await store('text');
    fields.preview = await store('preview');
    await changeRecords(context, { orgId }, async (batch) => {
      const { db } = batch;
      await patchDocuments(batch, document, fields);
      await releaseBlobs(db, document);
      await clearPreviews(db, key);
      if (fields.reading !== 'done')
        await context.jobs.send(PASSES.ocr.job, { orgId, key }, { db });
    });
  } finally {
    await releaseBlobs(context.db, { ...document, ...fields });
  }
}
