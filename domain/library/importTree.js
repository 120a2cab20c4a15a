import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import once from 'lodash/once.js';
import { Problem } from '../Problem.js';
import { MAX_PATH_LENGTH } from '../schemas/library.js';
import { sortByName } from '../text.js';
import { chunksOf, usersFiles } from './fileTree.js';
import { HEAD_BYTES, isTable, judgeFile, judgeSize, unsupported } from './fileTypes.js';
import { presentPathIn } from './moves.js';
import { titleOf } from './newDocument.js';
import { cleanPath, isWithin, joinPath, nameOf, parentOf } from './paths.js';
import { versionsOf } from './versions.js';

const STOPS_EVERY_FILE = ['storage_full', 'forbidden'];

/** A tree becomes a folder in the folder `into`, unless that is this very folder. */
export function rootOf(name, into) {
  const own = cleanPath(name.normalize());
  return !own || nameOf(into) === own ? into : joinPath(into, own);
}

/** The documents that came with the tree at `root`, wherever they have been put since. */
export const importedFrom = (documents, root) =>
  documents.filter(({ importedAs }) => importedAs && isWithin(importedAs, root));

async function judge(file) {
  judgeSize(file.sizeBytes);
  let head;
  for await (head of chunksOf(file, HEAD_BYTES)) break;
  const mime = judgeFile({ name: nameOf(file.path), sizeBytes: file.sizeBytes, head });
  if (isTable(mime)) throw unsupported();
  return mime;
}

async function hashesOf(file, digest) {
  const hashes = [];
  for await (const chunk of chunksOf(file)) hashes.push(await digest(chunk));
  return hashes;
}

/** Gives `versionIn(document)`: "current" or "earlier" if that has the bytes of `file`. */
function comparerOf(file, { digest, unsentFileOf }) {
  const hashes = once(() => hashesOf(file, digest));
  return async function versionIn(document) {
    const versions = versionsOf(document).filter(({ sizeBytes }) => sizeBytes === file.sizeBytes);
    const isCurrent = ({ fileId }) => fileId === document.fileId;
    if (document.sizeBytes === file.sizeBytes && !versions.some(isCurrent))
      versions.push({ ...document, chunks: await hashesOf(unsentFileOf(document), digest) });
    if (versions.length === 0) return null;
    const own = await hashes();
    const same = versions.filter(({ chunks }) => isEqual(chunks, own));
    if (same.length === 0) return null;
    return same.some(isCurrent) ? 'current' : 'earlier';
  };
}

const placeOf = ({ folder, title, mime }) => `${mime} ${joinPath(folder, title)}`.normalize();

/** Pairs files with documents, each at most once: by where they came from, by name, by content. */
function createPairing(documents, root, paths) {
  const ofTree = importedFrom(documents, root);
  const bySource = groupBy(ofTree, ({ importedAs }) => `/${importedAs}`);
  const paired = paths.map((path) => bySource[`/${path}`]?.shift());
  const taken = new Set(paired);
  const [byPlace, bySize] = [groupBy(documents, placeOf), groupBy(ofTree, 'sizeBytes')];
  const free = (some = []) => some.filter((document) => !taken.has(document));
  const take = (document) => taken.add(document) && document;
  return {
    async documentOf(at, wanted, versionIn) {
      const named = paired[at] ?? free(byPlace[placeOf(wanted)])[0];
      if (named) return take(named);
      for (const document of free(bySize[wanted.sizeBytes]))
        if ((await versionIn(document)) === 'current') return take(document);
      return null;
    },
    leftOver: () => free(ofTree),
  };
}

/**
 * Brings `files` into the folder `root`, one by one, and changes only what differs from `library`:
 * `{ documents, folderMoves, digest(bytes), add(file, fields), replace(document, file),
 * edit(document, fields) }`, and `unsentFileOf(document)` where files can wait to be sent.
 * Resolves to `{ counts, refused: [{ path, error }], gone }`. Nothing is deleted.
 */
export async function importTree(files, root, library, { signal, onProgress } = {}) {
  const listed = sortByName(usersFiles(files), ({ path }) => path);
  const paths = listed.map(({ path }) => joinPath(root, path));
  const pairing = createPairing(library.documents, root, paths);
  const presentPath = presentPathIn(library.folderMoves);

  async function bring(file, at) {
    const importedAs = paths[at];
    if (importedAs.length > MAX_PATH_LENGTH)
      throw new Problem('path_too_long', 'The path is too long');
    const mime = await judge(file);
    const title = titleOf(nameOf(importedAs));
    const fields = { importedAs, title, folder: presentPath(parentOf(importedAs)) };
    const wanted = { ...fields, mime, sizeBytes: file.sizeBytes };
    const versionIn = comparerOf(file, library);
    const document = await pairing.documentOf(at, wanted, versionIn);
    if (!document) return library.add(file, fields).then(() => 'added');

    const version = await versionIn(document);
    if (version === 'earlier')
      throw new Problem('file_outdated', 'Cordon has a later version of this file, and keeps it');
    if (!version) await library.replace(document, file);
    const cameFromElsewhere = document.importedAs !== importedAs;
    if (cameFromElsewhere) await library.edit(document, fields);
    if (!version) return 'replaced';
    return cameFromElsewhere && placeOf(document) !== placeOf(wanted) ? 'moved' : 'unchanged';
  }

  const counts = { added: 0, replaced: 0, moved: 0, unchanged: 0 };
  const refused = [];
  for (const [at, file] of listed.entries()) {
    await onProgress?.({ done: at, total: listed.length, path: file.path });
    if (signal?.aborted) throw new Problem('tree_stopped', 'The import was stopped');
    try {
      const outcome = await bring(file, at);
      counts[outcome] += 1;
    } catch (error) {
      const isOfFile = error instanceof Problem && !STOPS_EVERY_FILE.includes(error.code);
      if (!isOfFile || signal?.aborted) throw error;
      refused.push({ path: file.path, error });
    }
  }
  return { counts, refused, gone: pairing.leftOver() };
}
