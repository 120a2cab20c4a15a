import { setImmediate as breathe } from 'node:timers/promises';
import { DERIVED, isBeingRead } from '../../../../domain/library/newDocument.js';
import { packParts, readerOf } from '../../../../domain/library/parts.js';
import { packAnchors, packTextFile, readTexts } from '../../../../domain/library/textFile.js';
import { clearPictures, listDocumentsOfFile, listPages } from '../../models/documents.js';
import { readBlob, storeBlob } from '../blobs.js';
import { sha256 } from '../digest.js';
import { changeRecords } from '../records.js';
import { PASSES, queuePass } from './passes.js';
import { releaseBlobs } from './releaseBlobs.js';

/** Sets `fields` on the documents that still have the file that `document` had. */
async function patchDocuments(batch, { orgId, remoteKey }, fields) {
  const documents = await listDocumentsOfFile(batch.db, orgId, remoteKey);
  await batch.save(
    'documents',
    documents.map(({ id }) => ({ id, ...fields })),
  );
}

/** A document that fails when it is read again keeps the text that it has. */
export async function publishFailure(context, document, reading) {
  if (!isBeingRead(document)) return;
  await changeRecords(context, { orgId: document.orgId }, (batch) =>
    patchDocuments(batch, document, { reading }),
  );
}

/** A reader of the text file that devices have of `document`, or null. */
export const openPublishedText = async (context, { orgId, text }) =>
  text ? readerOf(await readBlob(context, orgId, text)) : null;

export async function publishedTexts(context, document) {
  const read = await openPublishedText(context, document);
  return read ? readTexts(read) : Array(document.pageCount ?? 0).fill('');
}

function paperOf(pages) {
  const sized = pages.filter(({ widthPt }) => widthPt);
  const most = (side) => Math.max(...sized.map((page) => page[side]));
  if (sized.length === 0) return null;
  return { firstWidthPt: sized[0].widthPt, widthPt: most('widthPt'), heightPt: most('heightPt') };
}

function unreadRanges(pages, total) {
  const ranges = [];
  function add(from, to) {
    if (ranges.at(-1)?.[1] === from - 1) ranges.at(-1)[1] = to;
    else ranges.push([from, to]);
  }
  pages.forEach(({ incomplete }, i) => incomplete && add(i + 1, i + 1));
  if (total > pages.length) add(pages.length + 1, total);
  return ranges;
}

async function textFileOf(context, document, pages, anchors) {
  const former = await publishedTexts(context, document);
  const fullest = pages.map((page, i) =>
    page.incomplete && former[i]?.length > page.text.length ? { text: former[i], boxes: '' } : page,
  );
  if (!fullest.some(({ text }) => text)) return false;
  return Buffer.concat([...(await packTextFile(fullest, breathe)), packAnchors(anchors)]);
}

const isSame = (bytes, blob) => sha256(bytes) === blob?.sha256;

/** Hands devices what a pass has read of a file of `total` pages, and queues OCR if they need it. */
export async function publishPages(context, document, { total, anchors }) {
  const { orgId, remoteKey: key } = document;
  const pages = await listPages(context.db, key);
  const needsOcr = pages.some(({ stage }) => stage === PASSES.ocr.stage);
  // What an earlier version has recognized serves until OCR has run again.
  const keepsText = needsOcr && Boolean(document.text);
  const fields = {
    reading: needsOcr && isBeingRead(document) ? PASSES.ocr.reading : 'done',
    pageCount: pages.length,
    unreadPages: unreadRanges(pages, total),
    paper: paperOf(pages),
  };
  const previews = pages.map(({ preview }) => preview);
  const files = {
    text: !keepsText && (await textFileOf(context, document, pages, anchors)),
    preview: previews.some(Boolean) && packParts(previews),
    reduced: pages[0]?.reduced,
  };
  try {
    for (const kind of DERIVED) {
      if (!files[kind] || isSame(files[kind], document[kind])) continue;
      fields[kind] = await storeBlob(context, orgId, files[kind]);
    }
    await changeRecords(context, { orgId }, async (batch) => {
      const { db } = batch;
      await patchDocuments(batch, document, fields);
      await releaseBlobs(db, document);
      await clearPictures(db, key);
      if (needsOcr) await queuePass({ ...context, db }, PASSES.ocr, document);
    });
  } finally {
    await releaseBlobs(context.db, { ...document, ...fields });
  }
}
