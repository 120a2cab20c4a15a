// Walks a record of every kind through all that derives from its definition.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import mapValues from 'lodash/mapValues.js';
import { findBlob, removeAbandonedBlobs } from '../../../backend/src/models/blobs.js';
import { storeBlob } from '../../../backend/src/services/blobs.js';
import { saveRecord } from '../../../backend/src/services/records.js';
import { makeOrganization } from '../../../backend/test/support/index.js';
import { pageTextsOf } from '../../../backend/test/support/pageTexts.js';
import {
  COLLECTIONS,
  collectionsWhere,
  INCIDENT_PARTS,
  nameOf,
} from '../../../domain/collections.js';
import { describeEvent } from '../../../domain/situation/describe.js';
import { sameContent } from '../../../domain/sync/content.js';
import { createText } from '../../../src/locales/index.js';
import { differencesOf, sidesOf, titleOf } from '../../../src/services/incidents/conflicts.js';
import { conflictMap } from '../../../src/services/incidents/conflictLayer.js';
import { createFeatureMaker } from '../../../src/services/incidents/situationFeatures.js';
import { createMemoryBackend } from '../../backend/index.js';
import { assertValidLayer } from '../../support/styleSpec.mjs';
import { FILE, SAMPLES } from './samples.mjs';
import { FIRE, startStation } from './support.mjs';

const ICONS = createRequire(import.meta.url)(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json',
);

const { backend, open } = await startStation();
const texts = ['en', 'de'].map((language) => createText({ language, units: 'metric' }));
const [english] = texts;

/** No language may show a raw key or a missing value. */
const assertWorded = (wordsOf) =>
  texts.forEach((text) =>
    assert.doesNotMatch(
      [wordsOf(text)].flat(2).map(String).join(' '),
      /[a-z][._][a-z]|undefined|NaN/,
    ),
  );

async function sendAsScript(client, collection, record) {
  const request = COLLECTIONS[collection].upload?.(record);
  if (request) await client.post(`${request.route}?${new URLSearchParams(request.query)}`, FILE);
  else await client.push({ [collection]: [record] });
}

for (const collection of collectionsWhere(({ schema }) => schema)) {
  const kind = COLLECTIONS[collection];
  const isPart = INCIDENT_PARTS.includes(collection);

  test(`a record of ${collection}`, async (t) => {
    assert.ok(SAMPLES[collection], 'It has no sample');
    const { app, org } = await open(t, kind.writer);
    const [id, incident] = [randomUUID(), { ...FIRE, id: randomUUID() }];
    const sample = { ...SAMPLES[collection], id, ...(isPart && { incidentId: incident.id }) };
    const hasPlace = ['lat', 'bbox', 'geometry'].some((field) => field in sample);
    const pulledBy = async (client) =>
      (await client.pull())[collection].find((record) => record.id === id);
    await sendAsScript(org.admin, 'incidents', incident);

    await t.test('waits in the unsynced list, over a restart', async () => {
      app.device.network.setConnected(false);
      const { save, saveWithFile } = app.records.actions;
      if (kind.upload) await app.device.files.write(kind.upload(sample).filePath, FILE);
      await (kind.upload ? saveWithFile : save)(collection, sample);
      await app.restart();
      const [{ record }] = app.sync.getState().waiting;
      assertWorded((text) => [
        nameOf(collection, record, text),
        text.t(`recordKind.${collection}`),
      ]);
      assert.ok(kind.icon in ICONS);
    });

    await t.test('reaches the real backend and the in-memory one', async () => {
      app.device.network.setConnected(true);
      await app.syncNow();
      const inMemory = await makeOrganization(createMemoryBackend());
      await sendAsScript(inMemory.admin, 'incidents', incident);
      await sendAsScript(inMemory[kind.writer], collection, sample);
      for (const { member } of [org, inMemory]) {
        assert.ok(sameContent(collection, await pulledBy(member), kind.schema.parse(sample)));
      }
    });

    await t.test('is entered in its incident’s log or the admin record', async () => {
      const logged = (await org.member.pull()).events.filter(({ subjectId }) => subjectId === id);
      assert.equal(logged.length > 0, isPart || collection === 'incidents');
      assertWorded((text) => logged.map((event) => describeEvent(event, text)));

      const { entries } = (await org.admin.get('/admin/record')).body;
      const audited = entries.filter(({ action }) => action.startsWith(`${collection}.`));
      assert.deepEqual(
        audited.map(({ details }) => details.name),
        kind.writer === 'admin' ? [kind.name(await pulledBy(org.member))] : [],
      );
      for (const action of audited.length > 0 ? ['added', 'changed', 'deleted'] : []) {
        assertWorded((text) => text.t(`admin.record.${collection}.${action}`, { count: 1 }));
      }
    });

    if (isPart && hasPlace) {
      await t.test('is in its incident’s export and report', async () => {
        const read = async (what) =>
          (await org.member.get(`/incidents/${incident.id}/${what}`)).body;
        const { features } = await read('situation');
        assert.ok(features.some(({ properties }) => properties.id === id));

        const bare = (words) => words.replace(/\s/g, '');
        const report = bare((await pageTextsOf(await read('report'))).join(''));
        const legend = report.slice(report.indexOf('Legend'), report.lastIndexOf('Log'));
        const marks = kind.marks(await pulledBy(org.member), english);
        assert.ok(marks.length > 0);
        for (const { name } of marks) assert.ok(legend.includes(bare(name)), name);
      });
    }

    await t.test('is worded in a conflict, and mapped if it has a place', async () => {
      await org.admin.push({
        [collection]: [{ id, deleted: true, updatedAt: '2020-01-01T00:00:00Z' }],
      });
      await app.syncNow();
      const [copy] = app.records.getState().conflicts;
      const sides = sidesOf(copy, app.records.actions.find(collection, id));
      const gone = (_, field) => (Array.isArray(copy[field]) ? ['gone'] : 'gone');
      const unlinked = sides.map((side) => ({ ...side, ...mapValues(kind.links, gone) }));
      assertWorded((text) => {
        const rows = differencesOf(collection, unlinked, text, app.records.actions.find);
        assert.ok(rows.length > 1);
        const wordsOf = ({ field, values }) => [text.t(`conflict.field.${field}`), ...values];
        return [titleOf(copy, text), ...rows.map(wordsOf)];
      });

      const featuresOf = createFeatureMaker({ format: english.format, night: false });
      const map = conflictMap(collection, [sides[0], sides[0]], { night: false, featuresOf });
      assert.equal(map !== null, hasPlace);
      map?.descriptions.forEach((description) => assertValidLayer(description));
    });
  });
}

for (const collection of collectionsWhere(({ files, upload }) => upload || files.length > 0)) {
  test(`the server’s sweep spares the files of ${collection}`, async () => {
    const { context } = backend;
    const { orgId, admin } = await makeOrganization(backend);
    const stray = await storeBlob(context, orgId, FILE);
    const blobs = {};
    for (const field of COLLECTIONS[collection].files) {
      blobs[field] = await storeBlob(context, orgId, FILE);
    }
    assert.notDeepEqual(blobs, {});
    await saveRecord(context, admin.user, collection, blobs);
    await context.db.query(`UPDATE blobs SET created_at = '2020-01-01' WHERE org_id = $1`, [orgId]);

    await removeAbandonedBlobs(context.db);
    assert.equal(await findBlob(context.db, orgId, stray.key), null);
    for (const { key } of Object.values(blobs)) assert.ok(await findBlob(context.db, orgId, key));
  });
}
