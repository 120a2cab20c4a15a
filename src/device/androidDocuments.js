/**
 * The user's own files on Android, which come from providers: the phone's storage, a USB drive or
 * a cloud. An address need not hold the file's name, and the bytes may come through a pipe, which
 * expo-file-system reads as empty. So each file is copied as a stream, and read from its copy.
 */
import { randomUUID } from 'expo-crypto';
import once from 'lodash/once.js';
import pLimit from 'p-limit';
import { Problem } from '../../domain/Problem.js';
import { SCRATCH } from '../services/storage/scratch.js';
import { androidFileSystem, files, writeFailure } from './files.js';

/** Resolves to the size of the copy. A provider's own can be unknown, or that of another version. */
async function copyTo(path, { uri, size }) {
  try {
    await files.write(path, '');
    await androidFileSystem().cp(uri, await files.uri(path));
    return await files.size(path);
  } catch (error) {
    const failure = writeFailure(error, size ?? 0);
    await files.remove(path);
    throw failure;
  }
}

/** A picked file, which is copied when it is first needed. */
export async function pickedDocument({ name, ...source }) {
  const path = `${SCRATCH}/${randomUUID()}`;
  const copied = once(async () => void (picked.sizeBytes = await copyTo(path, source)));
  const picked = {
    name,
    sizeBytes: source.size,
    read: (range) => copied().then(() => files.read(path, range)),
    moveTo: (target) => copied().then(() => files.move(path, target)),
    discard: () => files.remove(path),
  };
  if (!source.size) await copied();
  return picked;
}

// A folder's files are read one after the other, so each copy takes the place of the last.
const IN_HAND = `${SCRATCH}/from-folder`;
const oneAtATime = pLimit(1);
let inHand = null;

const withCopyOf = (source, work) =>
  oneAtATime(async () => {
    if (inHand?.source !== source) {
      inHand = null;
      inHand = { source, size: await copyTo(IN_HAND, source) };
    }
    return work(inHand.size);
  });

async function fileOfFolder(path, source) {
  const sizeBytes = source.size || (await withCopyOf(source, (size) => size).catch(() => 0));
  const read = (range) =>
    withCopyOf(source, (size) => {
      if (size !== sizeBytes) throw new Problem('file_unreadable', `${path} has changed`);
      return files.read(IN_HAND, range);
    });
  return { path, sizeBytes, read };
}

// Some cloud drives allow a slash in a name.
const nameOf = ({ filename }) => filename.replaceAll('/', '-');

async function filesUnder(address, before = '') {
  const found = [];
  for (const entry of await androidFileSystem().statDir(address)) {
    const { type, path: uri, size } = entry;
    const path = before + nameOf(entry);
    if (type === 'directory') found.push(await filesUnder(uri, `${path}/`));
    else found.push(await fileOfFolder(path, { uri, size }));
  }
  return found.flat();
}

export const openFolder = async (address) => ({
  name: nameOf(await androidFileSystem().stat(address)),
  address,
  files: await filesUnder(address),
});
