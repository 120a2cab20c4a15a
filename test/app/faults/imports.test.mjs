import assert from 'node:assert/strict';
import { test } from 'node:test';
import { until } from '../../../backend/test/support/index.js';
import { Problem } from '../../../domain/Problem.js';
import { SCRATCH } from '../../../src/services/storage/scratch.js';
import { createListImport } from '../../../src/stores/lists/listImport.js';
import { makeLibrary } from '../library/support.mjs';
import { filesUnder, intercept, when } from '../support/index.mjs';

async function pick({ device: { picker } }, name, content) {
  picker.offer({ name, content });
  return (await picker.pick())[0];
}

/** Each imports one record that carries `name`. */
const IMPORTS = {
  async documents(app, name) {
    const picked = await pick(app, `${name}.geojson`, '{"type":"Point","coordinates":[8,50]}');
    await app.libraryEdits.actions.importFile(picked, '');
  },
  async objects(app, name) {
    const params = { collection: 'objects', path: `${SCRATCH}/list`, filename: 'list.csv' };
    const list = createListImport(app.session.getState().account, params);
    await (await pick(app, 'list.csv', `name,lat,lon\n${name},50.1,8.1`)).moveTo(params.path);
    list.actions.start();
    await when(list, ({ progress }) => progress === null);
    await list.actions.commit();
  },
};

const FAULTS = {
  'the disk is full': () => Promise.reject(new Problem('storage_full')),
  'the app ends': (app, write) => write().then(app.stop),
};

/** Lets `fault` strike the `nth` write from now. Returns the undo, which says whether it struck. */
function strike(t, app, nth, fault) {
  const { files, storage } = app.device;
  let writes = 0;
  for (const [part, name] of [
    [files, 'write'],
    [storage, 'setItem'],
  ]) {
    const real = part[name];
    t.mock.method(part, name, (...args) =>
      ++writes === nth ? fault(app, () => real(...args)) : real(...args),
    );
  }
  return () => {
    t.mock.restoreAll();
    return writes >= nth;
  };
}

const arrived = async ({ admin }, collection, wanted) =>
  (await admin.pull())[collection].filter(({ name, title }) => (name ?? title) === wanted).length;

for (const [collection, importOne] of Object.entries(IMPORTS)) {
  for (const [what, fault] of Object.entries(FAULTS)) {
    test(`whenever ${what} in an import of ${collection}, it arrives once or leaves no trace`, async (t) => {
      const library = await makeLibrary(t);
      const app = await library.open('admin');
      for (let nth = 1, struck = true; struck; nth++) {
        app.device.network.setConnected(false);
        const undo = strike(t, app, nth, fault);
        const accepted = await importOne(app, `Item ${nth}`).then(
          () => true,
          () => false,
        );
        struck = undo();
        assert.ok(struck || nth > 2, 'an import takes several writes');

        await app.restart();
        const shown = app.records
          .getState()
          [collection].filter(({ syncState }) => syncState === 'local').length;
        assert.ok(shown === 1 || !accepted, `write ${nth}`);
        app.device.network.setConnected(true);
        await app.syncNow();
        assert.equal(await arrived(library, collection, `Item ${nth}`), shown, `write ${nth}`);
      }
      const ids = app.records.getState().documents.map(({ id }) => id);
      const strays = () =>
        [SCRATCH, 'lists/', 'vault/lists/', 'library/']
          .flatMap((folder) => filesUnder(app, folder))
          .filter((path) => !ids.some((id) => path.includes(id)));
      await until(() => strays().length === 0);
    });
  }

  test(`an upload of ${collection} that stalls until the app ends is sent at the next start`, async (t) => {
    const library = await makeLibrary(t);
    const app = await library.open('admin');
    const stall = t.mock.fn(() => new Promise(() => {}));
    const mend = intercept(app, ({ body }, send) => (body instanceof Uint8Array ? stall : send)());
    await importOne(app, 'Item');
    await until(() => stall.mock.callCount());
    mend();
    await app.restart();
    await when(app.sync, ({ pending }) => pending === 0);
    assert.equal(await arrived(library, collection, 'Item'), 1);
  });
}
