/** For files that serve one action. Each start empties it, since the app can be ended at any time. */
export const SCRATCH = 'scratch';

const folderOf = (kind) => `${SCRATCH}/shared/${kind}`;

export const unstage = ({ files }, kind) => files.remove(folderOf(kind));

/**
 * Makes a file `name` for other apps, and gives its path. `content` is text, bytes or the `{ path }`
 * of a stored file. An app may read late, so the file stays until the next of its `kind` is made.
 */
export async function stage({ files, ids }, name, content, kind = name) {
  // A folder of its own, since viewers cache by path.
  const path = `${folderOf(kind)}/${ids.next()}/${name}`;
  await unstage({ files }, kind);
  await (content.path ? files.copy(content.path, path) : files.write(path, content));
  return path;
}

/** Stages a file, and hands it to the system's sheet for sharing and printing. */
export async function shareAsFile(device, name, content, { mime, title, kind }) {
  await device.sharing.share(await stage(device, name, content, kind), { mime, title });
}
