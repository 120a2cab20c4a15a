import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { writePbf } from '../../dev/town/writePbf.mjs';
import { distanceM } from '../../domain/geo.js';
import { drawRoads } from '../../test/support/roads.mjs';
import { clientOf, issueKey, jobsDone, makeOrganization, startBackend } from './support/index.js';

const house = (street, number, town) => ({
  'addr:street': street,
  'addr:housenumber': number,
  'addr:city': town,
});
const osm = drawRoads(
  'A  B  C                              D',
  { ABCD: { name: 'Mill Street' } },
  {
    tagged: {
      A: house('Mill Street', '12', 'Upton'),
      B: house('Church Lane', '1', 'Upton'),
      D: house('Church Lane', '1', 'Downham'),
    },
  },
);

const backend = await startBackend();
after(() => backend.close());
const { admin, commander, member } = await makeOrganization(backend);
await admin.post('/admin/map-data', writePbf(osm));
await jobsDone(backend);
const dispatch = clientOf(backend.url, await issueKey(admin, 'alarm'));

async function raise(alarm) {
  const { status, body } = await dispatch.post('/alarms', alarm);
  const { incidents, events } = await member.pull();
  const log = events.filter(({ incidentId }) => incidentId === body.incidentId);
  return { status, ...body, log, incident: incidents.find(({ id }) => id === body.incidentId) };
}

const edit = ({ id, version }, fields) =>
  commander.push({ incidents: [{ id, baseVersion: version, ...fields }] });

test('an alarm with an address becomes an incident there, with its message in the log', async () => {
  const { status, incident, log } = await raise({
    keyword: 'F2',
    address: 'Mill Street 12, Upton',
    message: 'Smoke from the roof',
  });
  assert.equal(status, 201);
  assert.deepEqual([incident.title, incident.status], ['F2', 'active']);
  assert.ok(distanceM(incident, osm.at.A) < 2);
  assert.deepEqual(
    log.map(({ action, text }) => [action, text]),
    [
      ['alarmed', 'F2'],
      ['added', 'Smoke from the roof'],
    ],
  );
});

test('a position counts as dispatch templates send it', async () => {
  const { incident } = await raise({
    keyword: 'H1',
    title: null,
    address: '',
    lat: '48,5',
    lon: '9.25',
    externalId: 7,
  });
  assert.deepEqual([incident.lat, incident.lon], [48.5, 9.25]);
  const zero = await raise({ keyword: 'H2', address: 'Mill Street 12', lat: 0, lon: 0 });
  assert.ok(distanceM(zero.incident, osm.at.A) < 2);
});

test('an unknown, inexact or ambiguous address raises the alarm without a position', async () => {
  for (const address of [
    'Behind the old quarry',
    'Mill Street 99',
    'Church Lane 1',
    'Mill Street 12, Farborough',
    undefined,
  ]) {
    const { status, placed, incident } = await raise({ keyword: 'F1', address });
    assert.deepEqual(
      [status, placed, incident.lat, incident.lon],
      [201, false, null, null],
      address,
    );
  }
});

test('repeats make one incident, also when they arrive together', async () => {
  const replies = await Promise.all(
    ['Mill Street 12', 'mill street  12', 'Mill Street 12'].map((address) =>
      dispatch.post('/alarms', { keyword: 'F3', address }),
    ),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 201]);
  assert.equal(new Set(replies.map(({ body }) => body.incidentId)).size, 1);
});

test('the same call after the close is a new incident, unless it carries the same number', async () => {
  for (const [externalId, repeated] of [
    [undefined, false],
    ['2027-41', true],
  ]) {
    const alarm = { externalId, keyword: 'F4', lat: 48, lon: 9 };
    await edit((await raise(alarm)).incident, { status: 'closed' });
    assert.equal((await raise(alarm)).repeated, repeated);
  }
});

test('a numbered repeat brings what dispatch changed and keeps what the commander corrected', async () => {
  const alarm = {
    externalId: 'A-9',
    keyword: 'F1',
    address: 'Mill Street 12',
    message: 'Bin fire',
  };
  await edit((await raise(alarm)).incident, { lat: 48.001, lon: 9.001 });
  const raised = await raise({ ...alarm, keyword: 'F3', address: 'MILL STREET 12' });
  assert.deepEqual(
    [raised.incident.title, raised.incident.keyword, raised.incident.lat],
    ['F3', 'F3', 48.001],
  );
  assert.equal(raised.log.filter(({ text }) => text === 'Bin fire').length, 1);

  const moved = await raise({ ...alarm, keyword: 'F3', address: 'Church Lane 1, Downham' });
  assert.ok(distanceM(moved.incident, osm.at.D) < 2);
});

test('an alarm without a keyword or with half a position is refused by name', async () => {
  for (const [alarm, field] of [
    [{ address: 'Mill Street 12' }, /keyword/],
    [{ keyword: 'F1', lat: 48 }, /lon/],
  ]) {
    const { status, error } = await raise(alarm);
    assert.equal(status, 400);
    assert.match(error.message, field);
  }
});

test('another organization’s number is no repeat', async () => {
  const other = clientOf(
    backend.url,
    await issueKey((await makeOrganization(backend)).admin, 'alarm'),
  );
  const alarm = { externalId: 'shared', keyword: 'F1' };
  await raise(alarm);
  assert.equal((await other.post('/alarms', alarm)).status, 201);
});
