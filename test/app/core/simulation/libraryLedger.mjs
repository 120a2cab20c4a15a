import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { PATH_FIELDS } from '../../../../domain/library/changes.js';
import { presentPathIn } from '../../../../domain/library/moves.js';
import { versionsOf } from '../../../../domain/library/versions.js';

const isLive = ({ deleted, conflictOf }) => !deleted && !conflictOf;

/** Notes every file that was brought, and which names stand for one folder. */
export function createLibraryLedger() {
  const files = [];
  const formerNames = new Map();
  const firstNameOf = (name) => (formerNames.has(name) ? firstNameOf(formerNames.get(name)) : name);

  return {
    noteFile: ({ id, fileId }, content) =>
      files.push({ id, fileId, sha256: hash('sha256', content) }),

    noteMove(move, seen) {
      for (const name of [move.to, seen?.to ?? move.to]) {
        const [from, to] = [move.from, name].map(firstNameOf);
        if (from !== to) formerNames.set(to, from);
      }
    },

    underOneName: (record) => ({
      ...record,
      folder: firstNameOf(record.folder),
      path: firstNameOf(record.path),
    }),

    /** Every file is a version with its own bytes, and nothing lies under a folder's old name. */
    assertWhole(pulled) {
      for (const { id, fileId, sha256 } of files) {
        const document = pulled.documents.find((one) => one.id === id);
        assert.equal(versionsOf(document).find((one) => one.fileId === fileId)?.sha256, sha256);
        if (document.fileId === fileId) assert.equal(document.file.sha256, sha256);
      }
      const presentPath = presentPathIn(pulled.folderMoves.filter(isLive));
      for (const [collection, field] of Object.entries(PATH_FIELDS)) {
        for (const { [field]: path } of pulled[collection].filter(isLive))
          assert.equal(path, presentPath(path));
      }
    },
  };
}
