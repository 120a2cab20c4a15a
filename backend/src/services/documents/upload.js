import { randomUUID } from 'node:crypto';
import {
  HEAD_BYTES,
  isTable,
  judgeFile,
  judgeSize,
  MIME,
  unsupported,
} from '../../../../domain/library/fileTypes.js';
import { titleOf, UNREAD } from '../../../../domain/library/newDocument.js';
import { Problem } from '../../../../domain/Problem.js';
import { audit } from '../../models/audit.js';
import { findRecord } from '../../models/records.js';
import { storeBlob } from '../blobs.js';
import { changeRecords } from '../records.js';
import { PASSES } from './passes.js';
import { releaseBlobs } from './releaseBlobs.js';

const FORMER_FILES = 10;
const ZIP_DIRECTORY_BYTES = 65_536;

function judgeDocument(name, head) {
  const mime = judgeFile({ name, sizeBytes: head.length, head });
  if (!isTable(mime)) return mime;
  throw new Problem('unsupported_type', 'File type not supported: a list goes to /admin/import');
}

/** Streams a body into a blob, and stops as soon as its start or its size rules it out. */
async function receive(context, orgId, name, body) {
  let mime;
  async function* judged() {
    let head = Buffer.alloc(0);
    let tail = Buffer.alloc(0);
    let sizeBytes = 0;
    for await (const piece of body.iterator({ destroyOnReturn: false })) {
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
  return { mime, file, remoteKey: file.key, sizeBytes: file.sizeBytes };
}

async function saveDocument(batch, upload, received) {
  const { context, db, actor } = batch;
  const { id = randomUUID(), fileId = received.remoteKey, filename, folder, title } = upload;
  if (upload.sizeBytes && upload.sizeBytes !== received.sizeBytes) {
    throw new Problem('upload_incomplete', 'The file does not have the announced size');
  }
  const before = await findRecord(db, actor.orgId, 'documents', id);
  if (before?.file.sha256 === received.file.sha256) return before;
  // A retry that arrives after somebody else's newer file must not bring the old one back.
  if (before?.formerFileIds?.includes(fileId)) return before;
  if (before?.fileId === fileId) throw new Problem('file_id_taken', 'fileId names another file');

  const [document] = await batch.save('documents', [
    {
      ...(before
        ? { formerFileIds: [before.fileId, ...(before.formerFileIds ?? [])].slice(0, FORMER_FILES) }
        : { title: title ?? titleOf(filename), folder }),
      ...received,
      ...UNREAD,
      id,
      fileId,
      uploadedAt: new Date().toISOString(),
    },
  ]);
  if (before) await releaseBlobs(db, before);
  await audit(db, actor, 'documents.uploaded', { name: document.title });
  await context.jobs.send(PASSES.text.job, { orgId: actor.orgId, key: received.remoteKey }, { db });
  return document;
}

/**
 * Makes a document of a request's body. If `upload.id` exists, that document gets the file and
 * keeps its title, folder and links; if it has these very bytes already, nothing changes.
 */
export async function uploadDocument(context, actor, upload, body) {
  const received = await receive(context, actor.orgId, upload.filename, body);
  try {
    return await changeRecords(context, actor, (batch) => saveDocument(batch, upload, received));
  } finally {
    await releaseBlobs(context.db, { orgId: actor.orgId, ...received });
  }
}
