import { createHash } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { CHUNK_BYTES } from '../../../domain/blobs.js';
import { Problem } from '../../../domain/Problem.js';
import { beginBlob, finishBlob, insertChunk, readChunk, removeBlob } from '../models/blobs.js';
import { tooLarge } from './problems.js';

// The size of a row. pg copies each value several times, so small rows keep memory flat.
const ROW_BYTES = 256 * 1024;

/** Cuts `source` into rows. The yielded buffer is reused, so use it before asking for the next. */
async function* inRows(source, maxBytes) {
  const row = Buffer.allocUnsafe(ROW_BYTES);
  let filled = 0;
  let totalBytes = 0;
  for await (const piece of source instanceof Uint8Array ? [source] : source) {
    totalBytes += piece.length;
    if (totalBytes > maxBytes) throw tooLarge(maxBytes);
    for (let at = 0; at < piece.length;) {
      const part = piece.subarray(at, at + ROW_BYTES - filled);
      row.set(part, filled);
      at += part.length;
      filled = (filled + part.length) % ROW_BYTES;
      if (filled === 0) yield row;
    }
  }
  if (filled > 0) yield row.subarray(0, filled);
}

/**
 * Stores a stream or a buffer. Each row is a statement of its own, so a slow sender
 * holds no database connection.
 */
export async function storeBlob({ db }, orgId, source, { maxBytes = Infinity } = {}) {
  const key = await beginBlob(db, orgId);
  const whole = createHash('sha256');
  const chunks = [];
  let chunk = createHash('sha256');
  let sizeBytes = 0;
  try {
    for await (const bytes of inRows(source, maxBytes)) {
      await insertChunk(db, key, sizeBytes / ROW_BYTES, bytes);
      whole.update(bytes);
      chunk.update(bytes);
      sizeBytes += bytes.length;
      if (sizeBytes % CHUNK_BYTES > 0) continue;
      chunks.push(chunk.digest('hex'));
      chunk = createHash('sha256');
    }
    if (sizeBytes % CHUNK_BYTES > 0) chunks.push(chunk.digest('hex'));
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
    const offset = at % ROW_BYTES;
    const length = Math.min(ROW_BYTES - offset, stop - at);
    const position = Math.floor(at / ROW_BYTES);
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
