import sum from 'lodash/sum.js';

const FOLDERS = {
  documents: ['library', 'parts/library', 'library-index'],
  roads: ['mapData', 'parts/mapData'],
  records: ['records'],
};

/** Bytes that each kind of file takes on the device, and the bytes that are `free`. */
export async function measureStorage(files) {
  const parts = {};
  for (const [name, folders] of Object.entries(FOLDERS)) {
    parts[name] = sum(await Promise.all(folders.map((folder) => files.usedBytes(folder))));
  }
  parts.other = Math.max(0, (await files.usedBytes('')) - sum(Object.values(parts)));
  return { parts, free: await files.freeBytes() };
}
