import orderBy from 'lodash/orderBy.js';
import pick from 'lodash/pick.js';
import uniqBy from 'lodash/uniqBy.js';
import { Problem } from '../Problem.js';
import { UNREAD } from './newDocument.js';

const BLOB = ['key', 'sizeBytes', 'sha256', 'chunks'];
const FACTS = ['fileId', 'mime', 'sizeBytes', 'uploadedAt', 'uploadedByName'];

/** Each file that the server has of a document, newest first. A version is a blob with its facts. */
export function versionsOf(document) {
  const current = document.file ? [{ ...document.file, ...pick(document, FACTS) }] : [];
  return orderBy(
    uniqBy([...(document.versions ?? []), ...current], 'fileId'),
    'uploadedAt',
    'desc',
  );
}

/** What a document shows of a file that the server has yet to put in use. */
export const awaiting = (version) => ({
  ...Object.fromEntries(FACTS.map((field) => [field, version[field] ?? null])),
  ...UNREAD,
  file: null,
  remoteKey: null,
});

/** The fields that put a version in use. */
export const inUse = (version) => ({
  ...awaiting(version),
  file: pick(version, BLOB),
  remoteKey: version.key,
});

export function refuseIfRemoved(document) {
  if (!document?.removed) return;
  throw new Problem('document_removed', 'The document was removed for good', { status: 410 });
}
