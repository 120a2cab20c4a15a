import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { has, ID, NUMBER, TEXT, TIME } from './client.js';

export function incidents({ admin, commander, member, stranger, dispatch }) {
  const raise = (alarm, placed) =>
    dispatch('POST /alarms', alarm).gives(201, { incidentId: ID, placed, repeated: false });
  const repeat = (alarm, incidentId) =>
    dispatch('POST /alarms', alarm).gives(200, { incidentId, repeated: true });
  const partOf = async (id, collection) =>
    (await member('GET /sync').gives(200))[collection].filter((one) => one.incidentId === id);
  async function correct(id, fields) {
    const [{ version }] = await member.pull('incidents', id);
    has(await commander.push('incidents', { id, baseVersion: version, ...fields }), {
      status: 'applied',
    });
  }

  test('an alarm is placed by its address or its position, or not at all', async () => {
    for (const [alarm, lat] of [
      [{ keyword: 'F1', address: 'Mill Street 1', lat: 0, lon: 0, title: '' }, 48],
      [{ keyword: 'F2', address: 'Mill Street 1', lat: '48.5', lon: '9.5', message: null }, 48.5],
      [{ keyword: 'F4', address: 'Mill Street 99' }, null],
    ]) {
      const { keyword, address } = alarm;
      const { incidentId } = await raise(alarm, lat !== null);
      has(await member.pull('incidents', incidentId), [
        { title: keyword, keyword, address, lat, status: 'active', alarmed: true },
      ]);
    }
    await admin('POST /alarms', { keyword: 'F1' }).fails(401, 'unauthorized');
  });

  test('a numbered repeat applies what changed, and leaves a correction', async () => {
    const alarm = { externalId: '2027-0412', keyword: 'F2', title: 'Barn', message: 'Smoke' };
    const { incidentId: id } = await raise(alarm, false);
    await correct(id, { title: 'Stable' });
    await repeat({ ...alarm, keyword: 'F3' }, id);
    has(await member.pull('incidents', id), [{ title: 'Stable', keyword: 'F3' }]);
    has(await partOf(id, 'notes'), [{ text: 'Smoke' }]);
  });

  test('a repeat with an address that is not found is not placed', async () => {
    const alarm = { externalId: '2027-0413', keyword: 'F2' };
    await raise({ ...alarm, address: 'Mill Street 1' }, true);
    await dispatch('POST /alarms', { ...alarm, address: 'Nowhere 4' }).gives(200, {
      placed: false,
    });
  });

  test('credentials that an alarm repeats in its body reach no member', async () => {
    const alarm = { keyword: 'F5', api_key: 'hunter2', sender: { bearer: dispatch.token } };
    await raise(alarm, false);
    const everything = JSON.stringify(await member('GET /sync').gives(200));
    has(everything.match(`hunter2|${dispatch.token}`)?.[0], undefined);
  });

  test('an alarm without a number repeats only while its incident is active', async () => {
    const alarm = { keyword: 'Flood', lat: 48.3, lon: 9.3 };
    const { incidentId: id } = await raise(alarm, true);
    await repeat({ ...alarm, message: 'Rising' }, id);
    has(await partOf(id, 'notes'), [{ text: 'Rising' }]);
    await correct(id, { status: 'closed' });
    await raise(alarm, true);
    const events = (await partOf(id, 'events')).filter(({ subjectId }) => subjectId === id);
    has(events, [
      { action: 'alarmed', at: TIME, actorId: null, actorName: 'Dispatch' },
      { action: 'closed', actorId: commander.user.id },
    ]);
  });

  test('an incident is exported as GeoJSON and as a report', async () => {
    const { id } = (await member('GET /sync').gives(200)).incidents.find(
      ({ title }) => title === 'F3',
    );
    const { features } = await member(`GET /incidents/${id}/situation`).gives(200, {
      type: 'FeatureCollection',
    });
    const expected = {
      incident: [
        'Point',
        {
          title: 'F3',
          keyword: 'F3',
          address: TEXT,
          status: 'active',
          createdAt: TIME,
          closedAt: null,
        },
      ],
      drawing: [
        'LineString',
        { kind: 'line', color: TEXT, stroke: TEXT, updatedAt: TIME, lengthM: NUMBER },
      ],
      symbol: [
        'Point',
        { symbolCode: 'engine', label: 'Engine 1', rotationDeg: 0, updatedAt: TIME },
      ],
      plume: [
        'Polygon',
        { thresholdMgM3: 1, reachM: NUMBER, widthM: NUMBER, cut: false, stability: 'D' },
      ],
    };
    for (const [layer, [type, properties]] of Object.entries(expected)) {
      const feature = features.find((one) => one.properties.layer === layer);
      has(feature, { geometry: { type }, properties: { id: ID, ...properties } }, layer);
    }
    const sign = (await partOf(id, 'events')).find(({ symbolCode }) => symbolCode);
    has(sign, {
      action: 'added',
      subjectId: ID,
      shape: TEXT,
      symbolCode: 'engine',
      text: 'Engine 1',
    });

    const report = `GET /incidents/${id}/report`;
    has(
      String(await member(`${report}?language=de&units=us&timeZone=Europe/Berlin`).gives(200)),
      /^%PDF-/,
    );
    await member(`${report}?timeZone=Mars`).fails(400, 'invalid');
    await stranger(report).fails(404, 'not_found');
    await member(`GET /incidents/${randomUUID()}/situation`).fails(404, 'not_found');
  });
}
