import assert from 'node:assert/strict';
import { test } from 'node:test';
import { until } from '../../../backend/test/support/index.js';
import { versionsOf } from '../../../domain/library/versions.js';
import { resolveConflict } from '../../../src/services/incidents/conflicts.js';
import { brokenPdf, pdfOf } from '../../support/documents.mjs';
import { filesUnder } from '../support/index.mjs';
import { allArrived, copyOf, found, makeLibrary } from './support.mjs';

const [OLD, FIRST, SECOND] = await Promise.all(
  ['Solvent', 'Acetylene', 'Propane'].map((word) => pdfOf([word])),
);

async function pick({ device: { picker } }, content) {
  picker.offer({ name: 'Plan.pdf', content });
  return (await picker.pick())[0];
}

/** Two admins' devices that hold one plan. */
async function openScene(t) {
  const library = await makeLibrary(t);
  const { id } = await library.upload({ filename: 'Depot.pdf' }, OLD);
  const apps = [await library.open('admin'), await library.open('admin')];
  await Promise.all(apps.map((app) => allArrived(app, 1)));
  const stored = async () => (await library.member.pull()).documents.find((one) => one.id === id);
  return {
    library,
    id,
    apps,
    stored,
    served: async () => (await library.member.get(`/documents/${(await stored()).remoteKey}`)).body,
    shownOn: (app) => app.device.files.entries.get(copyOf(app, { id }).path),
    replace: async (app, content) =>
      app.libraryEdits.actions.replaceFile(id, await pick(app, content)),
  };
}

function reconnect(app) {
  app.device.network.setConnected(true);
  return app.syncNow();
}

test('of two replacements the newer stands, and the other can be reviewed and chosen', async (t) => {
  const { apps, replace, served, shownOn } = await openScene(t);
  const [a, b] = apps;
  a.device.network.setConnected(false);
  await replace(a, FIRST);
  await replace(b, SECOND);
  await b.syncNow();
  await reconnect(a);
  assert.ok(SECOND.equals(await served()));

  const [copy, ...more] = a.records.getState().conflicts;
  assert.deepEqual([copy.conflictFields, more], [['fileId'], []]);
  await resolveConflict(a.records.actions, copy, 'copy');
  await Promise.all(apps.map((app) => found(app, 'acetylene')));
  assert.ok(FIRST.equals(shownOn(b)));
});

test('a replaced and renamed document stays deleted, with one copy that holds both', async (t) => {
  const { id, apps, replace, stored, served } = await openScene(t);
  const [a, b] = apps;
  a.device.network.setConnected(false);
  await replace(a, FIRST);
  await a.libraryEdits.actions.renameDocument(id, 'Hall');
  b.device.clock.advance(1000);
  await b.libraryEdits.actions.remove({ ids: [id], paths: [] });
  await b.syncNow();
  await reconnect(a);
  assert.equal((await stored()).deleted, true);

  const [copy, ...more] = a.records.getState().conflicts;
  assert.deepEqual(more, []);
  await resolveConflict(a.records.actions, copy, 'copy');
  await a.syncNow();
  assert.equal((await stored()).title, 'Hall');
  assert.ok(FIRST.equals(await served()));
});

test('a cut-off file is reported, never shown, and holds up no later edit', async (t) => {
  const { id, apps, replace, stored, served, shownOn } = await openScene(t);
  const [app] = apps;
  app.device.network.setConnected(false);
  await replace(app, FIRST.subarray(0, FIRST.length / 2));
  await app.libraryEdits.actions.renameDocument(id, 'Hall');
  assert.ok(OLD.equals(shownOn(app)));

  await reconnect(app);
  await app.restart();
  await allArrived(app, 1);
  const reasons = () => app.sync.getState().rejected.map(({ rejected }) => rejected.code);
  assert.deepEqual([reasons(), (await stored()).title], [['file_damaged'], 'Hall']);
  assert.ok(OLD.equals(await served()) && OLD.equals(shownOn(app)));

  await replace(app, FIRST);
  await app.syncNow();
  assert.deepEqual([reasons(), app.records.getState().conflicts], [[], []]);
  assert.ok(FIRST.equals(await served()));
});

test('a damaged import that was replaced before it was sent arrives with the good file', async (t) => {
  const library = await makeLibrary(t);
  const app = await library.open('admin');
  app.device.network.setConnected(false);
  const { id } = await app.libraryEdits.actions.importFile(await pick(app, brokenPdf()), '');
  await app.libraryEdits.actions.renameDocument(id, 'Draft');
  await app.libraryEdits.actions.replaceFile(id, await pick(app, FIRST));
  await app.libraryEdits.actions.renameDocument(id, 'Hall');
  await reconnect(app);
  assert.equal((await library.member.pull()).documents[0].title, 'Hall');
  assert.equal((await found(app, 'acetylene')).document.id, id);
  assert.deepEqual(app.sync.getState().rejected, []);
});

test('an earlier version names its author, opens, and is restored offline', async (t) => {
  const { library, id, apps, replace, shownOn } = await openScene(t);
  const [a, b] = apps;
  await replace(a, FIRST);
  await found(b, 'acetylene');
  const [, earlier] = versionsOf(b.records.actions.find('documents', id));
  assert.equal(earlier.uploadedByName, library.admin.user.displayName);
  const path = await b.libraryEdits.actions.fetchVersion(id, earlier);
  assert.ok(OLD.equals(b.device.files.entries.get(path)));

  b.device.network.setConnected(false);
  await b.libraryEdits.actions.restoreVersion(id, earlier);
  await reconnect(b);
  await found(a, 'solvent');
  await allArrived(a, 1);
  assert.ok(OLD.equals(shownOn(a)) && copyOf(a, { id }).previewPath);
  assert.equal(versionsOf(a.records.actions.find('documents', id)).length, 2);
});

test('a document that is removed for good leaves the devices, and cannot be restored', async (t) => {
  const { id, apps, stored } = await openScene(t);
  const [a, b] = apps;
  await a.libraryEdits.actions.remove({ ids: [id], paths: [] });
  await allArrived(b, 0);
  b.device.network.setConnected(false);
  await b.libraryEdits.actions.restore({ documents: b.records.getState().deleted.documents });
  await a.libraryEdits.actions.removeForGood([id]);
  await until(() => filesUnder(a, 'library/').length === 0);

  await reconnect(b);
  assert.equal(b.sync.getState().rejected[0].rejected.code, 'document_removed');
  assert.equal((await stored()).deleted, true);
});
