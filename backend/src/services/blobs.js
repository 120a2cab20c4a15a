import { createHash } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { CHUNK_BYTES } from '../../../domain/blobs.js';
import { Problem } from '../../../domain/Problem.js';
import { beginBlob, finishBlob, insertChunk, readChunk, removeBlob } from '../models/blobs.js';
import { sha256 } from './digest.js';
import { tooLarge } from './problems.js';

async function* inChunks(source, maxBytes) {
  // A request must outlive its refusal, or the sender would never hear the reason.
  const pieces = source.iterator?.({ destroyOnReturn: false }) ?? source;
  let held = [];
  let heldBytes = 0;
  let totalBytes = 0;
  for await (const piece of source instanceof Uint8Array ? [source] : pieces) {
    totalBytes += piece.length;
    if (totalBytes > maxBytes) throw tooLarge(maxBytes);
    held.push(piece);
    heldBytes += piece.length;
    if (heldBytes < CHUNK_BYTES) continue;

    let rest = Buffer.concat(held);
    for (; rest.length >= CHUNK_BYTES; rest = rest.subarray(CHUNK_BYTES)) {
      yield rest.subarray(0, CHUNK_BYTES);
    }
    held = [rest];
    heldBytes = rest.length;
  }
  if (heldBytes > 0) yield Buffer.concat(held);
}

/**
 * Stores a request, a stream or a buffer. Each chunk is a statement of its own, so a slow sender
 * holds no database connection.
 */
export async function storeBlob({ db }, orgId, source, { maxBytes = Infinity } = {}) {
  if (Number(source.headers?.['content-length']) > maxBytes) throw tooLarge(maxBytes);

  const key = await beginBlob(db, orgId);
  const whole = createHash('sha256');
  const chunks = [];
  let sizeBytes = 0;
  try {
    for await (const bytes of inChunks(source, maxBytes)) {
      await insertChunk(db, key, chunks.length, bytes);
      whole.update(bytes);
      chunks.push(sha256(bytes));
      sizeBytes += bytes.length;
    }
    const blob = { key, sizeBytes, sha256: whole.digest('hex'), chunks };
    await finishBlob(db, blob);
    return blob;
  } catch (error) {
    await removeBlob(db, orgId, key);
    throw error;
  }
}

async function* bytesOf({ db }, orgId, blob, { start = 0, end = Infinity } = {}) {
  const stop = Math.min(end, blob.sizeBytes);
  for (let at = start; at < stop;) {
    const offset = at % CHUNK_BYTES;
    const length = Math.min(CHUNK_BYTES - offset, stop - at);
    const position = Math.floor(at / CHUNK_BYTES);
    const bytes = await readChunk(db, orgId, blob.key, { position, offset, length });
    if (!bytes) throw new Problem('not_found', 'The file has been removed');
    yield bytes;
    at += length;
  }
}

/** The bytes from `start` up to, but without, `end`. */
export const readBlob = (context, orgId, blob, range) =>
  buffer(bytesOf(context, orgId, blob, range));

/** Runs `work` with the path of a temporary copy of the blob. */
export async function withBlobFile(context, orgId, blob, work) {
  const folder = await mkdtemp(join(tmpdir(), 'cordon-'));
  try {
    const path = join(folder, blob.key);
    await writeFile(path, bytesOf(context, orgId, blob));
    return await work(path);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

function requestedRange(req, res, { sizeBytes }) {
  const unchanged = [undefined, res.get('ETag')].includes(req.get('If-Range'));
  const ranges = unchanged ? req.range(sizeBytes, { combine: true }) : undefined;
  if (ranges === -1) {
    res.set('Content-Range', `bytes */${sizeBytes}`);
    throw new Problem('bad_range', 'The range lies outside the file', { status: 416 });
  }
  return ranges?.type === 'bytes' && ranges.length === 1 ? ranges[0] : null;
}

/** Answers with a blob of the caller's organization, or with the one range of it that was asked. */
export async function sendBlob(
  req,
  res,
  blob,
  { mime = 'application/octet-stream', filename } = {},
) {
  res.set({
    ETag: `"${blob.sha256}"`,
    'Accept-Ranges': 'bytes',
    'Cache-Control': 'no-store, no-transform',
  });
  if (req.fresh) return void res.status(304).end();

  const range = requestedRange(req, res, blob);
  const [start, end] = range ? [range.start, range.end + 1] : [0, blob.sizeBytes];
  if (range) res.status(206).set('Content-Range', `bytes ${start}-${end - 1}/${blob.sizeBytes}`);
  if (filename) res.attachment(filename);
  res.type(mime).set('Content-Length', end - start);
  if (req.method === 'HEAD') return void res.end();

  await pipeline(bytesOf(req.app.locals.context, req.user.orgId, blob, { start, end }), res);
}
