import { MIME } from '../../../../domain/library/fileTypes.js';
import {
  closePages,
  insertPages,
  listDocumentsOfFile,
  listPagesAt,
  stageOf,
  updatePage,
} from '../../models/documents.js';
import { withBlobFile } from '../blobs.js';
import { queuePass } from './passes.js';
import { publishFailure, publishPages } from './publish.js';
import { createReader } from './readerProcess.js';

const MAX_PAGES = 5000;

/** After this long a document goes to the back of its queue, so that it holds up no other. */
const TIME_SLICE_MS = 20_000;

const readers = new WeakMap();

function readerFor(context, { job, pageTimeoutMs }) {
  if (!readers.has(context)) readers.set(context, {});
  return (readers.get(context)[job] ??= createReader(context, pageTimeoutMs));
}

const addRecognized = (printed, found) => ({
  text: `${printed.text} ${found.text}`.trim(),
  boxes: Buffer.concat([printed.boxes, found.boxes]),
  incomplete: printed.incomplete || found.incomplete,
});

async function readPage(context, ask, { task }, before) {
  const { page } = before;
  try {
    const found = await ask({ task, page });
    const read = task === 'recognize' ? addRecognized(before, found) : found;
    return { ...read, page, stage: found.scanned ? 'scanned' : 'done' };
  } catch (error) {
    context.signal.throwIfAborted();
    context.log.info(`Page ${page} of a document was left unread: ${error.message}`);
    return { ...before, stage: 'done', incomplete: true };
  }
}

/** A PDF without anchors is still searched. Its hits are shown on the page's preview alone. */
async function readAnchors(context, ask) {
  try {
    return await ask({ task: 'anchors' });
  } catch (error) {
    context.signal.throwIfAborted();
    context.log.info(`A document's hits cannot be ringed: ${error.message}`);
    return null;
  }
}

/** Resolves to the file's `total` of pages and its `anchors` once the pass is through, else to null. */
async function takeTurn(context, pass, { orgId, file, mime }) {
  const { db } = context;
  return withBlobFile(context, orgId, file, async (path) => {
    const ask = (request) => readerFor(context, pass)({ ...request, file: path, mime });
    const total = await ask({ task: 'countPages' });
    await insertPages(db, file.key, Math.min(MAX_PAGES, total));
    const end = performance.now() + TIME_SLICE_MS;
    for (const page of await listPagesAt(db, file.key, pass.stage)) {
      if (performance.now() > end) return null;
      await updatePage(db, file.key, await readPage(context, ask, pass, page));
    }
    return { total, anchors: mime === MIME.pdf ? await readAnchors(context, ask) : null };
  });
}

/** The document whose file `key` waits for `pass`, if any. */
async function findWaiting({ db }, pass, { orgId, key }) {
  const [document] = await listDocumentsOfFile(db, orgId, key);
  // With no page left, the server may have stopped before it could publish them.
  const stage = await stageOf(db, key);
  return stage !== 'unread' || pass.stage === stage ? document : null;
}

async function giveUp(context, document, reading) {
  await publishFailure(context, document, reading);
  await closePages(context.db, document.remoteKey);
}

/** Takes one of the `PASSES` a step further through the file `key`. */
export async function readPages(context, pass, file) {
  const document = await findWaiting(context, pass, file);
  if (!document) return;
  try {
    const read = await takeTurn(context, pass, document);
    if (read === null) await queuePass(context, pass, document);
    else await publishPages(context, document, read);
  } catch (error) {
    if (!(await findWaiting(context, pass, file))) return;
    if (context.signal.aborted || !error.byFile) throw error;
    await giveUp(context, document, error.locked ? 'locked' : 'unreadable');
  }
}

export async function giveUpReading(context, pass, file) {
  const document = await findWaiting(context, pass, file);
  if (document) await giveUp(context, document, 'unreadable');
}
