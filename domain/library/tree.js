import orderBy from 'lodash/orderBy.js';
import { sortByName } from '../text.js';
import { nameOf, parentOf } from './paths.js';

const ORDERS = {
  title: (documents) => sortByName(documents, ({ title }) => title),
  newest: (documents) => orderBy(documents, 'uploadedAt', 'desc'),
  largest: (documents) => orderBy(documents, 'sizeBytes', 'desc'),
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
  for (const document of ORDERS[order](documents)) {
    folderAt(document.folder).documents.push(document);
  }
  // Parents were added first, so going backwards sums each folder before its parent.
  for (const folder of [...tree.values()].reverse()) {
    folder.total += folder.documents.length;
    folder.folders = sortByName(folder.folders);
    if (folder.path) tree.get(parentOf(folder.path)).total += folder.total;
  }
  return tree;
}
