import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import noop from 'lodash/noop.js';
import once from 'lodash/once.js';
import { Platform } from 'react-native';
import { moveInto, readBytes, writeFailure } from './files.js';

// Android's picker would copy on the main thread, and freeze the app meanwhile.
const PICKER_COPIES = Platform.OS !== 'android';

/** A picked file whose copy is at `uri` in the cache, once `makeCopy` has resolved. */
function cached({ name, uri, size }, makeCopy = noop) {
  // A File follows its own move, so each call starts from the cached copy's address.
  const copy = () => new File(uri);
  const whole = async () => {
    await makeCopy();
    // A cloud provider's size can be that of another version.
    picked.sizeBytes = copy().size;
    return copy();
  };
  const picked = {
    name,
    sizeBytes: copy().exists ? copy().size : size,
    read: async (range) => readBytes(await whole(), range),
    moveTo: async (path) => moveInto(await whole(), path),
    async discard() {
      if (copy().exists) copy().delete();
    },
  };
  return picked;
}

/**
 * A picked file that is still the user's own. It is copied when it is first needed, since a move
 * would delete it and not every provider can read a range.
 */
async function borrowed({ name, uri, size }) {
  const copy = new File(Paths.cache, `picked-${randomUUID()}`);
  const makeCopy = once(async () => {
    try {
      await new File(uri).copy(copy);
    } catch (error) {
      const failure = writeFailure(error, size ?? 0);
      if (copy.exists) copy.delete();
      throw failure;
    }
  });
  if (!size) await makeCopy();
  return cached({ name, size, uri: copy.uri }, makeCopy);
}

// The codes of Android and of iOS.
const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** The user's own files, which are only ever read. */
async function filesUnder(folder, before = '') {
  // Listing is synchronous, and slow through Android's providers.
  await new Promise((resolve) => setTimeout(resolve));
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

const toPickedFolder = async (folder) => ({
  // Android puts the volume before the name of a top folder: "primary:Plans".
  name: folder.name.split(':').pop(),
  address: folder.uri,
  files: await filesUnder(folder),
});

let open = false;

export const picker = {
  async pick({ multiple = false } = {}) {
    if (open) return [];
    open = true;
    try {
      // Android's types for CSV and GeoJSON vary, so any file may be picked and is judged later.
      const { assets } = await getDocumentAsync({
        type: '*/*',
        multiple,
        copyToCacheDirectory: PICKER_COPIES,
      });
      const toPicked = PICKER_COPIES ? cached : borrowed;
      return await Promise.all((assets ?? []).map((asset) => toPicked(asset)));
    } finally {
      open = false;
    }
  },

  async pickFolder() {
    if (open) return null;
    open = true;
    try {
      return await toPickedFolder(await Directory.pickDirectoryAsync());
    } catch (error) {
      if (CANCELLED.includes(error.code)) return null;
      throw error;
    } finally {
      open = false;
    }
  },

  /** Android keeps its leave to read a picked folder. That of iOS ends with the app. */
  async reopenFolder(address) {
    try {
      return await toPickedFolder(new Directory(address));
    } catch {
      return null;
    }
  },
};
