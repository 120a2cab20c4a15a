import { isBeingRead } from '../../../../domain/library/newDocument.js';

/**
 * A file is read in two passes, each with a queue of its own: a quick one for text and previews,
 * then OCR for the pages that need it. A pass works on pages at `stage`, while the document's
 * `reading` is as named. A document that is read again stays "done" throughout.
 */
export const PASSES = {
  text: {
    job: 'read-document',
    reading: 'text',
    stage: 'unread',
    task: 'read',
    pageTimeoutMs: 90_000,
  },
  ocr: {
    job: 'recognize-document',
    reading: 'ocr',
    stage: 'scanned',
    task: 'recognize',
    pageTimeoutMs: 600_000,
  },
};

/** New files go before those that are read again. */
export const queuePass = ({ jobs, db }, pass, document) =>
  jobs.send(
    pass.job,
    { orgId: document.orgId, key: document.remoteKey },
    { db, priority: isBeingRead(document) ? 0 : -1 },
  );
