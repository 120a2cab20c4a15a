import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import blobUtil from 'react-native-blob-util';
import { Problem } from '../../domain/Problem.js';
import { MB } from '../../domain/units.js';

// The free space that Android reports includes a part that only the system may use.
const RESERVED_BYTES = 200 * MB;

// A folder of our own, since on Android other libraries keep their data beside it.
const ROOT = 'data';

const fileAt = (path) => new File(Paths.document, ROOT, path);
const folderAt = (path) => new Directory(Paths.document, ROOT, path);
const freeBytes = () => Math.max(0, Paths.availableDiskSpace - RESERVED_BYTES);

function existing(path) {
  const file = fileAt(path);
  if (!file.exists) throw new Problem('file_missing', `${path} is missing`);
  return file;
}

/** The library is linked on Android alone. */
export const androidFileSystem = () => require('react-native-file-access').FileSystem;

// blob-util takes a plain path, and on Android would leave each file open.
const hashOf = (uri) =>
  Platform.OS === 'android'
    ? androidFileSystem().hash(uri, 'SHA-256')
    : blobUtil.fs.hash(decodeURIComponent(uri.replace('file://', '')), 'sha256');

let outOfBackups = false;

/** A wipe cannot reach an iOS backup. Android's backup is switched off in the app's configuration. */
export async function keepOutOfBackups() {
  if (outOfBackups || Platform.OS !== 'ios' || !folderAt('').exists) return;
  // The library puts the scheme back, and needs the rest encoded as it is.
  const marking = blobUtil.ios.excludeFromBackupKey(folderAt('').uri.replace('file://', ''));
  // A failure must not cost a crew its plans, so the next write tries again.
  outOfBackups = await marking.then(
    () => true,
    () => false,
  );
}

/** A failed write has no code for a full disk, and iOS translates its text. */
export const writeFailure = (error, length) =>
  freeBytes() <= length ? new Problem('storage_full', error.message) : error;

async function store(path, length, work) {
  const file = fileAt(path);
  try {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await keepOutOfBackups();
    await work(file);
  } catch (error) {
    throw writeFailure(error, length);
  }
}

async function withHandle(file, mode, work) {
  const handle = file.open(mode);
  try {
    return await work(handle);
  } finally {
    handle.close();
  }
}

// On a full disk, `file.write` stores part of its bytes silently on Android and crashes iOS when
// it appends. A handle throws.
const putBytes = (path, bytes, mode) =>
  store(path, bytes.length, (file) => {
    if (!file.exists) file.create();
    return withHandle(file, mode, (handle) => handle.writeBytes(bytes));
  });

export async function readBytes(file, range) {
  if (!range) return file.bytes();
  return withHandle(file, FileMode.ReadOnly, (handle) => {
    handle.offset = range.offset ?? 0;
    return handle.readBytes(range.length ?? file.size);
  });
}

async function storeNew(path, length, work) {
  if (fileAt(path).exists) throw new Problem('file_exists', `${path} exists`);
  await store(path, length, work);
}

export const moveInto = (file, path) => storeNew(path, 0, (target) => file.move(target));

export const files = {
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  async list(dir) {
    const folder = folderAt(dir);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },
  read: async (path, range) => readBytes(existing(path), range),
  readText: async (path) => existing(path).text(),
  write: (path, content) =>
    putBytes(
      path,
      typeof content === 'string' ? new TextEncoder().encode(content) : content,
      FileMode.Truncate,
    ),
  append: (path, bytes) => putBytes(path, bytes, FileMode.Append),
  move: async (from, to) => moveInto(existing(from), to),
  async copy(from, to) {
    const file = existing(from);
    await storeNew(to, file.size, (target) => file.copy(target));
  },
  async remove(path) {
    const folder = folderAt(path);
    if (!path) outOfBackups = false;
    if (folder.exists) folder.delete();
    else if (path && fileAt(path).exists) fileAt(path).delete();
  },
  async usedBytes(dir) {
    const folder = folderAt(dir);
    return folder.exists ? folder.size : 0;
  },
  freeBytes: async () => freeBytes(),
  uri: async (path) => existing(path).uri,
  /** The file's SHA-256, worked out off the JavaScript thread. */
  hash: async (path) => hashOf(existing(path).uri),
};
