// expo-document-picker 57, over the file system's double.
import fs from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { addressAtProvider, disk } from './fileSystem.js';

/** The user picks the `{ name, content, size }` in `chosen`. A provider may know no size. */
export const systemPicker = { chosen: [], mainThreadCopies: 0 };

function assetOf({ name, content, size = content.length }, copies) {
  const path = join(disk.root, copies ? 'Caches' : 'Provider', name);
  fs.writeFileSync(path, content);
  if (copies && Platform.OS === 'android') systemPicker.mainThreadCopies += 1;
  const uri = copies ? pathToFileURL(path).href : addressAtProvider(path);
  return { name, size, uri };
}

export const getDocumentAsync = jest.fn(async ({ copyToCacheDirectory = true }) => {
  const assets = systemPicker.chosen.splice(0).map((file) => assetOf(file, copyToCacheDirectory));
  return assets.length ? { canceled: false, assets } : { canceled: true, assets: null };
});
