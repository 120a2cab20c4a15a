import { typeOf } from '../library/fileTypes.js';
import { DERIVED } from '../library/newDocument.js';
import { folder, libraryDocument } from '../schemas/library.js';

export const LIBRARY_FOLDER = 'library';

/** Where a device keeps one version of a document's file. */
export const localPathOf = ({ id, fileId, mime }) =>
  `${LIBRARY_FOLDER}/${id}.${fileId}.${typeOf(mime)}`;

export const folders = {
  schema: folder,
  writer: 'admin',
  icon: 'folder-outline',
  name: ({ path }) => path,
  facts: ({ path }) => ({ folder: path }),
};

export const documents = {
  schema: libraryDocument,
  writer: 'admin',
  icon: 'document-text-outline',
  name: ({ title }) => title,
  facts: (document) => ({ name: document.title, folder: document.folder }),
  files: ['file', ...DERIVED],
  upload(document) {
    const { id, fileId, title, sizeBytes, mime } = document;
    const filename = `${title}.${typeOf(mime)}`;
    return {
      filePath: localPathOf(document),
      route: '/admin/documents',
      query: { id, fileId, title, folder: document.folder, sizeBytes, filename },
      expects: 'version',
    };
  },
};
