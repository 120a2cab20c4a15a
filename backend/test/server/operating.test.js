import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { describe, test } from 'node:test';
import { runOperatorScript } from '../../../dev/machine/backend.mjs';
import { startNode } from '../../../dev/machine/processes.mjs';
import { readConfig } from '../../src/config/index.js';
import { clientOf, listen, signIn, until } from '../support/index.js';
import { aLayerFile, anIncident } from '../support/samples.js';
import { openSite } from './processes.js';

const DATABASE_URL = 'postgres://cordon@localhost/cordon';
const idsOf = (records) => records.map(({ id }) => id);

/** Pushes from several senders at once, and calls `interrupt` in the thick of it. */
async function acknowledgedAround(client, interrupt) {
  const acknowledged = [];
  async function keepPushing() {
    for (;;) acknowledged.push(...idsOf(await client.push({ incidents: [anIncident()] })));
  }
  const senders = Promise.allSettled([keepPushing(), keepPushing(), keepPushing()]);
  await until(() => acknowledged.length >= 10);
  await interrupt();
  await senders;
  return acknowledged;
}

describe('the server as a process', { concurrency: true }, () => {
  test('names a missing or wrong setting, and does not start', async () => {
    const server = startNode(['backend/server.js'], { env: { DATABASE_URL, JWT_SECRET: '' } });
    assert.equal(await server.ended, 1);
    assert.match(server.output(), /^JWT_SECRET is not set.*\n$/);

    assert.throws(() => readConfig({}), /DATABASE_URL is not set/);
    for (const name of ['PORT', 'TRUST_PROXY', 'CORS_ORIGINS', 'LOG_LEVEL', 'DATABASE_POOL']) {
      assert.throws(() => readConfig({ DATABASE_URL, [name]: 'yes' }), new RegExp(`${name} must`));
    }
  });

  test('two start together, share everything, and lose nothing when stopped', async (t) => {
    const site = await openSite(t);
    const [one, other] = await Promise.all([site.start(), site.start()]);
    const logs = () => one.output() + other.output();
    assert.equal(logs().match(/Applied migration 001/g).length, 1);

    const atOne = await site.addAdmin(one);
    const atOther = clientOf(other.url, atOne.token);
    const line = listen(other, atOne.token);
    await line.next();
    const incident = anIncident();
    await atOne.push({ incidents: [incident] });
    assert.deepEqual(idsOf((await line.next()).records.incidents), [incident.id]);
    await atOne.get('/geocode?q=Hidden+Lane+7');
    await atOne.get('/Hidden');

    const acknowledged = [
      ...(await acknowledgedAround(atOne, () => one.stop('SIGKILL'))),
      ...(await acknowledgedAround(atOther, () => other.stop('SIGTERM'))),
    ];
    assert.equal(await other.ended, 0);
    const kept = idsOf((await clientOf((await site.start()).url, atOne.token).pull()).incidents);
    assert.ok(acknowledged.every((id) => kept.includes(id)));

    assert.match(logs(), /GET \/geocode 200/);
    for (const secret of ['Hidden', atOne.password, atOne.token])
      assert.ok(!logs().includes(secret));
  });

  const skip = spawnSync('pg_dump', ['--version']).error && 'pg_dump is not on the PATH';

  test(
    'a dump restored into a new database serves the same data and files',
    { skip },
    async (t) => {
      const site = await openSite(t);
      const admin = await site.addAdmin(await site.start());
      const file = aLayerFile('x'.repeat(600_000));
      const { remoteKey } = (await admin.post('/admin/documents?filename=a.geojson', file)).body;
      await admin.push({ incidents: [anIncident()] });
      const dumped = await admin.pull();
      const input = execFileSync('pg_dump', ['--format=custom', site.database.url]);
      await admin.push({ incidents: [anIncident({ title: 'After the dump' })] });
      const later = await admin.pull(dumped.cursor);

      const newSite = await openSite(t, site.JWT_SECRET);
      execFileSync('pg_restore', ['--no-owner', '--dbname', newSite.database.url], { input });
      const server = await newSite.start();
      const device = clientOf(server.url, admin.token);
      const { reset, incidents } = await device.pull(later.cursor);
      assert.deepEqual([reset, incidents], [true, dumped.incidents]);
      assert.deepEqual((await device.get(`/documents/${remoteKey}`)).body, JSON.parse(file));

      const [lost] = later.incidents;
      await device.push({ incidents: [{ ...lost, baseVersion: lost.version, recovered: true }] });
      const titles = (await device.pull()).incidents.map(({ title }) => title);
      assert.deepEqual(titles, ['Barn fire', 'After the dump']);

      await runOperatorScript(newSite.database.name, 'reset-password', ['Chief'], 'a new password');
      assert.equal((await signIn(server, 'chief', 'a new password')).user.role, 'admin');
    },
  );
});
