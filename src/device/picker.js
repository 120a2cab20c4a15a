import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import * as android from './androidDocuments.js';
import * as ios from './iosDocuments.js';

const { pickedDocument, openFolder } = Platform.select({ android, ios });

// The codes of Android and of iOS.
const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

let open = false;

/** A second tap while a picker is open picks `nothing`. */
async function unlessOpen(nothing, choose) {
  if (open) return nothing;
  open = true;
  try {
    return await choose();
  } finally {
    open = false;
  }
}

export const picker = {
  pick: ({ multiple = false } = {}) =>
    unlessOpen([], async () => {
      // Android's types for CSV and GeoJSON vary, so any file may be picked and is judged later.
      const { assets } = await getDocumentAsync({
        type: '*/*',
        multiple,
        // Android's picker would copy on the main thread, and freeze the app meanwhile.
        copyToCacheDirectory: Platform.OS === 'ios',
      });
      return Promise.all((assets ?? []).map(pickedDocument));
    }),

  pickFolder: () =>
    unlessOpen(null, async () => {
      try {
        return await openFolder((await Directory.pickDirectoryAsync()).uri);
      } catch (error) {
        if (CANCELLED.includes(error.code)) return null;
        throw error;
      }
    }),

  /** Android keeps its leave to read a picked folder. That of iOS ends with the app. */
  async reopenFolder(address) {
    try {
      return await openFolder(address);
    } catch {
      return null;
    }
  },
};
