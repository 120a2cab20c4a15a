// What the tests hold to its limits, and the benchmark publishes. Times are virtual, so they are
// the link's share alone and the same on any machine.
import { syncStateOf } from '../../../src/services/sync/syncState.js';
import { FIRE, openScene } from './scene.mjs';

export const ROUND_TRIP_MS = 600;
export const FAST = { kbit: 100_000, roundTripMs: 20 };
const SLOW = { kbit: 100, roundTripMs: ROUND_TRIP_MS };
const DROPPING = { ...SLOW, drops: true };
const UNDER_WAY_MS = 7000;

async function inScene(trial) {
  const endings = [];
  try {
    return await trial(await openScene({ after: (end) => endings.unshift(end) }));
  } finally {
    endings.forEach((end) => end());
  }
}

/** Each makes a backlog, and gives the function that tells whether it has been worked off. */
const hydrants = (count) => (scene) => {
  scene.addHydrants(count);
  return () => scene.records().hydrants.length === count;
};
const strokesOfOthers = (count) => (scene) => {
  scene.save('drawings', scene.strokes(count));
  return () => scene.records().drawings.length === count;
};
const ownStrokes = (count) => async (scene) => {
  await scene.queueStrokes(count);
  return () => scene.records().drawings.filter(({ version }) => version > 0).length === count;
};

const [manyHydrants, manyStrokes] = [hydrants(12_000), ownStrokes(400)];

export const TRANSFERS = [
  ['Pull 450 kB of strokes at 32 kbit/s', strokesOfOthers(450), { kbit: 32 }],
  ['Pull 12,000 hydrants at 32 kbit/s', manyHydrants, { kbit: 32 }],
  ['Pull 12,000 hydrants at 100 kbit/s with drops', manyHydrants, DROPPING],
  ['Push 400 strokes at 50 kbit/s', manyStrokes, { kbit: 50 }],
  ['Push 400 strokes at 100 kbit/s with drops', manyStrokes, DROPPING],
];

export const BACKLOGS = [
  ['50,000 new hydrants', hydrants(50_000)],
  ['3,000 queued strokes', ownStrokes(3000)],
];

/** The bytes that cross the link, both ways, until a backlog is worked off. */
export const bytesMoved = (makeBacklog, speed) =>
  inScene(async (scene) => {
    const isDone = await makeBacklog(scene);
    const { moved } = scene.connect(speed);
    await scene.time.until(isDone, 300_000);
    return moved.up + moved.down;
  });

/** The milliseconds that three alarms take at 100 kbit/s, and whether the backlog outlasted them. */
export const alarmTimes = (makeBacklog) =>
  inScene(async (scene) => {
    const { app, time, raiseAlarm } = scene;
    const isDone = await makeBacklog?.(scene);
    const rings = raiseAlarm();
    scene.connect(SLOW);
    const onReconnecting = await time.until(rings);

    await time.pass(UNDER_WAY_MS);
    const fromDispatch = await time.until(raiseAlarm());

    await time.pass(UNDER_WAY_MS);
    const { id } = await time.run(app.records.actions.save('incidents', FIRE));
    const sent = await time.until(
      () => syncStateOf(app.records.actions.find('incidents', id)) !== 'local',
    );
    return {
      times: {
        'on reconnecting': onReconnecting,
        'from dispatch': fromDispatch,
        'sent by the device': sent,
      },
      outlasted: !isDone?.(),
    };
  });
