// The native half of expo-file-system 57, on a real folder. The library's own JavaScript runs on it.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';

const PROVIDER = 'content://documents/document/';

/** Android's address of a user's own file. As in a cloud drive, it does not tell the name. */
export const addressAtProvider = (path) => PROVIDER + Buffer.from(path).toString('hex');

export const pathOf = (uri) =>
  uri.startsWith(PROVIDER)
    ? Buffer.from(uri.slice(PROVIDER.length), 'hex').toString()
    : fileURLToPath(uri).replace(/\/$/, '');

export const disk = {
  install() {
    Object.assign(disk, { freeBytes: 1e10, openHandles: 0, chosenFolder: null });
    disk.root = fs.mkdtempSync(join(tmpdir(), 'cordon-phone-'));
    for (const folder of ['Documents', 'Caches', 'Provider']) fs.mkdirSync(join(disk.root, folder));
  },
  uninstall: () => fs.rmSync(disk.root, { recursive: true }),
  /** iOS gives the app's folders another path with each update. */
  update: () => fs.renameSync(disk.root, (disk.root += '-updated')),
};

export function put(path, content, flag) {
  const bytes = Buffer.from(content);
  fs.writeFileSync(path, bytes.subarray(0, disk.freeBytes), { flag });
  return bytes.length <= disk.freeBytes;
}

export const noSpace = () => new Error('Die Datei konnte nicht gesichert werden.');

class Entry {
  constructor(uri) {
    this.uri = uri;
  }
  get path() {
    return pathOf(this.uri);
  }
  get isProvided() {
    return this.uri.startsWith(PROVIDER);
  }
  /** A provider may send a file through a pipe, whose channel has the size 0. */
  get channel() {
    return fs.readFileSync(this.path).subarray(0, this.isProvided ? 0 : undefined);
  }
  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }
  validatePath() {}
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemFile extends Entry {
  validatePath() {
    if (Platform.OS === 'ios' && this.uri.endsWith('/')) throw new Error('wrong type');
  }
  get exists() {
    return this.stats?.isFile() ?? false;
  }
  get size() {
    return this.stats?.size ?? null;
  }
  create() {
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }
  write(content, { append } = {}) {
    if (put(this.path, content, append ? 'a' : 'w')) return;
    // Android ignores how many bytes its channel took.
    if (Platform.OS === 'ios' || typeof content === 'string') throw noSpace();
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  open(mode) {
    const { path } = this;
    const content = this.channel;
    if (mode === 'wt') fs.truncateSync(path);
    disk.openHandles += 1;
    return {
      offset: 0,
      readBytes(length) {
        return new Uint8Array(content.subarray(this.offset, this.offset + length));
      },
      writeBytes(bytes) {
        if (!['wt', 'wa'].includes(mode) || !put(path, bytes, 'a')) throw noSpace();
      },
      close: () => (disk.openHandles -= 1),
    };
  }
  async copy(target) {
    if (target.exists) throw new Error('Destination already exists');
    if (!put(target.path, this.channel, 'w')) throw noSpace();
  }
  async move(target) {
    if (target.exists) throw new Error('Destination already exists');
    fs.renameSync(this.path, target.path);
    this.uri = target.uri;
  }
}

class FileSystemDirectory extends Entry {
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }
  get size() {
    return fs
      .readdirSync(this.path, { recursive: true })
      .map((name) => fs.statSync(join(this.path, name)))
      .reduce((sum, stats) => sum + (stats.isFile() ? stats.size : 0), 0);
  }
  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('Directory already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: Boolean(intermediates) });
  }
  listAsRecords() {
    const addressOf = this.isProvided ? addressAtProvider : (path) => pathToFileURL(path).href;
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: addressOf(join(this.path, entry.name)),
    }));
  }
}

const nativeFileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  async pickDirectoryAsync() {
    const uri = disk.chosenFolder;
    if (uri) return { uri: Platform.OS === 'ios' ? uri : addressAtProvider(pathOf(uri)) };
    const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    throw Object.assign(new Error('cancelled by the user'), { code });
  },
  get documentDirectory() {
    return pathToFileURL(join(disk.root, 'Documents/')).href;
  },
  get cacheDirectory() {
    return pathToFileURL(join(disk.root, 'Caches/')).href;
  },
  get availableDiskSpace() {
    return disk.freeBytes + (Platform.OS === 'android' ? 128 * 2 ** 20 : 0);
  },
};

/** The real library, loaded with this double as its native module. */
export function loadFileSystem() {
  const lookup = jest.spyOn(require('expo-modules-core'), 'requireNativeModule');
  lookup.mockReturnValue(nativeFileSystem);
  const library = jest.requireActual('expo-file-system');
  lookup.mockRestore();
  return library;
}
