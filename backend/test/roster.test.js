import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { xlsxOf } from '../../test/fakes/listFiles.js';
import { makeOrganization, signIn, sharedBackend } from './support/index.js';
import { pageTextsOf } from './support/pageTexts.js';

const backend = await sharedBackend();

async function openOffice() {
  const { admin } = await makeOrganization(backend);
  const send = async (file, query = 'filename=roster.csv') =>
    (await admin.post(`/admin/import/users?${query}`, Buffer.from(file))).body;
  return { admin, send };
}
const valuesOf = (rows, field = 'username') => rows.map((row) => row[field]);

test('makes accounts in the file’s order, keeps only hashes, and doubles nobody', async () => {
  const { admin, send } = await openOffice();
  const file = [
    'Mitgliederliste 2027',
    'Nr;Name;Vorname;Benutzername;E-Mail;Rolle',
    '1;Müller;Jörg;;;Einsatzleiter',
    '2;Müller;Jörg;;-;',
    '3;O’Neil;Ann;ann;ann@example.org;Admin',
    '4;Weiß;Eva;;not an address;',
    '5;Kern;Uwe;;;Maschinist',
    '6;Lang;Ida;ANN;;',
  ].join('\r\n');
  const { users, problems } = await send(file);
  assert.deepEqual(valuesOf(users), ['joerg.mueller', 'joerg.mueller2', 'ann']);
  assert.deepEqual(valuesOf(problems, 'line'), [6, 7, 8]);
  assert.deepEqual(valuesOf(problems, 'code'), ['email_invalid', 'role_invalid', 'login_taken']);

  const signedIn = [];
  for (const { username, password } of users)
    signedIn.push((await signIn(backend, username, password)).user);
  assert.deepEqual(valuesOf(signedIn, 'role'), ['commander', 'member', 'admin']);
  const stored = await backend.context.db.rows(
    'SELECT u::text FROM users u UNION SELECT a::text FROM audit_entries a',
  );
  assert.ok(users.every(({ password }) => !JSON.stringify(stored).includes(password)));

  await admin.patch(`/admin/users/${signedIn[0].id}`, { displayName: 'Jörg Müller sen.' });
  await admin.patch(`/admin/users/${signedIn[1].id}`, { username: 'junior', active: false });
  const again = await send(`${file}\r\n7;Neu;Kim;;;`);
  assert.deepEqual([valuesOf(again.users), again.known.length], [['kim.neu'], 3]);
});

test('a username that another organization has gets a number', async () => {
  const [one, two] = [await openOffice(), await openOffice()];
  const file = 'Our crew\nName\nStone, Ada\nEngine 1\nEngine 1';
  assert.deepEqual(valuesOf((await one.send(file)).users), ['ada.stone', 'engine.1']);
  const { users, problems } = await two.send(file);
  assert.deepEqual(valuesOf(users), ['ada.stone2', 'engine.1.2']);
  assert.deepEqual(valuesOf(problems, 'code'), ['repeated']);
  assert.deepEqual((await two.send('name\nADA STONE')).users, []);
});

test('after a lost reply, only the same changeId gives the same passwords again', async () => {
  const { admin, send } = await openOffice();
  const names = Array.from({ length: 60 }, (_, at) => [`Pump crew ${at + 1}`]);
  const file = xlsxOf({ Cover: [['Our brigade'], ['2027']], People: [['Full name'], ...names] });
  const query = `filename=roster.xlsx&slips=en&changeId=${randomUUID()}`;
  const [first, second] = await Promise.all([send(file, query), send(file, query)]);
  assert.equal(new Set(valuesOf(first.users, 'password')).size, 60);
  assert.deepEqual(second.users, first.users);
  assert.match(atob(second.slips), /^%PDF[^]*\/Count 6\b/);
  assert.deepEqual((await send(file, `changeId=${randomUUID()}`)).users, []);
  assert.equal((await admin.get('/admin/users')).body.users.length, 63);

  const [{ username, password }] = first.users;
  const crew = await signIn(backend, username, password);
  await crew.post('/auth/password', { currentPassword: password, newPassword: 'my very own' });
  assert.deepEqual((await send(file, query)).users, first.users.slice(1));
});

test('a slip shows its name in any script, with the username and password', async () => {
  const { send } = await openOffice();
  const { users, slips } = await send('Name,Username\nΝίκος Παππάς,fiffi', 'slips=de');
  const [text] = await pageTextsOf(Buffer.from(slips, 'base64'));
  for (const words of ['Νίκος Παππάς', 'Benutzername', 'fiffi', users[0].password]) {
    assert.ok(text.replace(/\s/g, '').includes(words.replace(/\s/g, '')), `${words} in ${text}`);
  }
});

test('a preview makes nobody, and columns can be named', async () => {
  const { admin, send } = await openOffice();
  const file = 'No,Who\n1,Bo Lind';
  assert.equal((await send(file)).error.code, 'list_missing_column');
  const { users, headers } = await send(file, 'preview=true&name=1');
  assert.deepEqual(users, [
    { line: 2, displayName: 'Bo Lind', username: 'bo.lind', role: 'member' },
  ]);
  assert.deepEqual(headers, ['No', 'Who']);
  assert.equal((await send(`Name${'\nBo'.repeat(2001)}`)).error.code, 'roster_too_large');
  assert.equal((await admin.get('/admin/users')).body.users.length, 3);
});
