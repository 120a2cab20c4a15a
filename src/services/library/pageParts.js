import { readParts, textOfPart } from '../../../domain/library/parts.js';

/** One page's entry in a document's file of texts or of previews. */
export async function readPagePart(files, path, page) {
  const [part] = await readParts((range) => files.read(path, range), page - 1);
  return textOfPart(part);
}

const HEAD_BYTES = 256 * 1024;

/** Reads ranges of a file for one task. Its many small reads of a plan's text become a single one. */
export function readerOfFile(files, path) {
  let head;
  return async ({ offset, length }) => {
    if (offset + length > HEAD_BYTES) return files.read(path, { offset, length });
    head ??= files.read(path, { offset: 0, length: HEAD_BYTES });
    return (await head).subarray(offset, offset + length);
  };
}
