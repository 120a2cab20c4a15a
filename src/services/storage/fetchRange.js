import noop from 'lodash/noop.js';
import pLimit from 'p-limit';
import { every } from '../lifetime.js';

const KEEP_EVERY_MS = 2000;

/**
 * Fetches the bytes from `start` up to `end`. While that takes long, and if it breaks off, what has
 * come is kept in the file `aside`, where the next call goes on. The caller checks the result.
 */
export async function fetchRange({ files, api }, { route, query, signal, onProgress }, range) {
  const { start, end, aside } = range;
  const bytes = new Uint8Array(end - start);
  const inOrder = pLimit(1);
  let filled = Math.min((await files.size(aside)) ?? 0, bytes.length);
  if (filled > 0) bytes.set(await files.read(aside, { length: filled }));
  let worthKeeping = filled;

  // A failure here costs only the bytes that have to come again.
  const keep = () =>
    inOrder(async () => {
      const kept = (await files.size(aside)) ?? 0;
      if (kept < worthKeeping) await files.append(aside, bytes.slice(kept, worthKeeping));
    }).catch(noop);

  function onPiece(piece, status) {
    bytes.set(piece, filled);
    filled += piece.length;
    // Only our server answers with a range. A portal's page must not be kept as part of the file.
    if (status === 206) worthKeeping = filled;
    else if (worthKeeping > 0) throw new Error('A foreign answer');
    onProgress?.(start + filled);
  }

  const stopKeeping = every(KEEP_EVERY_MS, keep);
  try {
    const headers = { Range: `bytes=${start + filled}-${end - 1}` };
    if (filled < bytes.length) await api.stream(route, onPiece, { query, signal, headers });
  } catch (error) {
    await keep();
    throw error;
  } finally {
    stopKeeping();
  }
  await inOrder(async () => (await files.size(aside)) === null || files.remove(aside));
  return filled < bytes.length ? bytes.slice(0, filled) : bytes;
}
