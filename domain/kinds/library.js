import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import { typeOf } from '../library/fileTypes.js';
import { DERIVED } from '../library/newDocument.js';
import { awaiting } from '../library/versions.js';
import { folder, folderMove, libraryDocument } from '../schemas/library.js';

export const LIBRARY_FOLDER = 'library';

/** On a device, every path starts with the document's id, and goes on with the version of its file. */
export const localStemOf = ({ id, fileId }) => `${LIBRARY_FOLDER}/${id}.${fileId}`;

export const localPathOf = (document) => `${localStemOf(document)}.${typeOf(document.mime)}`;

// How many names at the end of its path were deleted with it.
const DELETION = { deletedDepth: 'deleted' };

const describeFile = ({ sizeBytes, uploadedAt, uploadedByName }, { format }) =>
  [format.bytes(sizeBytes), uploadedByName, uploadedAt && format.dateTime(uploadedAt)]
    .filter(Boolean)
    .join('\n');

export const folderMoves = {
  schema: folderMove,
  writer: 'admin',
  icon: 'folder-outline',
  single: true,
  name: ({ from, to }) => (from === to ? to : `${from} › ${to}`),
  heading: ({ from }) => from,
  facts: ({ to }) => ({ folder: to }),
};

export const folders = {
  schema: folder,
  writer: 'admin',
  icon: 'folder-outline',
  name: ({ path }) => path,
  facts: ({ path }) => ({ folder: path }),
  follows: DELETION,
};

export const documents = {
  schema: libraryDocument,
  writer: 'admin',
  icon: 'document-text-outline',
  name: ({ title }) => title,
  facts: (document, text) => ({
    name: document.title,
    folder: document.folder,
    file: describeFile(document, text),
    review: document.reviewOn && text.format.day(document.reviewOn),
  }),
  follows: { ...DELETION, ...mapValues(omit(awaiting({}), 'fileId'), () => 'fileId') },
  files: ['file', ...DERIVED],
  upload(document) {
    const { id, fileId, title, sizeBytes, mime, importedAs } = document;
    const source = importedAs && { importedAs };
    const filename = `${title}.${typeOf(mime)}`;
    return {
      filePath: localPathOf(document),
      route: '/admin/documents',
      query: { id, fileId, title, folder: document.folder, sizeBytes, filename, ...source },
      expects: 'version',
    };
  },
};
