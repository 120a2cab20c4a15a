import { typeOf } from '../../../domain/library/fileTypes.js';
import { DERIVED } from '../../../domain/library/newDocument.js';
import { oncePerRecord } from '../../../domain/situation/oncePerRecord.js';

export const LIBRARY_FOLDER = 'library';

/** Every path starts with the document's id, and goes on with the version of its file. */
const stemOf = ({ id, fileId }) => `${LIBRARY_FOLDER}/${id}.${fileId}`;

export const idInPath = (path) => path.slice(LIBRARY_FOLDER.length + 1).split('.')[0];

export const localPathOf = (document) => `${stemOf(document)}.${typeOf(document.mime)}`;

/** The request that gives the server this device's copy of a document. */
export function uploadOf(document) {
  const { id, fileId, title, folder, sizeBytes, mime } = document;
  const query = { id, fileId, title, folder, sizeBytes, filename: `${title}.${typeOf(mime)}` };
  return { filePath: localPathOf(document), route: '/admin/documents', query };
}

function describe(document) {
  const { remoteKey, file, sizeBytes } = document;
  const route = `/documents/${remoteKey}`;
  const beside = DERIVED.filter((kind) => document[kind]);
  return [
    { path: localPathOf(document), sizeBytes, route, blob: file },
    ...beside.map((kind) => ({
      path: `${stemOf(document)}.${document[kind].key}.${kind}`,
      sizeBytes: document[kind].sizeBytes,
      route: `${route}/parts/${document[kind].key}`,
      blob: document[kind],
    })),
  ];
}

/**
 * What a device keeps of a document: its file first, then its page texts and previews once the
 * server has made them. A file that has not been uploaded yet has no `blob`.
 */
export const piecesOf = oncePerRecord(describe);
