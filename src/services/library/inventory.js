import { MIME } from '../../../domain/library/fileTypes.js';
import { createPacer } from '../pacing.js';
import { idInPath, LIBRARY_FOLDER, piecesOf } from './pieces.js';

const extensionOf = (path) => path.slice(path.lastIndexOf('.') + 1);

const opensAlike = (mime, other) => mime && (mime === MIME.geojson) === (other === MIME.geojson);

/** Knows the size of every file of the library on this device. A begun download has none. */
export function createInventory({ device: { files }, transfers }) {
  const sizesById = new Map();
  const copies = new Map();
  const begun = new Set();

  const pathsOf = (id) => [...(sizesById.get(id)?.keys() ?? [])];
  const sizeOf = (path) => sizesById.get(idInPath(path))?.get(path);
  const missingOf = (document) =>
    piecesOf(document).filter(({ path, sizeBytes }) => sizeOf(path) !== sizeBytes);

  function note(path, sizeBytes) {
    const id = idInPath(path);
    if (sizeOf(path) === sizeBytes) return;
    sizesById.set(id, (sizesById.get(id) ?? new Map()).set(path, sizeBytes));
    copies.delete(id);
  }

  const measure = async (path) => note(path, await files.size(path));

  function begin(path) {
    begun.add(path);
    note(path, null);
  }

  function findCopy(document) {
    const missing = missingOf(document);
    const wanted = piecesOf(document).map(({ path }) => path);
    const usable = [...wanted, ...pathsOf(document.id)].filter(
      (path) => sizeOf(path) && !missing.some((piece) => piece.path === path),
    );
    const path = usable.find((each) => opensAlike(MIME[extensionOf(each)], document.mime));
    if (!path) return { missing };
    const stem = path.slice(0, path.lastIndexOf('.'));
    const beside = (kind) => usable.find((each) => each.startsWith(stem) && each.endsWith(kind));
    return {
      missing,
      path,
      mime: MIME[extensionOf(path)],
      fileId: extensionOf(stem),
      outdated: path !== wanted[0],
      textPath: beside('text'),
      previewPath: beside('preview'),
      reducedPath: beside('reduced'),
    };
  }

  return {
    ids: () => [...sizesById.keys()],
    pathsOf,
    sizeOf,
    note,
    measure,
    begin,
    begun,

    async scan() {
      const pace = createPacer();
      const pathOf = (name) => `${LIBRARY_FOLDER}/${name}`;
      (await transfers.unfinished(LIBRARY_FOLDER)).map(pathOf).forEach(begin);
      for (const name of await files.list(LIBRARY_FOLDER)) await measure(pathOf(name)).then(pace);
    },

    async discard(path) {
      const id = idInPath(path);
      sizesById.get(id)?.delete(path);
      begun.delete(path);
      copies.delete(id);
      await transfers.discard(path);
    },

    /**
     * What can be opened of a document, as the paths of its pieces, and the pieces
     * that are `missing`. Until a new file is whole, this is the `outdated` one.
     */
    copyOf(document) {
      if (copies.get(document.id)?.document !== document) {
        copies.set(document.id, { document, ...findCopy(document) });
      }
      return copies.get(document.id);
    },
  };
}
