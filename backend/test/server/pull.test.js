import assert from 'node:assert/strict';
import { test } from 'node:test';
import once from 'lodash/once.js';
import { saveRecord } from '../../src/services/records.js';
import { makeOrganization, sharedBackend } from '../support/index.js';

const backend = await sharedBackend();

test('a record that is changed while a pull is under way is in that pull', async (t) => {
  const { admin, member } = await makeOrganization(backend);
  const save = (fields) => saveRecord(backend.context, admin.user, 'folders', fields);
  const { id } = await save({ path: 'Plans' });

  const { db } = backend.context;
  const query = db.query.bind(db);
  const changeMeanwhile = once(() => save({ id, path: 'Site plans' }));
  t.mock.method(db, 'query', async (statement, ...rest) => {
    if (statement.name === 'read-page') await changeMeanwhile();
    return query(statement, ...rest);
  });

  const { folders, cursor } = await member.pull();
  assert.deepEqual(
    folders.map(({ path, version }) => [path, String(version)]),
    [['Site plans', cursor]],
  );
});
