import { open, readdir, stat } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { fileByRanges, treeOfArchive, usersFiles } from '../../../../domain/library/fileTree.js';
import { joinPath } from '../../../../domain/library/paths.js';
import { Problem } from '../../../../domain/Problem.js';

const readerOf = (path) =>
  async function read({ offset, length }) {
    const handle = await open(path);
    try {
      const { buffer, bytesRead } = await handle.read(Buffer.alloc(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    } finally {
      await handle.close();
    }
  };

/** A link could publish a file from outside the tree to every device, so it is refused. */
const linkAt = (path) => ({
  path,
  sizeBytes: 1,
  pieces() {
    throw new Problem('file_unreadable', 'A symbolic link is not followed');
  },
});

async function filesUnder(top, folder = '') {
  const entries = await readdir(join(top, folder), { withFileTypes: true });
  const files = [];
  for (const { entry } of usersFiles(entries.map((each) => ({ entry: each, path: each.name })))) {
    const path = joinPath(folder, entry.name);
    if (entry.isDirectory()) files.push(await filesUnder(top, path));
    if (entry.isSymbolicLink()) files.push(linkAt(path));
    if (!entry.isFile()) continue;
    const { size } = await stat(join(top, path));
    files.push(fileByRanges({ path, sizeBytes: size, read: readerOf(join(top, path)) }));
  }
  return files.flat();
}

/** The tree in a folder or a ZIP of this computer. */
export async function treeOnDisk(path) {
  const found = await stat(path).catch(() => null);
  const name = basename(resolve(path));
  if (found?.isDirectory()) return { name, files: await filesUnder(path) };
  if (found?.isFile() && /\.zip$/i.test(name))
    return treeOfArchive({ name, sizeBytes: found.size, read: readerOf(path) });
  throw new Problem('not_found', `There is no folder or ZIP at ${path}`);
}
