import orderBy from 'lodash/orderBy.js';
import { nameOf, parentOf } from './paths.js';
import { foldForIndex } from './words.js';

// Puts "Hall 2" before "Hall 10". Intl.Collator would too, but calls native code for each pair.
const alphabetical = (name) =>
  foldForIndex(name).replace(/\d+/g, (digits) => digits.padStart(12, '0'));

const ORDERS = {
  title: [(document) => alphabetical(document.title), 'asc'],
  newest: ['uploadedAt', 'desc'],
  largest: ['sizeBytes', 'desc'],
};

export const SORT_ORDERS = Object.keys(ORDERS);

/**
 * The library as a Map from path to `{ path, name, folders, documents, total }`, where `total`
 * counts the documents at any depth. A folder exists while a record names it or something is in it.
 */
export function buildTree(documents, folders, order = 'title') {
  const tree = new Map();
  const folderAt = (path) => {
    if (!tree.has(path)) {
      const folder = { path, name: nameOf(path), folders: [], documents: [], total: 0 };
      if (path) folderAt(parentOf(path)).folders.push(folder);
      tree.set(path, folder);
    }
    return tree.get(path);
  };
  folderAt('');
  for (const { path } of folders) folderAt(path);
  for (const document of orderBy(documents, ...ORDERS[order])) {
    folderAt(document.folder).documents.push(document);
  }
  // Parents were added first, so going backwards sums each folder before its parent.
  for (const folder of [...tree.values()].reverse()) {
    folder.total += folder.documents.length;
    folder.folders = orderBy(folder.folders, ({ name }) => alphabetical(name));
    if (folder.path) tree.get(parentOf(folder.path)).total += folder.total;
  }
  return tree;
}
