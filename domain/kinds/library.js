import { typeOf } from '../library/fileTypes.js';
import { DERIVED } from '../library/newDocument.js';
import { folder, libraryDocument } from '../schemas/library.js';

export const LIBRARY_FOLDER = 'library';

/** On a device, every path starts with the document's id, and goes on with the version of its file. */
export const localStemOf = ({ id, fileId }) => `${LIBRARY_FOLDER}/${id}.${fileId}`;

export const localPathOf = (document) => `${localStemOf(document)}.${typeOf(document.mime)}`;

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
