import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash/times.js';
import { makeOrganization, sharedBackend, until } from '../support/index.js';
import { anIncident } from '../support/samples.js';

const backend = await sharedBackend();

async function withIncident() {
  const { commander, name } = await makeOrganization(backend);
  const [{ id }] = await commander.push({ incidents: [anIncident()] });
  return { name, askForReport: () => commander.get(`/incidents/${id}/report`) };
}

test("one organization's reports take one thread, and hold up no other's", async (t) => {
  const [busy, other] = [await withIncident(), await withIncident()];
  let release;
  const slow = new Promise((resolve) => (release = resolve));
  t.after(() => release());
  const { workers } = backend.context;
  const { run } = workers;
  const begun = [];
  t.mock.method(workers, 'run', async (url, task, report) => {
    begun.push(report.organization);
    if (report.organization === busy.name) await slow;
    return run(url, task, report);
  });

  const many = times(6, busy.askForReport);
  await until(() => begun.length > 0);
  assert.equal((await other.askForReport()).status, 200);
  assert.deepEqual(begun, [busy.name, other.name]);
  release();
  for (const { status } of await Promise.all(many)) assert.equal(status, 200);
});
