import { Directory, File } from 'expo-file-system';
import { breathe } from '../services/pacing.js';
import { moveInto, readBytes } from './files.js';

/** A picked file, which the picker has copied to `uri` in the cache. */
export function pickedDocument({ name, uri }) {
  // A File follows its own move, so each call starts from the cached copy's address.
  const copy = () => new File(uri);
  return {
    name,
    sizeBytes: copy().size,
    read: (range) => readBytes(copy(), range),
    moveTo: (path) => moveInto(copy(), path),
    async discard() {
      if (copy().exists) copy().delete();
    },
  };
}

/** The user's own files, which are only ever read. */
async function filesUnder(folder, before = '') {
  // Listing is synchronous.
  await breathe();
  const found = [];
  for (const entry of folder.list()) {
    // What iCloud has not brought to the phone must be reported, not passed over as a hidden file.
    const absent = /^\.(.+)\.icloud$/.exec(entry.name)?.[1];
    const path = before + (absent ?? entry.name);
    const read = (range) => readBytes(absent ? new File(folder, absent) : entry, range);
    if (entry instanceof Directory) found.push(await filesUnder(entry, `${path}/`));
    else found.push({ path, sizeBytes: entry.size, read });
  }
  return found.flat();
}

export async function openFolder(address) {
  const folder = new Directory(address);
  return { name: folder.name, address, files: await filesUnder(folder) };
}
