import { localPathOf } from '../../../domain/kinds/library.js';
import { chunksOf, fileByRanges } from '../../../domain/library/fileTree.js';
import { nameOf } from '../../../domain/library/paths.js';
import { SCRATCH } from '../storage/scratch.js';

/** A file on this device, in the shape of a picked one. */
export const storedFile = ({ files }, path, sizeBytes) => ({
  sizeBytes,
  read: (range) => files.read(path, range),
  moveTo: (target) => files.move(path, target),
});

/** The library as `importTree` takes it. Files join the queue of uploads, as single ones do. */
export function libraryOnDevice(device, { documents, folderMoves }, edits) {
  async function withCopy(file, take) {
    const path = `${SCRATCH}/${device.ids.next()}`;
    try {
      for await (const chunk of chunksOf(file)) await device.files.append(path, chunk);
      await take({ ...storedFile(device, path, file.sizeBytes), name: nameOf(file.path) });
    } catch (error) {
      await device.files.remove(path);
      throw error;
    }
  }
  return {
    documents,
    folderMoves,
    digest: device.digest,
    unsentFileOf: (document) =>
      fileByRanges(storedFile(device, localPathOf(document), document.sizeBytes)),
    add: (file, { folder, importedAs }) =>
      withCopy(file, (copy) => edits.importFile(copy, folder, { importedAs })),
    replace: ({ id }, file) => withCopy(file, (copy) => edits.replaceFile(id, copy)),
    edit: ({ id }, fields) => edits.save('documents', { id, ...fields }),
  };
}
