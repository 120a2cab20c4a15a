import assert from 'node:assert/strict';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { COLLECTIONS, collectionsWhere } from '../../../../domain/collections.js';
import { spoilLink } from './badLink.mjs';
import { openClient } from './client.mjs';
import { createDice } from './dice.mjs';
import { assertDerived, createLedger } from './ledger.mjs';
import { ALARM, createSteps, DISPATCH } from './steps.mjs';

const WRITTEN = collectionsWhere(({ schema }) => schema);
const STEPS = 10;
const RESTORE_EVERY = 4;

const comparable = (records) =>
  sortBy(records, 'id').map(({ collection, syncState, ...rest }) => rest);

function assertAllEqual(apps, pulled) {
  for (const { records, sync } of apps) {
    const { waiting, rejected } = sync.getState();
    assert.deepEqual([...waiting, ...rejected], []);
    for (const name of WRITTEN) {
      const { conflicts, [name]: live } = records.getState();
      const held = [...live, ...conflicts.filter(({ collection }) => collection === name)];
      assert.deepEqual(comparable(held), comparable(pulled[name].filter((one) => !one.deleted)));
    }
  }
}

async function syncAll(apps) {
  const isDone = async ({ sync }) => (await sync.actions.syncNow()) && !sync.getState().pending;
  for (let round = 0; !(await Promise.all(apps.map(isDone))).every(Boolean); round++) {
    assert.ok(round < 5, 'A device cannot finish on a good link');
  }
}

/**
 * Plays one schedule of three devices. It edits one or two kinds, so that edits meet often, and the
 * seeds go through all kinds in turn. `world` is the backend, in memory or real. Gives its records.
 */
export async function playSchedule(world, seed) {
  const dice = createDice(seed);
  const kinds = uniq([
    WRITTEN[seed % WRITTEN.length],
    ...(dice.below(2) ? [] : [dice.pick(WRITTEN)]),
  ]);
  const org = await world.makeOrganization();
  const { incidentId } = await world.dispatch(org, { ...ALARM, title: 'Fire' });
  const open = (at) =>
    openClient({ far: world.far, url: world.urls[at % world.urls.length], as: org.admin });
  const apps = await Promise.all(range(3).map(open));
  const mends = [];
  const mendLinks = () => mends.splice(0).forEach((mend) => mend());

  try {
    const [stragglers, ledger] = [[], createLedger()];
    const scene = { dice, world, org, kinds, incidentId, stragglers, ledger };
    const { create, steps } = createSteps(scene);
    for (const collection of kinds) await create(apps[0], collection);
    await syncAll(apps);
    for (const { device } of apps)
      mends.push(spoilLink(device.network, { ...scene, dice: createDice(dice.below(1e6)) }));
    const play = async () => {
      for (let step = 0; step < STEPS; step++) {
        await dice.pick(steps)(dice.pick(apps));
        await world.wait(dice.below(200));
      }
      await world.written();
    };
    const connect = (on) => apps.forEach(({ device }) => device.network.setConnected(on));

    await play();
    // These clients download no files, and so could not return those of others.
    const restores = !dice.below(RESTORE_EVERY) && !kinds.some((name) => COLLECTIONS[name].upload);
    const restore = restores && (await world.dump(org.orgId));
    await play();
    if (restore) {
      connect(false);
      await restore();
    }
    await play();

    mendLinks();
    connect(true);
    await syncAll(apps);
    await Promise.all(stragglers.map((deliver) => deliver()));
    // The server's reading of an uploaded file changes its record.
    await world.jobsDone();
    await syncAll(apps);

    const pulled = await org.admin.pull();
    // What only the server knew is gone with a restore.
    ledger.assertNothingLost(pulled, ({ author }) => restore && author === DISPATCH);
    ledger.library.assertWhole(pulled);
    for (const name of kinds) {
      const kept = new Set(pulled[name].filter(({ keptFrom }) => keptFrom).map(({ id }) => id));
      for (const record of pulled[name].filter(({ deleted }) => !deleted)) {
        assertDerived(name, record);
        const { conflictOf } = record;
        const isJudged = conflictOf && !restore && !kept.has(conflictOf);
        // Two moves of one folder conflict though each is a record of its own.
        if (isJudged && name !== 'folderMoves') ledger.assertNoNeedlessCopy(name, record);
      }
    }
    assertAllEqual(apps, pulled);
    const restarted = dice.pick(apps);
    restarted.device.network.setConnected(false);
    await restarted.restart();
    assertAllEqual([restarted], pulled);
    return pulled;
  } finally {
    mendLinks();
    await Promise.all(apps.map((app) => app.stop()));
  }
}
