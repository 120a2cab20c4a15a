/**
 * A tree is `{ name, files }`, and each file `{ path, sizeBytes, pieces() }`. Its bytes only ever
 * come in pieces, so that no file is in memory whole.
 */
import { CHUNK_BYTES } from '../blobs.js';
import { Problem } from '../Problem.js';
import { stemOf } from './fileTypes.js';

const PIECE_BYTES = 256 * 1024;
const SYSTEM_NAME =
  /^(\.|~\$)|^(__MACOSX|\$RECYCLE\.BIN|System Volume Information|@eaDir|(eh)?thumbs\.db|desktop\.ini|Icon)$/i;

const unreadable = () => new Problem('file_unreadable', 'The file could not be read');

/** A tree's file from one that is read by ranges. */
export const fileByRanges = ({ path, sizeBytes, read }) => ({
  path,
  sizeBytes,
  async *pieces() {
    for (let offset = 0; offset < sizeBytes;) {
      const length = Math.min(PIECE_BYTES, sizeBytes - offset);
      const piece = await read({ offset, length }).catch((error) => {
        if (error.code === 'storage_full') throw error;
      });
      if (!piece?.length) throw unreadable();
      offset += piece.length;
      yield piece;
    }
  },
});

/** A file's bytes in chunks of one size. Each is valid until the next is asked for. */
export async function* chunksOf(file, chunkBytes = CHUNK_BYTES) {
  const chunk = new Uint8Array(Math.min(chunkBytes, file.sizeBytes));
  let filled = 0;
  for await (let piece of file.pieces()) {
    while (piece.length > 0) {
      const part = piece.subarray(0, chunk.length - filled);
      chunk.set(part, filled);
      piece = piece.subarray(part.length);
      filled = (filled + part.length) % chunk.length;
      if (filled === 0) yield chunk;
    }
  }
  if (filled > 0) yield chunk.subarray(0, filled);
}

/** Without what systems leave in folders, and with umlauts in one form, whoever wrote them. */
export const usersFiles = (files) =>
  files.flatMap((file) => {
    const names = file.path.normalize().split('/');
    const path = names.map((name) => name.trim()).filter((name) => !/^\.{0,2}$/.test(name));
    return path.some((name) => SYSTEM_NAME.test(name)) ? [] : { ...file, path: path.join('/') };
  });

/** The tree in a ZIP: the one folder that it holds, or else a folder named as the archive is. */
export async function treeOfArchive(archive) {
  const { openArchive } = await import('../archive.js');
  const files = usersFiles(await openArchive(archive, { limitMb: Infinity }));
  const top = files[0]?.path.split('/')[0];
  if (!top || !files.every(({ path }) => path.startsWith(`${top}/`)))
    return { name: stemOf(archive.name).replace(/ \(\d+\)$/, ''), files };
  const inside = (file) => ({ ...file, path: file.path.slice(top.length + 1) });
  return { name: top, files: files.map(inside) };
}

/** Tells a ZIP of plans from a zipped map layer, which may bring icons and a leaflet. */
export async function isArchiveOfPlans(picked) {
  if (!/\.zip$/i.test(picked.name.trim()) || picked.sizeBytes === 0) return false;
  const { files } = await treeOfArchive(picked);
  const count = (ending) => files.filter(({ path }) => ending.test(path)).length;
  const layers = count(/\.(shp|kml)$/i);
  return count(layers > 0 ? /\.pdf$/i : /\.(pdf|png|jpe?g)$/i) > layers;
}
