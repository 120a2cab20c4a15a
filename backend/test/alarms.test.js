import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { writePbf } from '../../dev/town/writePbf.mjs';
import { distanceM } from '../../domain/geo.js';
import { drawRoads } from '../../test/support/roads.mjs';
import { clientOf, issueKey, jobsDone, makeOrganization, sharedBackend } from './support/index.js';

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

const backend = await sharedBackend();
const { admin, commander, member } = await makeOrganization(backend);
await admin.post('/admin/map-data', writePbf(osm));
await jobsDone(backend);
const key = await issueKey(admin, 'alarm');
const dispatch = clientOf(backend.url, key);

async function send(bytes, type = 'application/json') {
  const headers = { Authorization: `Bearer ${key}`, ...(type && { 'Content-Type': type }) };
  const reply = await fetch(`${backend.url}/alarms`, { method: 'POST', headers, body: bytes });
  const [status, body] = [reply.status, await reply.json()];
  const { incidents, events } = await member.pull();
  const log = events.filter(({ incidentId }) => incidentId === body.incidentId);
  return { status, ...body, log, incident: incidents.find(({ id }) => id === body.incidentId) };
}

const raise = (alarm) => send(JSON.stringify(alarm));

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

test('no content is refused, and what is passed over stays in the log', async (t) => {
  const FORM = 'application/x-www-form-urlencoded';
  const json = JSON.stringify;
  const latin = (text) => Buffer.from(text, 'latin1');
  const multipart = new FormData();
  multipart.set('keyword', 'Öl 2');
  // prettier-ignore
  const cases = {
    'a long message': [[json({ keyword: 'L1', message: `${'a'.repeat(1999)}🔥Z` })], { message: 'a'.repeat(1999) }, '🔥Z'],
    'a numeric keyword': [[json({ keyword: 112 })], { keyword: '112', title: '112' }],
    'an empty keyword': [[json({ keyword: '', message: 'Smoke\nin the hall' })], { title: 'Smoke' }],
    'half a position': [[json({ keyword: 'P1', lat: 48 })], { lat: null }, 'lat: 48'],
    'a position off the earth': [[json({ keyword: 'P2', lat: 480, lon: 9 })], { lat: null }, 'lat: 480'],
    'other fields': [[json({ Keyword: 'U1', units: ['E1'] })], { keyword: 'U1' }, 'units: ["E1"]'],
    'a form': [['keyword=%C3%96l+1&lat=48,5&lon=9&drill=1', FORM], { keyword: 'Öl 1', lat: 48.5, drill: true }],
    'a multipart form': [[multipart, null], { keyword: 'Öl 2' }],
    'JSON declared as a form': [[json({ keyword: 'a=b', priority: 1 }), FORM], { keyword: 'a=b', priority: 'high' }],
    'Windows-1252': [[latin('{"keyword":"\xd6l \x96 3"}'), 'application/json; charset=windows-1252'], { keyword: 'Öl – 3' }],
    'a form in Windows-1252': [['keyword=%D6l+4', `${FORM}; charset=windows-1252`], { keyword: 'Öl 4' }],
    'an unknown charset': [[json({ keyword: 'C1' }), 'text/plain; charset=x'], { keyword: 'C1' }],
    'broken JSON': [['{"keyword": "F2 "big"", "lat": 48,5, "lon": 9, "message": "a\nb",}'], { keyword: 'F2 "big"', lat: 48.5, message: 'a\nb' }, '"lat": 48,5'],
    'JSON cut short': [['{"keyword": "S1", "lat": 48.5, "lon": 9.2'], { keyword: 'S1', lat: null }, '"lon": 9.2'],
    'JSON beyond repair': [['{\n keyword: R1'], { title: 'keyword: R1', message: '{\n keyword: R1' }],
    'plain text': [['Barn fire, 50% down\0', FORM], { title: 'Barn fire, 50% down' }],
    'deep JSON': [[`{"keyword":"D1","x":${'['.repeat(9000)}${']'.repeat(9000)}}`], { status: 'active' }, 'D1'],
    nothing: [[''], { title: 'Alarm', drill: false }],
  };
  for (const [name, [request, fields, logged = '']] of Object.entries(cases))
    await t.test(name, async () => {
      const { status, incident, log } = await send(...request);
      assert.equal(status, 201);
      assert.deepEqual(incident, { ...incident, ...fields });
      assert.ok(log.some(({ text }) => text.includes(logged)));
    });
});

test('a repeat says what it changed, and one that changes nothing is no update', async () => {
  const alarm = { externalId: 'B-1', keyword: 'F1', address: 'Mill Street 12', message: 'Smoke' };
  const first = (await raise(alarm)).incident;
  assert.deepEqual((await raise({ ...alarm, drill: false })).incident, first);
  const { incident } = await raise({ ...alarm, keyword: 'F3', message: '2 persons missing' });
  assert.equal(incident.message, '2 persons missing\nSmoke');
  assert.deepEqual(incident.update.changed, ['keyword', 'message']);
  assert.equal(incident.update.formerKeyword, 'F1');
});

test('a repeat reopens a closed incident, without a conflict', async () => {
  const alarm = { externalId: 'B-2', keyword: 'F1' };
  await edit((await raise(alarm)).incident, { status: 'closed' });
  const { incident, log } = await raise(alarm);
  assert.deepEqual([incident.status, incident.closedAt], ['active', null]);
  assert.deepEqual(incident.update.changed, ['status']);
  assert.deepEqual(
    log.map(({ action }) => action),
    ['alarmed', 'closed', 'reopened'],
  );
});

test('an address that cannot be placed keeps the position, and a position keeps the address', async () => {
  const alarm = { externalId: 'B-3', keyword: 'F1' };
  await raise({ ...alarm, address: 'Mill Street 12' });
  const reworded = (await raise({ ...alarm, address: 'Behind the mill' })).incident;
  assert.ok(distanceM(reworded, osm.at.A) < 2);
  assert.deepEqual([reworded.inDoubt, reworded.update.changed], [true, ['address']]);
  const { incident } = await raise({ ...alarm, lat: 48, lon: 9 });
  assert.deepEqual(
    [incident.address, incident.lat, incident.inDoubt],
    ['Behind the mill', 48, false],
  );
});

test('a real alarm is no repeat of a drill at the same address', async () => {
  const alarm = { keyword: 'F7', address: 'Mill Street 12' };
  const drill = await raise({ ...alarm, drill: 'yes' });
  const real = await raise(alarm);
  assert.deepEqual([drill.incident.drill, real.incident.drill, real.status], [true, false, 201]);
});

test('incidents from dispatch and from devices share one count, and keep their numbers', async () => {
  const made = () => ({
    incidents: [{ id: randomUUID(), title: 'Tree', lat: 48, lon: 9, number: 1 }],
  });
  const [{ incident }] = await Promise.all([
    raise({ keyword: 'N1' }),
    commander.push(made()),
    admin.push(made()),
  ]);
  await edit(incident, { title: 'Renamed', number: 1 });
  const { incidents } = await member.pull();
  const numbers = incidents.filter(({ conflictOf }) => !conflictOf).map(({ number }) => number);
  assert.deepEqual(
    numbers.sort((a, b) => a - b),
    numbers.map((_, nth) => nth + 1),
  );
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
