import { Problem } from '../../../domain/Problem.js';
import { id as uploadId } from '../../../domain/schemas/fields.js';
import { appendPart, findUpload, readParts } from '../models/uploads.js';

const READ_BYTES = 256 * 1024;

const notFound = () => new Problem('upload_not_found', 'No such upload');
const elsewhere = () =>
  new Problem('wrong_offset', 'The upload is at another offset', { status: 409 });

export async function requireUpload({ db }, orgId, given) {
  const { data: id } = uploadId.safeParse(given);
  const upload = id && (await findUpload(db, orgId, id));
  if (!upload) throw notFound();
  return upload;
}

/** Stores each piece as it arrives, so that a break loses none. Resolves to the new offset. */
export async function continueUpload({ db }, upload, start, pieces) {
  let { offset } = upload;
  if (start !== offset) throw elsewhere();
  for await (const piece of pieces) {
    if (offset + piece.length > upload.sizeBytes) {
      throw new Problem('too_large', 'More bytes than Upload-Length announced');
    }
    if (!(await appendPart(db, { ...upload, offset }, piece))) throw elsewhere();
    offset += piece.length;
  }
  return offset;
}

async function* bytesOfUpload(context, orgId, id) {
  const { offset, sizeBytes } = await requireUpload(context, orgId, id);
  if (offset < sizeBytes) throw new Problem('upload_incomplete', 'The upload is not finished');
  for (let at = 0; at < sizeBytes;) {
    const bytes = await readParts(context.db, id, at, READ_BYTES);
    if (!bytes) throw notFound();
    yield bytes;
    at += bytes.length;
  }
}

/** Destroying a refused request would close its socket before the error reply is sent. */
export const piecesOfBody = (req) => req.iterator({ destroyOnReturn: false });

/** The size of the file that a request brings, before any of it is read. NaN if it is not told. */
export async function sizeOfFile(req) {
  if (!req.query.upload) return Number(req.get('Content-Length'));
  return (await requireUpload(req.app.locals.context, req.user.orgId, req.query.upload)).sizeBytes;
}

/** The file that a request brings, in pieces: the finished upload that it names, or its body. */
export const piecesOfFile = (req) =>
  req.query.upload
    ? bytesOfUpload(req.app.locals.context, req.user.orgId, req.query.upload)
    : piecesOfBody(req);
