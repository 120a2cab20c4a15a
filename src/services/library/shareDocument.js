import { typeOf } from '../../../domain/library/fileTypes.js';
import { SCRATCH } from '../storage/scratch.js';

const FOLDER = `${SCRATCH}/shared`;
const HALF_A_NAME = 30;

/** A name that every file system takes. It keeps the title's end, where plans name their floor. */
function fileNameOf(title, mime) {
  const letters = [...title.replace(/[\s/\\:*?"<>|%#]+/g, ' ').replace(/^[. ]+/, '')];
  const surplus = letters.length - 2 * HALF_A_NAME;
  if (surplus > 0) letters.splice(HALF_A_NAME, surplus, '…');
  return `${letters.join('').trim() || 'Cordon'}.${typeOf(mime)}`;
}

/** Hands a document's own file, named by its title, to the system's sheet for sharing and printing. */
export async function shareDocument({ files, sharing }, title, { path, mime }) {
  const named = `${FOLDER}/${fileNameOf(title, mime)}`;
  await files.remove(FOLDER);
  await files.copy(path, named);
  await sharing.share(named, { mime, title });
}
