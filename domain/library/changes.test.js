import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { planDelete, planFolderRename, planMove } from './changes.js';
import { isWithin } from './paths.js';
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

function applied(library, edits) {
  const next = structuredClone(library);
  for (const { collection, ...fields } of edits) Object.assign(next[collection][fields.id], fields);
  return next;
}

const after = (library, steps) =>
  applied(
    library,
    steps.map(({ edit }) => edit),
  );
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
    planDelete(library, selection).map(({ edit }) => edit.id),
    [0, 1],
  );
  assert.throws(() => planMove(library, selection, 'Plan/Old'), { code: 'folder_into_itself' });
});

test('undo restores the library after any move or delete', () => {
  const pathFrom = (minLength) =>
    fc
      .array(fc.constantFrom('a', 'ab', 'b'), { minLength, maxLength: 3 })
      .map((names) => names.join('/'));
  const selections = fc.record({
    ids: fc.array(fc.nat(9)),
    paths: fc.array(pathFrom(1), { maxLength: 2 }),
  });
  const property = fc.property(
    fc.array(pathFrom(0)),
    fc.array(pathFrom(1)),
    selections,
    pathFrom(0),
    (places, paths, selection, target) => {
      fc.pre(!selection.paths.some((path) => isWithin(target, path)));
      const library = libraryOf(places, paths);
      for (const steps of [planMove(library, selection, target), planDelete(library, selection)]) {
        assert.deepEqual(
          applied(
            after(library, steps),
            steps.map(({ undo }) => undo),
          ),
          library,
        );
      }
    },
  );
  fc.assert(property, { seed: 305 });
});
