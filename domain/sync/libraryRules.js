import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { z } from 'zod';
import { PATH_FIELDS } from '../library/changes.js';
import { presentPathIn, rivalMoves } from '../library/moves.js';
import { inUse, refuseIfRemoved, versionsOf } from '../library/versions.js';
import { Problem } from '../Problem.js';
import { partOf, SIGNATURE } from './content.js';
import { writeCopy } from './copies.js';
import { movesNewerThan, noteMove } from './moveOrDelete.js';

const MOVES = 'folderMoves';

const depth = z.int().positive();
const knownMoves = new WeakMap();

const isLive = (record) => record && !record.deleted && !record.conflictOf;

function movesOf(commit) {
  if (!knownMoves.has(commit)) {
    const live = commit.list(MOVES).filter(isLive);
    knownMoves.set(commit, { live, follow: presentPathIn(live) });
  }
  return knownMoves.get(commit);
}

/** What a path is called now. The commit must hold all moves. */
export const presentPath = (commit, path) => movesOf(commit).follow(path);

/** Under their present names, the two paths of an edit that only follows a move are the same. */
function placed(commit, edit, sent) {
  const { collection, fields, was, updatedAt } = edit;
  const field = PATH_FIELDS[collection];
  const renamed = (values) =>
    typeof values?.[field] === 'string'
      ? { ...values, [field]: presentPath(commit, values[field]) }
      : values;
  if (fields.deleted) {
    const deletedDepth = depth.safeParse(sent.deletedDepth).data;
    const rivals = movesNewerThan(commit.find(collection, fields.id), { deletedDepth, updatedAt });
    return { ...edit, fields: { ...renamed(fields), deletedDepth }, was: renamed(was), rivals };
  }
  const revives =
    typeof was?.[field] === 'string' && noteMove(commit, edit, field, movesOf(commit).live);
  return { ...edit, fields: renamed(fields), was: revives ? was : renamed(was) };
}

/** A pushed `fileId` chooses among the document's versions. */
function withChosenFile(commit, edit) {
  const { fields, was } = edit;
  const current = commit.find('documents', fields.id).record;
  if (!fields.deleted) refuseIfRemoved(current);
  if (fields.fileId === current.fileId) return edit;

  const version = versionsOf(current).find(({ fileId }) => fileId === fields.fileId);
  if (version) return { ...edit, fields: { ...fields, ...inUse(version) } };
  if (was?.fileId && fields.fileId && was.fileId !== fields.fileId) {
    throw new Problem('not_found', 'fileId: No such version');
  }
  return { ...edit, fields: omit(fields, 'fileId') };
}

function keepOverruledMoves(commit, move) {
  const parts = [partOf(MOVES, 'to')];
  for (const [loser, state] of rivalMoves(commit.list(MOVES).filter(isLive), move.from)) {
    if (loser !== move && state !== move) continue;
    writeCopy(commit, MOVES, { state, loser, parts, signature: pick(loser, SIGNATURE) });
  }
}

/** A folder takes along what its mover never saw, and what has been deleted from it. */
function followMove(commit, before, after) {
  if (isLive(after) && !before && !after.returnedBy) keepOverruledMoves(commit, after);
  if (isLive(after) && isLive(before) && before.to !== after.to) {
    commit.patch(MOVES, { from: before.to, to: after.to });
  }
  knownMoves.delete(commit);
  for (const [collection, field] of Object.entries(PATH_FIELDS)) {
    for (const record of commit.list(collection)) {
      const path = presentPath(commit, record[field]);
      if (path !== record[field]) commit.restate(collection, { ...record, [field]: path });
    }
  }
}

/**
 * What a push does for the library beyond the merge rule. `amend` prepares an edit, `after` follows
 * a change, and both may read all rows of the collections in `needs`.
 */
export const LIBRARY_RULES = {
  [MOVES]: { needs: [MOVES, ...Object.keys(PATH_FIELDS)], after: followMove },
  folders: { needs: [MOVES], amend: placed },
  documents: {
    needs: [MOVES],
    amend: (commit, edit, sent) => placed(commit, withChosenFile(commit, edit), sent),
  },
};
