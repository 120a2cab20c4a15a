import {
  HEAD_BYTES,
  isLayer,
  isTable,
  judgeFile,
  judgeSize,
  MIME,
  unsupported,
} from '../../../../domain/library/fileTypes.js';
import { versionsOf } from '../../../../domain/library/versions.js';
import { Problem } from '../../../../domain/Problem.js';
import { mergeFile } from '../../../../domain/sync/mergeFile.js';
import { audit } from '../../models/audit.js';
import { removeBlob } from '../../models/blobs.js';
import { storeBlob } from '../blobs.js';
import { changeRecords } from '../records.js';
import { checkFile } from './checkFile.js';
import { PASSES, queuePass } from './passes.js';

const ZIP_DIRECTORY_BYTES = 65_536;

function judgeDocument(name, head) {
  const mime = judgeFile({ name, sizeBytes: head.length, head });
  if (!isTable(mime)) return mime;
  throw new Problem('unsupported_type', 'File type not supported: a list goes to /admin/import');
}

/** Streams a file into a blob, and stops as soon as its start or its size rules it out. */
async function receive(context, orgId, name, pieces) {
  let mime;
  async function* judged() {
    let head = Buffer.alloc(0);
    let tail = Buffer.alloc(0);
    let sizeBytes = 0;
    for await (const piece of pieces) {
      judgeSize((sizeBytes += piece.length));
      if (!mime) head = Buffer.concat([head, piece]);
      if (sizeBytes >= HEAD_BYTES) mime ??= judgeDocument(name, head);
      if (!mime || mime === MIME.zip)
        tail = Buffer.concat([tail, piece]).subarray(-ZIP_DIRECTORY_BYTES);
      yield piece;
    }
    mime ??= judgeDocument(name, head);
    // An archive names its files at its end.
    if (mime === MIME.zip && !/\.(shp|kml)/i.test(tail.toString('latin1'))) throw unsupported();
  }
  const file = await storeBlob(context, orgId, judged());
  return { orgId, mime, file };
}

async function refuseUnlessItOpens(context, { sizeBytes }, received) {
  if (sizeBytes && sizeBytes !== received.file.sizeBytes) {
    throw new Problem('upload_incomplete', 'The file does not have the announced size');
  }
  if (isLayer(received.mime)) {
    const { checkLayerSize } = await import('../../../../domain/library/layer.js');
    checkLayerSize(received.file.sizeBytes);
  }
  const verdict = await checkFile(context, received).catch((error) => {
    if (context.signal.aborted || !error.readerEnded) throw error;
    throw new Problem('file_unchecked', 'The file could not be opened in time');
  });
  if (verdict !== 'damaged') return;
  const orElse = isLayer(received.mime) ? 'has no valid geometry in degrees' : 'cut off';
  throw new Problem('file_damaged', `The file is damaged or ${orElse}`);
}

const holds = (document, file) => versionsOf(document).some(({ key }) => key === file.key);

async function saveDocument(batch, upload, received) {
  const { context, db, actor, commit } = batch;
  await batch.load(upload.id ? [{ collection: 'documents', id: upload.id }] : []);
  await batch.loadAll(['folderMoves']);
  const isNew = !commit.find('documents', upload.id);
  const document = mergeFile(commit, upload, received);
  await batch.store();
  if (isNew) await queuePass({ ...context, db }, PASSES.text, document);
  if (commit.changes.length > 0) {
    await audit(db, actor, 'documents.uploaded', { name: document.title });
  }
  return document;
}

/**
 * Makes a document of the `pieces` of a file, once that is known to open. If `upload.id` exists, the
 * file becomes a version of that document, which keeps its title, folder and links.
 */
export async function uploadDocument(context, actor, upload, pieces) {
  const received = await receive(context, actor.orgId, upload.filename, pieces);
  const discard = () => removeBlob(context.db, actor.orgId, received.file.key);
  try {
    await refuseUnlessItOpens(context, upload, received);
    const document = await changeRecords(context, actor, (batch) =>
      saveDocument(batch, upload, received),
    );
    if (!holds(document, received.file)) await discard();
    return document;
  } catch (error) {
    // After any other failure the commit may have gone through, so the daily sweep decides.
    if (error instanceof Problem) await discard();
    throw error;
  }
}
