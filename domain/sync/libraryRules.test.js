import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import pick from 'lodash/pick.js';
import { createOrganization } from '../../test/backend/organization.js';
import { planDelete, planFolderRename, planMove } from '../library/changes.js';
import { pushBody } from './wire.js';

const ADMIN = { id: randomUUID(), role: 'admin' };

const deletes = (path) => (library) => planDelete(library, { ids: [], paths: [path] });
const renames = (from, to) => (library) => planFolderRename(library, from, to);
const moves = (path, to) => (library) => planMove(library, { ids: [], paths: [path] }, to);

/** Each deed is done on a device of its own, a minute after the one before. Gives the paths left. */
function play(deeds, order) {
  const server = createOrganization('Brigade');
  const updatedAt = new Date(0).toISOString();
  server.save(
    {},
    'folders',
    ['Plans/North', 'Plans/South'].map((path) => ({ path, updatedAt })),
  );
  const library = server.pull();
  const pushes = deeds.map((deed, at) => {
    const push = { deviceId: String(at), folderMoves: [], folders: [] };
    for (const { collection, id = randomUUID(), ...fields } of deed(library)) {
      const seen = server.find(collection, id);
      push[collection].push({
        id,
        ...fields,
        editId: 1,
        updatedAt: new Date((at + 1) * 60_000).toISOString(),
        ...(seen && { baseVersion: seen.version, was: pick(seen, 'deleted', Object.keys(fields)) }),
      });
    }
    return pushBody.parse(push);
  });
  for (const at of order) server.push(ADMIN, pushes[at]);
  const left = server.pull().folders.filter(({ deleted }) => !deleted);
  return left
    .map(({ path, conflictOf, wasDelete }) =>
      conflictOf ? `${path}, copy of ${wasDelete ? 'delete' : 'edit'}` : path,
    )
    .sort();
}

const revived = (...paths) => paths.flatMap((path) => [path, `${path}, copy of delete`]);

for (const [name, deeds, expected] of [
  [
    'a rename wins over an older delete of that folder',
    [deletes('Plans'), renames('Plans', 'Sites')],
    revived('Sites/North', 'Sites/South'),
  ],
  [
    'a move wins over an older delete of the folder around it',
    [deletes('Plans'), moves('Plans/North', 'Old')],
    revived('Old/North'),
  ],
  ['a delete wins over an older rename', [renames('Plans', 'Sites'), deletes('Plans')], []],
  [
    'a rename and a delete of something inside both stand',
    [deletes('Plans/North'), renames('Plans', 'Sites')],
    ['Sites/South'],
  ],
]) {
  test(`${name}, whichever arrives first`, () => {
    for (const order of [
      [0, 1],
      [1, 0],
    ])
      assert.deepEqual(play(deeds, order), expected);
  });
}
