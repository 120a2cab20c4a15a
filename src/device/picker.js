import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { moveInto, readBytes } from './files.js';

function toPicked({ name, uri }) {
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
        copyToCacheDirectory: true,
      });
      return (assets ?? []).map(toPicked);
    } finally {
      open = false;
    }
  },
};
