import { location } from '../../src/device/location.js';
import { gps, tasks } from '../doubles/sensors.js';

jest.mock('expo-location', () => require('../doubles/sensors.js').expoLocation);
jest.mock('expo-task-manager', () => require('../doubles/sensors.js').expoTaskManager);
jest.useFakeTimers();

const NOTICE = { title: 'Guiding', body: 'Directions go on' };
const settle = () => jest.advanceTimersByTimeAsync(0);
const batch = (...latitudes) => ({
  data: { locations: latitudes.map((latitude) => ({ coords: { latitude, longitude: 8 } })) },
});

test('a watch that is begun again at once reports the newest of each batch, and never pauses', async () => {
  const heard = [];
  location.watchInBackground(() => {}, NOTICE)();
  const stop = location.watchInBackground(({ lat }) => heard.push(lat), NOTICE);
  await settle();
  expect([...tasks.registered.values()]).toMatchObject([
    { pausesUpdatesAutomatically: false, foregroundService: { notificationTitle: 'Guiding' } },
  ]);
  for (const body of [batch(50, 51), { data: null, error: { code: 0 } }, batch(52)])
    tasks.deliver(body);
  stop();
  await settle();
  expect([heard, tasks.registered.size]).toEqual([[51, 52], 0]);
});

test('timers run through a long drive with the screen off, and on when positions stop', async () => {
  const stop = location.watchInBackground(() => {}, NOTICE);
  await settle();
  let pauses = 0;
  for (let second = 0; second < 25 * 60; second += 10) {
    tasks.deliver(batch(50));
    await jest.advanceTimersByTimeAsync(10_000);
    if (!tasks.timersRun()) pauses++;
  }
  expect(pauses).toBeLessThanOrEqual(2);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(tasks.timersRun()).toBe(true);
  stop();
  await settle();
  expect(tasks.unfinished()).toBe(0);
});

test('a task that is left from a crash ends itself, and a refused start does no harm', async () => {
  for (const name of tasks.defined.keys()) tasks.registered.set(name, {});
  tasks.deliver(batch(50));
  await settle();
  expect(tasks.registered.size).toBe(0);

  gps.status = 'denied';
  location.watchInBackground(() => {}, NOTICE)();
  await settle();
  expect(tasks.registered.size).toBe(0);
});
