import { cleanText } from '../../../../domain/library/words.js';
import { storable } from '../../../../domain/schemas/fields.js';
import {
  insertPages,
  listDocumentsOfFile,
  listPagesAt,
  updatePage,
} from '../../models/documents.js';
import { withBlobFile } from '../blobs.js';
import { publishFailure, publishPages } from './publish.js';
import { createReader } from './readerProcess.js';

const MAX_PAGES = 5000;
const MAX_PAGE_CHARACTERS = 200_000;

/** After this long a document goes to the back of its queue, so that it holds up no other. */
const TIME_SLICE_MS = 20_000;

const readers = new WeakMap();

function readerFor(context, { job, pageTimeoutMs }) {
  if (!readers.has(context)) readers.set(context, {});
  return (readers.get(context)[job] ??= createReader(context, pageTimeoutMs));
}

async function readPage(context, ask, { task }, { page, text }) {
  const found = await ask({ task, page }).catch((error) => {
    context.signal.throwIfAborted();
    context.log.info(`Page ${page} of a document was left unread: ${error.message}`);
    return { text: '' };
  });
  return {
    ...found,
    page,
    stage: found.scanned ? 'scanned' : 'done',
    text: cleanText(storable(`${text}\n${found.text}`.slice(0, MAX_PAGE_CHARACTERS))),
  };
}

/** Resolves to whether the pass has seen every page. */
async function takeTurn(context, pass, { orgId, file, mime }) {
  const { db } = context;
  return withBlobFile(context, orgId, file, async (path) => {
    const ask = (request) => readerFor(context, pass)({ ...request, file: path, mime });
    await insertPages(db, file.key, Math.min(MAX_PAGES, await ask({ task: 'countPages' })));
    const end = performance.now() + TIME_SLICE_MS;
    for (const page of await listPagesAt(db, file.key, pass.stage)) {
      if (performance.now() > end) return false;
      await updatePage(db, file.key, await readPage(context, ask, pass, page));
    }
    return true;
  });
}

const findDocument = async ({ db }, { orgId, key }) =>
  (await listDocumentsOfFile(db, orgId, key))[0];

/** Takes one of the `PASSES` a step further through the file `key`. */
export async function readPages(context, pass, file) {
  const document = await findDocument(context, file);
  if (document?.reading !== pass.reading) return;
  try {
    if (await takeTurn(context, pass, document)) await publishPages(context, document);
    else await context.jobs.send(pass.job, file);
  } catch (error) {
    if (!(await findDocument(context, file))) return;
    if (context.signal.aborted || !error.byFile) throw error;
    const reading = error.name === 'PasswordException' ? 'locked' : 'unreadable';
    await publishFailure(context, document, reading);
  }
}

export async function giveUpReading(context, pass, file) {
  const document = await findDocument(context, file);
  if (document?.reading === pass.reading) await publishFailure(context, document, 'unreadable');
}
