import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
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
};
