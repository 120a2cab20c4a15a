import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import map from 'lodash/map.js';
import { createOrganization } from '../../test/backend/organization.js';
import { COLLECTION_NAMES } from '../collections.js';
import { pushBody } from './wire.js';

const RUNS = { seed: 20_270_107, numRuns: Number(process.env.RUNS ?? 150) };
const ADMIN = { id: randomUUID(), role: 'admin' };
const ID = randomUUID();

/** The least that a device does for one incident: it holds a copy, and at most one unsent edit. */
function createDevice(server, deviceId) {
  const send = (incidents) => server.push(ADMIN, pushBody.parse({ deviceId, incidents }));
  let held = new Map();
  let since = 0;
  let queued = null;
  let stalled = null;

  function pull() {
    const { incidents, cursor, reset, keptVersion } = server.pull({ since });
    const lost = [...held.values()].filter(({ version }) => version > keptVersion);
    if (reset) held = new Map();
    for (const record of incidents) held.set(record.id, record);
    since = Number(cursor);
    if (lost.length === 0) return;
    send(lost.map((record) => ({ ...record, baseVersion: record.version, recovered: true })));
    pull();
  }

  pull();
  return {
    pull,
    /** Returns the title that the edit was made on. */
    edit(editId, minute) {
      const seen = queued ?? { ...held.get(ID), baseVersion: held.get(ID).version };
      const updatedAt = new Date(minute * 60_000).toISOString();
      queued = { ...seen, editId, updatedAt, title: String(editId) };
      return seen.title;
    },
    sync() {
      pull();
      if (queued) send([queued]);
      queued = null;
      pull();
    },
    loseReply: () => queued && send([queued]),
    stall: () => (stalled = queued),
    arriveLate: () => stalled && send([stalled]),
  };
}

function play(steps) {
  const server = createOrganization('Brigade');
  server.save({}, 'incidents', [{ id: ID, title: '0', lat: 1, lon: 1 }]);
  const devices = ['a', 'b', 'c'].map((deviceId) => createDevice(server, deviceId));
  const parents = new Map();
  let restore = server.dump();

  steps.forEach(([action, device, minute], index) => {
    if (action === 'dump') restore = server.dump();
    else if (action === 'restore') restore();
    else if (action === 'edit')
      parents.set(`${index + 1}`, devices[device].edit(index + 1, minute));
    else devices[device][action]();
  });
  for (const device of devices) device.sync();

  const builtOn = new Set(parents.values());
  return {
    ends: ['0', ...parents.keys()].filter((title) => !builtOn.has(title)),
    kept: server.pull().incidents.flatMap(({ deleted, title }) => (deleted ? [] : title)),
  };
}

const ACTIONS = [
  'edit',
  'edit',
  'edit',
  'sync',
  'sync',
  'pull',
  'loseReply',
  'stall',
  'arriveLate',
];
const schedules = (actions, lastDevice) =>
  fc.array(fc.tuple(fc.constantFrom(...actions), fc.nat(lastDevice), fc.nat(9)), {
    maxLength: 30,
    size: 'max',
  });

test('every edit that nobody built on is kept, and none twice', () => {
  const holds = (steps) => {
    const { ends, kept } = play(steps);
    for (const title of ends) assert.ok(kept.includes(title), `edit ${title} is lost`);
    assert.equal(new Set(kept).size, kept.length);
  };
  fc.assert(fc.property(schedules(ACTIONS, 2), holds), RUNS);
});

test('a device that edits alone ends with its last edit and no conflict', () => {
  const holds = (steps) => {
    const { ends, kept } = play(steps);
    assert.deepEqual(kept, ends);
  };
  fc.assert(fc.property(schedules(ACTIONS, 0), holds), RUNS);
});

test('a restore from a dump loses no edit', () => {
  const holds = (before, after) => {
    const { ends, kept } = play([...before, ['restore'], ...after]);
    for (const title of ends) assert.ok(kept.includes(title), `edit ${title} is lost`);
  };
  fc.assert(
    fc.property(
      schedules([...ACTIONS, 'dump'], 2),
      schedules([...ACTIONS, 'dump', 'restore'], 2),
      holds,
    ),
    RUNS,
  );
});

test("a write of the server's own fields neither conflicts with an edit nor beats it", () => {
  const server = createOrganization('Brigade');
  const [{ version }] = server.save({}, 'documents', [{ id: ID, title: 'Plan', folder: '' }]);
  server.save({}, 'documents', [{ id: ID, pageCount: 3 }]);
  const rename = { id: ID, baseVersion: version, title: 'Site', updatedAt: '2020-01-01T00:00:00Z' };

  assert.equal(server.push(ADMIN, pushBody.parse({ documents: [rename] }))[0].status, 'applied');
  const [{ title, pageCount }] = server.pull().documents;
  assert.deepEqual([title, pageCount], ['Site', 3]);
});

/** A server with one record. Each `edit` is made on its first version, a minute after the last. */
function openRecord(collection, fields) {
  const server = createOrganization('Brigade');
  const [{ version: baseVersion }] = server.save({}, collection, [{ ...fields, id: ID }]);
  let editId = 0;
  return {
    edit(deviceId, set, was) {
      const updatedAt = new Date(++editId * 60_000).toISOString();
      const sent = {
        id: ID,
        baseVersion,
        editId,
        updatedAt,
        ...set,
        was: { deleted: false, ...was },
      };
      return server.push(ADMIN, pushBody.parse({ deviceId, [collection]: [sent] }))[0];
    },
    live: () => server.pull()[collection].filter(({ deleted }) => !deleted),
  };
}

