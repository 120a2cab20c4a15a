import { readParts, textOfPart } from '../../../domain/library/parts.js';

/** One page's entry in a document's file of texts or of previews. */
export async function readPagePart(files, path, page) {
  const [part] = await readParts((range) => files.read(path, range), page - 1);
  return textOfPart(part);
}
