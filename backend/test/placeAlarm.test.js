import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { writePbf } from '../../dev/town/writePbf.mjs';
import { distanceM } from '../../domain/geo.js';
import { gridWithCode } from '../../domain/gridChoices.js';
import { formatNationalGrid } from '../../domain/nationalGrid.js';
import { landmarkTown } from '../../test/support/landmarkTown.mjs';
import { clientOf, issueKey, jobsDone, makeOrganization, sharedBackend } from './support/index.js';

const backend = await sharedBackend();

const { at, ...osm } = landmarkTown();
const { admin, orgId } = await makeOrganization(backend);
await admin.post('/admin/map-data?filename=town.osm.pbf', writePbf(osm));
await jobsDone(backend);
const dispatch = clientOf(backend.url, await issueKey(admin, 'alarm'));

/** Where the alarm's incident stands, or null. */
async function raise(address) {
  const { body } = await dispatch.post('/alarms', {
    externalId: randomUUID(),
    keyword: 'Fire',
    address,
  });
  const incident = (await admin.pull()).incidents.find(({ id }) => id === body.incidentId);
  return body.placed ? incident : null;
}

test('an alarm is placed by a house, a junction, a named place or an object', async () => {
  await admin.push({ objects: [{ id: randomUUID(), name: 'Paint works', ...at(700, 100) }] });
  for (const [address, point] of [
    ['Marktstrasse 38, 2. OG, Altdorf', at(230, 15)],
    ['Marktstrasse Ecke Mühlegasse', at(300, 0)],
    ['Restaurant Trotte', at(310, 250)],
    ['Paint works, Altdorf', at(700, 100)],
  ])
    assert.ok(distanceM(await raise(address), point) < 2, address);
  assert.equal(await raise('Marktstrasse 19'), null);
});

test('a position in the national grid counts once the admin has named the grid', async () => {
  const grid = gridWithCode(2056);
  const address = formatNationalGrid(at(40, 900), grid);
  assert.equal(await raise(address), null);
  await admin.push({ orgSettings: [{ id: orgId, grid }] });
  assert.ok(distanceM(await raise(address), at(40, 900)) < 2);
});
