import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash/times.js';
import { makeOrganization } from '../../../backend/test/support/index.js';
import { aHydrant, anIncident, minutesAgo } from '../../../backend/test/support/samples.js';
import { toStreamList } from '../../../domain/sync/streams.js';

const idsOf = (records = []) => records.map(({ id }) => id);
const closedAgo = (hours, fields) => {
  const at = minutesAgo(60 * hours);
  return anIncident({ status: 'closed', createdAt: at, closedAt: at, ...fields });
};
const ask = async (client, path, query) =>
  (await client.get(`${path}?${new URLSearchParams(query)}`)).body;

export function streamsContract(backend) {
  test('the overview names open incidents, the standing records and the last closed', async () => {
    const { admin } = await makeOrganization(backend);
    const open = [1, 2].map((minutes) => anIncident({ createdAt: minutesAgo(minutes) }));
    const [lately, longAgo] = [closedAgo(29 * 24), closedAgo(31 * 24)];
    await admin.push({ incidents: [longAgo, lately, ...open] });
    const first = await ask(admin, '/sync', { overview: true });
    assert.deepEqual(Object.keys(first.latest), [...idsOf(open), 'standing', lately.id]);
    assert.deepEqual(idsOf(first.incidents), idsOf(open));

    const again = { overview: true, since: first.cursor, roster: first.roster };
    const [{ version }] = await admin.push({ hydrants: [aHydrant()] });
    const { latest, incidents } = await ask(admin, '/sync', again);
    assert.deepEqual([latest, incidents], [{ standing: version }, []]);

    const many = times(51, (hours) => closedAgo(hours + 1));
    await admin.push({ incidents: many });
    const { latest: crowded } = await ask(admin, '/sync', again);
    assert.deepEqual(Object.keys(crowded).slice(3), idsOf(many).slice(0, 50));
  });

  test("pages fill streams in the order asked, and hold no other organization's", async () => {
    const [{ admin }, others] = [await makeOrganization(backend), await makeOrganization(backend)];
    const [incident, hydrants] = [anIncident(), times(30, () => aHydrant())];
    await admin.push({ hydrants, incidents: [incident] });
    const pages = [];
    for (
      let rest = [
        [incident.id, 0],
        ['standing', 0],
      ];
      rest.length > 0;
    ) {
      pages.push(await ask(admin, '/sync', { streams: toStreamList(rest), bytes: 2000 }));
      rest = Object.entries(pages.at(-1).reached)
        .filter(([, { more }]) => more)
        .map(([stream, { version }]) => [stream, version]);
    }
    assert.ok(pages.length > 4);
    assert.deepEqual(
      [idsOf(pages[0].incidents), pages[0].reached[incident.id].more],
      [[incident.id], false],
    );
    assert.deepEqual(
      pages.flatMap((page) => idsOf(page.hydrants)),
      idsOf(hydrants),
    );

    const foreign = await ask(others.admin, '/sync', { streams: `${incident.id}.0` });
    assert.deepEqual(Object.keys(foreign), ['cursor', 'reached']);
    for (const query of [{ streams: 'standing' }, { streams: 'standing.0', bytes: 0 }]) {
      assert.equal((await ask(admin, '/sync', query)).error.code, 'invalid');
    }
  });

  test('closed incidents are listed in pages, and found whatever the case and accents', async () => {
    const { commander, member } = await makeOrganization(backend);
    const closed = times(60, (n) => closedAgo(n + 1, { address: `Mühlenstraße ${n + 100}` }));
    await commander.push({ incidents: [anIncident(), ...closed] });
    const first = await ask(member, '/incidents/closed', {});
    const second = await ask(member, '/incidents/closed', { before: first.next });
    assert.deepEqual(idsOf([...first.incidents, ...second.incidents]), idsOf(closed));
    assert.equal(second.next, null);
    const found = await ask(member, '/incidents/closed', { q: '157 MUHLENSTRASSE' });
    assert.deepEqual(idsOf(found.incidents), [closed[57].id]);
  });
}
