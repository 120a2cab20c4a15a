import { titleOf } from '../library/newDocument.js';
import { inUse, refuseIfRemoved, versionsOf } from '../library/versions.js';
import { Problem } from '../Problem.js';
import { serverTimeOf } from './clock.js';
import { presentPath } from './libraryRules.js';
import { senderOf } from './push.js';

const MOST_VERSIONS = 100;

/** A device's repeats are known by their `fileId`, and a script's by their content. */
function envelopeOf(commit, { baseVersion, updatedAt, deviceId, sentAt }, file) {
  const made = { baseVersion, updatedAt: serverTimeOf({ sentAt, nowMs: commit.nowMs })(updatedAt) };
  if (deviceId) return { ...made, sender: senderOf(commit, [deviceId]), isNoRepeat: true };
  if (baseVersion === undefined) return made;
  return { ...made, sender: senderOf(commit, [baseVersion, updatedAt, file.sha256]), editId: 0 };
}

/** Version 1.0 kept only the ids of replaced files. */
function isRepeat(document, { fileId, sha256 }) {
  const known = versionsOf(document).find((version) => version.fileId === fileId);
  if (known && known.sha256 !== sha256) {
    throw new Problem('file_id_taken', 'fileId names another file');
  }
  return Boolean(known) || document.formerFileIds?.includes(fileId);
}

/**
 * Makes a document of a stored `file`, or adds it to the versions of `upload.id`. Whether it is then
 * put in use is an edit like any other. Gives the document as it stands.
 */
export function mergeFile(commit, upload, { mime, file }) {
  const { id, fileId = file.key, filename, title = titleOf(filename), replaces } = upload;
  const envelope = envelopeOf(commit, upload, file);
  const merge = (edit) => commit.merge('documents', { ...envelope, ...edit }).record;
  const uploaded = { uploadedAt: envelope.updatedAt, uploadedByName: commit.actor.displayName };
  const version = { ...file, ...uploaded, fileId, mime };

  const before = commit.find('documents', id)?.record;
  if (!before) {
    const folder = presentPath(commit, upload.folder);
    const source = upload.importedAs && { importedAs: upload.importedAs };
    return merge({ fields: { id, title, folder, ...source, ...inUse(version) } });
  }
  refuseIfRemoved(before);
  if (isRepeat(before, version)) return before;

  const versions = versionsOf(before);
  const isInUse = (each) => each.fileId === before.fileId;
  const twin = versions.find(
    (each) => each.sha256 === file.sha256 && (isInUse(each) || !upload.fileId),
  );
  if (!twin) {
    const kept = versions.filter((each, at) => at < MOST_VERSIONS - 1 || isInUse(each));
    commit.patch('documents', { id, versions: versionsOf({ versions: [version, ...kept] }) });
  }

  const chosen =
    before.file.sha256 === file.sha256 ? { fileId: before.fileId } : inUse(twin ?? version);
  const alive = upload.baseVersion !== undefined && { deleted: false };
  const wasSeen = versions.some((each) => each.fileId === replaces);
  return merge({
    fields: { id, ...chosen, ...alive },
    was: wasSeen ? { fileId: replaces, ...alive } : undefined,
  });
}
