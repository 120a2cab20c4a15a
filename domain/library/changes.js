/**
 * Plans an admin's changes as edits of records. A library is `{ documents, folders }`, and a
 * selection is `{ ids, paths }`.
 */
import { Problem } from '../Problem.js';
import { isWithin, joinPath, nameOf } from './paths.js';

const step = (collection, { id }, change) => ({ collection, id, ...change });

function planPaths({ documents, folders }, pathOfFolder, pathOfDocument) {
  const stepsOf = (collection, records, field, pathOf) =>
    records.flatMap((record) => {
      const path = pathOf(record);
      return path === record[field] ? [] : [step(collection, record, { [field]: path })];
    });
  return [
    ...stepsOf('folders', folders, 'path', ({ path }) => pathOfFolder(path)),
    ...stepsOf('documents', documents, 'folder', pathOfDocument),
  ];
}

export function planFolderRename(library, from, to) {
  const renamed = (path) => (isWithin(path, from) ? to + path.slice(from.length) : path);
  return planPaths(library, renamed, ({ folder }) => renamed(folder));
}

/** A folder that meets one of its own name merges with it. */
export function planMove(library, { ids, paths }, target) {
  if (paths.some((path) => isWithin(target, path))) throw new Problem('folder_into_itself');
  const chosen = new Set(ids);
  const moved = (path) => {
    const from = paths.find((outer) => isWithin(path, outer));
    return from ? joinPath(target, nameOf(from)) + path.slice(from.length) : path;
  };
  return planPaths(library, moved, ({ id, folder }) => (chosen.has(id) ? target : moved(folder)));
}

export function planDelete({ documents, folders }, { ids, paths }) {
  const chosen = new Set(ids);
  const inside = (path) => paths.some((outer) => isWithin(path, outer));
  const remove = (collection) => (record) => step(collection, record, { deleted: true });
  return [
    ...folders.filter(({ path }) => inside(path)).map(remove('folders')),
    ...documents
      .filter(({ id, folder }) => chosen.has(id) || inside(folder))
      .map(remove('documents')),
  ];
}
