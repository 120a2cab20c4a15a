/**
 * A move of a folder is an edit of that folder, and so the rival of a delete that takes the folder
 * along. It is no edit of what lies inside, and no rival of a delete of that.
 *
 * A row's lineage has in `movedAt` when each folder around it was last moved, by its depth: 1 for the
 * folder that the row's path names, as in `deletedDepth`.
 */
import { movedBy } from '../library/moves.js';
import { trailTo } from '../library/paths.js';

/** The moves that a delete of this row loses to, as `{ updatedAt }`. */
export const movesNewerThan = (row, { deletedDepth, updatedAt: deletedAt }) =>
  Object.entries(row?.lineage.movedAt ?? {}).flatMap(([depth, updatedAt]) =>
    Number(depth) <= deletedDepth && updatedAt > deletedAt ? { updatedAt } : [],
  );

/** Notes which of `moves` an edit of the path in `field` follows. Says whether that beats a delete. */
export function noteMove(commit, { collection, fields, was, updatedAt }, field, moves) {
  const [from, to] = [was[field], fields[field]];
  const row = () => commit.find(collection, fields.id);
  const move = from !== to && moves.findLast((each) => movedBy(from, each) === to);
  if (!move || !row()) return false;

  const depth = trailTo(from).length - trailTo(move.from).length + 1;
  const { movedAt } = row().lineage;
  if (!(movedAt?.[depth] > updatedAt))
    commit.annotate(collection, fields.id, { movedAt: { ...movedAt, [depth]: updatedAt } });
  return row().record.deleted && movesNewerThan(row(), row().record).length > 0;
}
