import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import range from 'lodash/range.js';
import pg from 'pg';
import { JOBS } from '../../src/jobs/index.js';
import { changeRecords, saveRecord } from '../../src/services/records.js';
import { jobsDone, listen, makeOrganization, startBackend, until } from '../support/index.js';
import { aHydrant } from '../support/samples.js';

let runJob;
JOBS.probe = { run: (_context, data) => runJob(data) };

const one = await startBackend({ env: { LOG_LEVEL: 'silent' } });
const other = await startBackend({ env: one.context.config.env });
const operator = new pg.Client(one.databaseUrl);
await operator.connect();
after(async () => {
  await operator.end();
  await other.close();
  await one.close();
});

const OTHERS = 'pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()';

const cutConnections = () =>
  operator.query(`SELECT pg_terminate_backend(pid) FROM ${OTHERS} AND application_name = 'cordon'`);

const eventually = (work) =>
  until(() =>
    work().then(
      () => true,
      () => false,
    ),
  );

test('two servers run each job once', async () => {
  const ran = [];
  runJob = ({ number }) => ran.push(number);
  await Promise.all(range(20).map((number) => one.context.jobs.send('probe', { number })));
  await jobsDone(one);
  assert.deepEqual(
    ran.sort((a, b) => a - b),
    range(20),
  );
});

test('a running job is taken over once its lease runs out, and a renewal postpones that', async () => {
  const { jobs } = one.context;
  const leases = `pgboss.job WHERE name = 'lease-expired' AND state = 'created' AND id = $1`;
  const leaseOf = async (id) => (await operator.query(`SELECT * FROM ${leases}`, [id])).rows[0];
  const endings = [];
  runJob = () => new Promise((end) => endings.push(end));
  const id = await jobs.send('probe', {}, { retryDelay: 0, retryBackoff: false });
  await until(() => endings.length === 1);

  const first = await leaseOf(id);
  await until(async () => {
    await jobs.renewLease({ name: 'probe', id });
    return (await leaseOf(id)).start_after > first.start_after;
  });
  assert.equal(endings.length, 1);

  await operator.query(
    `UPDATE pgboss.job SET start_after = now() WHERE name = 'lease-expired' AND id = $1`,
    [id],
  );
  await until(() => endings.length === 2);
  for (const end of endings) end();
  await jobsDone(one);
  assert.deepEqual([endings.length, await leaseOf(id)], [2, undefined]);
});

test('a job that was sent in a failed transaction never runs', async () => {
  const ran = [];
  runJob = (data) => ran.push(data);
  const failing = one.context.db.transaction(async (db) => {
    await one.context.jobs.send('probe', {}, { db });
    throw new Error('Changed its mind');
  });
  await assert.rejects(failing, /Changed its mind/);
  await jobsDone(one);
  assert.deepEqual(ran, []);
});

test('a cursor never passes a transaction that commits late', async () => {
  const { orgId, member } = await makeOrganization(one);
  const [slow, quick] = [aHydrant(), aHydrant()];
  let second, meanwhile;
  await changeRecords(one.context, { orgId }, async (batch) => {
    await batch.save('hydrants', [slow]);
    second = saveRecord(other.context, { orgId }, 'hydrants', quick);
    const waiting = `SELECT FROM ${OTHERS} AND wait_event_type = 'Lock'`;
    await until(async () => (await operator.query(waiting)).rowCount);
    meanwhile = await member.pull();
  });
  await second;
  const { hydrants } = await member.pull(meanwhile.cursor);
  assert.deepEqual(
    hydrants.map(({ id }) => id),
    [slow.id, quick.id],
  );
});

test('of two admins who disable each other at once, one stays', async () => {
  const { admin, member } = await makeOrganization(one);
  await admin.patch(`/admin/users/${member.user.id}`, { role: 'admin' });
  const replies = await Promise.all([
    admin.patch(`/admin/users/${member.user.id}`, { active: false }),
    member.patch(`/admin/users/${admin.user.id}`, { active: false }),
  ]);
  assert.equal(replies.filter(({ status }) => status === 200).length, 1);
});

test('after its connections are cut, service returns and sockets hear what they missed', async () => {
  const { orgId, admin, commander, member } = await makeOrganization(one);
  const [staying, leaving] = [listen(other, commander.token), listen(other, member.token)];
  await Promise.all([staying.next(), leaving.next()]);
  // Without a notice, as if the listening connection had been down at that moment.
  await operator.query('UPDATE users SET active = false WHERE id = $1', [member.user.id]);

  const interrupted = changeRecords(one.context, { orgId }, async (batch) => {
    await batch.save('hydrants', [aHydrant()]);
    await cutConnections();
    await batch.db.query('SELECT pg_sleep(60)');
  });
  await assert.rejects(interrupted);

  const hydrant = aHydrant();
  await eventually(() => admin.push({ hydrants: [hydrant] }));
  assert.deepEqual(await leaving.next(), { closed: 4403 });
  const heard = await staying.next();
  const { cursor, hydrants } = await until(() => admin.pull().catch(() => null));
  assert.deepEqual([heard.cursor, hydrants.map(({ id }) => id)], [cursor, [hydrant.id]]);
});

test('a job during which the connections are cut is not run again', async () => {
  let runs = 0;
  runJob = () => cutConnections().then(() => (runs += 1));
  await operator.query(`INSERT INTO pgboss.job (name) VALUES ('probe')`);
  await operator.query(`NOTIFY cordon, '{"topic":"job probe"}'`);
  await eventually(() => jobsDone(one));
  assert.equal(runs, 1);
});
