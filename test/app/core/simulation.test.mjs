// Real sync clients and the real merge rule under seeded faults, in memory and on virtual time.
// SYNC_SCHEDULES sets how many schedules run, and SYNC_FIRST_SEED the seed of the first.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { test } from 'node:test';
import { Worker } from 'node:worker_threads';
import chunk from 'lodash/chunk.js';
import { seedsFrom } from './simulation/dice.mjs';

const LEAST_FOR_A_THREAD = 50;
const REPLAYED = 4;

async function outcomesOf(workerData) {
  const worker = new Worker(new URL('./simulation/inMemory.mjs', import.meta.url), { workerData });
  const [outcomes] = await once(worker, 'message');
  await worker.terminate();
  return outcomes;
}

const seeds = seedsFrom(process.env.SYNC_SCHEDULES ?? 48);
const share = Math.max(LEAST_FOR_A_THREAD, Math.ceil(seeds.length / availableParallelism()));

const outcomes = (await Promise.all(chunk(seeds, share).map(outcomesOf))).flat();

test(`${seeds.length} schedules end with all devices equal and no field lost`, () => {
  const failures = outcomes.flatMap(({ failure }) => failure ?? []);
  assert.equal(failures.length, 0, failures.join('\n\n'));
});

test('a seed ends with the same records, ids and times, whatever ran before it', async () => {
  const again = await outcomesOf(seeds.slice(0, REPLAYED).reverse());
  assert.deepEqual(again.reverse(), outcomes.slice(0, REPLAYED));
});
