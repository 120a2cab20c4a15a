import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planDelete, planFolderRename, planMove } from './changes.js';
import { buildTree } from './tree.js';

const libraryOf = (documentFolders, paths) => ({
  documents: documentFolders.map((folder, id) => ({
    id,
    title: `Hall ${id}`,
    folder,
    deleted: false,
  })),
  folders: paths.map((path, id) => ({ id, path, deleted: false })),
});

function after(library, edits) {
  const next = structuredClone(library);
  for (const { collection, ...fields } of edits.filter((edit) => 'id' in edit)) {
    Object.assign(next[collection][fields.id], fields);
  }
  return next;
}

const foldersOf = ({ documents }) => documents.map(({ folder }) => folder);

test('the tree has implied and empty folders, deep counts and a natural order', () => {
  const { documents, folders } = libraryOf([...Array(11).fill('Plans/North'), 'Plans'], ['Drills']);
  const tree = buildTree(documents, folders);
  assert.deepEqual(
    tree.get('').folders.map(({ name, total }) => [name, total]),
    [
      ['Drills', 0],
      ['Plans', 12],
    ],
  );
  assert.equal(tree.get('Plans/North').documents.at(-1).title, 'Hall 10');
});

test('a folder takes its contents along, and leaves one with a longer name alone', () => {
  const library = libraryOf(['Plan', 'Plan/Old', 'Plans'], []);
  const selection = { ids: [], paths: ['Plan'] };
  assert.deepEqual(foldersOf(after(library, planFolderRename(library, 'Plan', '$& 1'))), [
    '$& 1',
    '$& 1/Old',
    'Plans',
  ]);
  assert.deepEqual(foldersOf(after(library, planMove(library, selection, 'Plans'))), [
    'Plans/Plan',
    'Plans/Plan/Old',
    'Plans',
  ]);
  assert.deepEqual(
    planDelete(library, selection).map(({ id }) => id),
    [0, 1],
  );
  assert.throws(() => planMove(library, selection, 'Plan/Old'), { code: 'folder_into_itself' });
});
