import { location } from '../../src/device/location.js';
import { gps, tasks } from '../doubles/sensors.js';

jest.mock('expo-location', () => require('../doubles/sensors.js').expoLocation);
jest.mock('expo-task-manager', () => require('../doubles/sensors.js').expoTaskManager);

const NOTICE = { title: 'Guiding', body: 'Directions go on' };
const settle = () => new Promise((resolve) => setTimeout(resolve));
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
    await tasks.deliver(body);
  stop();
  await settle();
  expect([heard, tasks.registered.size]).toEqual([[51, 52], 0]);
});

test('a task that is left from a crash ends itself, and a refused start does no harm', async () => {
  for (const name of tasks.defined.keys()) tasks.registered.set(name, {});
  await tasks.deliver(batch(50));
  expect(tasks.registered.size).toBe(0);

  gps.status = 'denied';
  location.watchInBackground(() => {}, NOTICE)();
  await settle();
  expect(tasks.registered.size).toBe(0);
});