test('an edit that does not fit the merged record is refused, and leaves no copy', () => {
  const town = { name: 'Town', bbox: [9, 48, 9.1, 48.1], minZoom: 0, maxZoom: 14 };
  const { edit, live } = openRecord('regions', town);
  edit('a', { maxZoom: 8 }, { maxZoom: 14 });
  const before = live();
  const older = { minZoom: 10, maxZoom: 12, updatedAt: new Date(0).toISOString() };
  const { reason } = edit('b', older, { minZoom: 0, maxZoom: 14 });
  assert.deepEqual([reason, live()], ['invalid', before]);
});

test('what lost only to a delete comes back, whoever restores the record first', () => {
  for (const order of ['ab', 'ba']) {
    const { edit, live } = openRecord('hydrants', { lat: 1, lon: 1, kind: 'pillar', flowLpm: 800 });
    edit('b', { deleted: true });
    edit('a', { flowLpm: 900, updatedAt: new Date(0).toISOString() }, { flowLpm: 800 });
    for (const device of order) edit(device, { deleted: false }, { deleted: true });
    assert.deepEqual(map(live(), 'flowLpm'), [900], order);
  }
});

test('a whole record that is pushed on a result’s version undoes nothing merged into that', () => {
  const server = createOrganization('Brigade');
  const [pulled] = server.save({}, 'hydrants', [{ lat: 1, lon: 1, kind: 'pillar', status: 'ok' }]);
  const whole = { ...pulled, earlier: [pulled.version], baseVersion: pulled.version };
  const push = (deviceId, edit) =>
    server.push(ADMIN, pushBody.parse({ deviceId, hydrants: [{ ...whole, ...edit }] }))[0];
  push('other', { editId: 1, status: 'defect' });
  const { version } = push('of 1.0', { editId: 1, ref: 'H-1' });
  push('of 1.0', { editId: 2, ref: 'H-2', baseVersion: version });
  const left = server.pull().hydrants.map(({ status, ref }) => `${ref} ${status}`);
  assert.deepEqual(left, ['H-2 defect']);
});

test('a sender who knows no outlines changes an outlined region only by another bbox', () => {
  const server = createOrganization('Brigade');
  const town = { name: 'Town', bbox: [9, 48, 9.1, 48.1], minZoom: 0, maxZoom: 10 };
  const [{ id, version }] = server.save({}, 'regions', [town]);
  const push = (fields) =>
    server.push(ADMIN, pushBody.parse({ regions: [{ id, baseVersion: version, ...fields }] }))[0];
  const left = () => server.pull().regions.map((one) => [one.name, one.outline?.type, one.bbox[2]]);
  const ring = [
    [9, 48],
    [9.2, 48],
    [9.2, 48.2],
    [9, 48],
  ];
  push({ outline: { type: 'Polygon', coordinates: [ring] } });
  const renamed = push({ ...town, name: 'City' });
  assert.deepEqual(left(), [['City', 'Polygon', 9.2]]);
  push({ baseVersion: renamed.version, bbox: [9, 48, 9.3, 48.3] });
  assert.deepEqual(left(), [['City', undefined, 9.3]]);
});

test('a record that an app of 1.0 has returned gets the fields that it did not know', () => {
  const server = createOrganization('Brigade');
  const push = (edit) => server.push(ADMIN, pushBody.parse({ objects: [{ id: ID, ...edit }] }))[0];
  const lost = { name: 'Depot', lat: 1, lon: 1, baseVersion: 7, recovered: true };
  push({ baseVersion: push(lost).version, peopleByDay: 30 });
  const whole = { ...lost, hazardNote: 'Gas', peopleByDay: 20 };
  assert.equal(push(whole).version, push(whole).version);
  const left = server.pull().objects.map((one) => [one.hazardNote, one.peopleByDay]);
  assert.deepEqual(left, [['Gas', 30]]);
});

test('a value that is not valid does not get in by way of `was`', () => {
  const { edit, live } = openRecord('hydrants', { lat: 1, lon: 1, kind: 'pillar' });
  edit('a', { lat: 2, lon: 2 }, { lat: 1, lon: 1 });
  const { reason } = edit('a', { lat: 3 }, { lat: 2, lon: '2,0' });
  assert.deepEqual([reason, map(live(), 'lon')], ['invalid', [2]]);
});

test('whatever is sent as an edit gets a result of its own', () => {
  const fields = ['baseVersion', 'recovered', 'deleted', 'updatedAt', 'incidentId', 'documentIds'];
  const edit = fc.dictionary(fc.constantFrom(...fields, 'bbox', 'geometry'), fc.jsonValue());
  const edits = fc.array(
    fc.oneof(
      fc.jsonValue(),
      edit.map((rest) => ({ id: ID, ...rest })),
    ),
  );
  const holds = (collection, sent) => {
    const push = pushBody.parse({ [collection]: sent });
    assert.equal(createOrganization('Brigade').push(ADMIN, push).length, sent.length);
  };
  fc.assert(fc.property(fc.constantFrom(...COLLECTION_NAMES), edits, holds), RUNS);
});
