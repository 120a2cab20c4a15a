import { packParts } from '../../../../domain/library/parts.js';
import { DERIVED } from '../../../../domain/library/newDocument.js';
import { clearPictures, listDocumentsOfFile, listPages } from '../../models/documents.js';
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

function paperOf(pages) {
  const sized = pages.filter(({ widthPt }) => widthPt);
  const most = (side) => Math.max(...sized.map((page) => page[side]));
  if (sized.length === 0) return null;
  return { firstWidthPt: sized[0].widthPt, widthPt: most('widthPt'), heightPt: most('heightPt') };
}

/** Hands devices what a pass has read, and queues OCR if pages need it. */
export async function publishPages(context, document) {
  const { orgId, remoteKey: key } = document;
  const pages = await listPages(context.db, key);
  const fields = {
    reading: pages.some(({ stage }) => stage === PASSES.ocr.stage) ? PASSES.ocr.reading : 'done',
    pageCount: pages.length,
    paper: paperOf(pages),
  };
  try {
    for (const kind of DERIVED) {
      const parts = pages.map((page) => page[kind]);
      if (!parts.some(Boolean)) continue;
      fields[kind] = await storeBlob(
        context,
        orgId,
        kind === 'reduced' ? parts[0] : packParts(parts),
      );
    }
    await changeRecords(context, { orgId }, async (batch) => {
      const { db } = batch;
      await patchDocuments(batch, document, fields);
      await releaseBlobs(db, document);
      await clearPictures(db, key);
      if (fields.reading !== 'done')
        await context.jobs.send(PASSES.ocr.job, { orgId, key }, { db });
    });
  } finally {
    await releaseBlobs(context.db, { ...document, ...fields });
  }
}
