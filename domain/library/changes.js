/**
 * Plans an admin's changes as edits of records. A library is
 * `{ documents, folders, folderMoves }`, and a selection is `{ ids, paths }`.
 */
import { Problem } from '../Problem.js';
import { movedBy, presentPathIn } from './moves.js';
import { isWithin, joinPath, nameOf, trailTo } from './paths.js';

/** The field that says where a record of each collection lies. */
export const PATH_FIELDS = { folders: 'path', documents: 'folder' };

/** `changeOf(record, field)` gives the fields to set in a record, if any. */
const planEach = (library, changeOf) =>
  Object.entries(PATH_FIELDS).flatMap(([collection, field]) =>
    (library[collection] ?? []).flatMap((record) => {
      const change = changeOf(record, field);
      return change ? { collection, id: record.id, ...change } : [];
    }),
  );

/** The moves alone would tell the server. The other edits show the result until it has answered. */
function planMoves(library, moves, chosenPathOf = () => undefined) {
  const edits = planEach(library, (record, field) => {
    const move = moves.find(({ from }) => isWithin(record[field], from));
    const path = chosenPathOf(record) ?? (move ? movedBy(record[field], move) : record[field]);
    return path !== record[field] && { [field]: path };
  });
  const real = moves.filter(({ from, to }) => from !== to);
  return [...real.map((move) => ({ collection: 'folderMoves', ...move })), ...edits];
}

export const planFolderRename = (library, from, to) => planMoves(library, [{ from, to }]);

/** A folder that meets one of its own name merges with it. */
export function planMove(library, { ids, paths }, target) {
  if (paths.some((path) => isWithin(target, path))) throw new Problem('folder_into_itself');
  const chosen = new Set(ids);
  const moves = paths.map((from) => ({ from, to: joinPath(target, nameOf(from)) }));
  return planMoves(library, moves, ({ id }) => (chosen.has(id) ? target : undefined));
}

/** A new folder may take a name that still leads to a renamed one. */
export function planNewFolder({ folderMoves }, path) {
  const isFree = presentPathIn(folderMoves)(path) === path;
  const claim = isFree ? [] : [{ collection: 'folderMoves', from: path, to: path }];
  return [...claim, { collection: 'folders', path }];
}

export function planDelete(library, { ids, paths }) {
  const chosen = new Set(ids);
  return planEach(library, (record, field) => {
    const root = paths.find((outer) => isWithin(record[field], outer));
    const deletedDepth = root && trailTo(record[field]).length - trailTo(root).length + 1;
    return (root || chosen.has(record.id)) && { deleted: true, deletedDepth };
  });
}

/** `deleted` is `{ documents, folders }`. Each returns under the name that its folder has now. */
export function planRestore({ folderMoves }, deleted) {
  const presentPath = presentPathIn(folderMoves);
  return planEach(deleted, (record, field) => ({
    deleted: false,
    [field]: presentPath(record[field]),
  }));
}
