import Mapbox from '@rnmapbox/maps';
import { Platform } from 'react-native';
import { createMapPacks } from '../../src/device/mapPacks.js';
import { downloadPack } from '../../src/services/regions/downloadPack.js';
import { createPackSource } from '../../src/services/regions/packs.js';
import { EXPECTED_OF_MAP_PACKS, observeMapPacks } from '../contract/mapPacks.mjs';
import { loadSteadily, restartMapbox, tileStore } from '../doubles/mapboxOffline.js';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { mapboxToken: 'pk.test' } } }));
jest.mock('@rnmapbox/maps', () =>
  Object.assign(require('../doubles/mapboxOffline.js'), {
    default: { setAccessToken: jest.fn(), setTelemetryEnabled: jest.fn() },
  }),
);

const STYLES = { day: 'mapbox://styles/a/day', night: 'mapbox://styles/a/night' };
const AREA = { bbox: [8, 50, 8.1, 50.2], minZoom: 0, maxZoom: 16 };
const PACK = { name: 'town', styleUrl: STYLES.day, ...AREA };
const WHOLE = { required: 4, completed: 4, errored: 0, bytes: 4000 };

let mapPacks;

/** What `work` resolves or rejects with, once its timers have run. */
async function outcomeOf(work) {
  const outcome = work.catch((error) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

function download({ pack = PACK, abortAfterMs, onLateError } = {}) {
  const control = new AbortController();
  if (abortAfterMs) setTimeout(() => control.abort(), abortAfterMs);
  return outcomeOf(
    downloadPack(mapPacks, pack, {
      signal: control.signal,
      patienceMs: 30_000,
      onCounts() {},
      onLateError,
    }),
  );
}

const reportOnce = (counts) => (load) =>
  load.after(10, () => {
    load.progress(counts);
    load.finish();
  });

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  restartMapbox();
  Object.assign(tileStore, { regions: new Map(), script: null, snapshots: [] });
  mapPacks = createMapPacks();
});

test('it keeps the contract of map packs, with telemetry off', async () => {
  expect(await outcomeOf(observeMapPacks(mapPacks, STYLES.day, AREA.bbox))).toEqual(
    EXPECTED_OF_MAP_PACKS,
  );
  expect(tileStore.loads.size).toBe(0);
  expect(Mapbox.setTelemetryEnabled.mock.calls).toEqual([[false]]);
});

test('a region gets a pack for each style, north-east corner first, and iOS draws each once', async () => {
  const keepAwake = { hold: () => () => {} };
  const device = { mapPacks, keepAwake, clock: Date, config: { mapStyles: STYLES } };
  const choices = { amend: jest.fn() };
  const source = createPackSource({ device, choices });
  const options = { signal: new AbortController().signal, tries: 0, onProgress() {} };
  const [files, sizes] = [source.packsOf('town', AREA), {}];
  for (const pack of files) sizes[pack.path] = await outcomeOf(source.fetch(pack, options));
  source.switchTo({ id: 'town', region: AREA, files }, (path) => sizes[path]);
  expect(choices.amend.mock.calls).toMatchObject([['town', { held: { bytes: 4000 } }]]);
  const created = [...tileStore.regions.values()].map((region) => region.options);
  expect(created).toMatchObject(
    Object.values(STYLES).map((styleURL) => ({ styleURL, minZoom: 0, maxZoom: 16 })),
  );
  expect(
    JSON.parse(created[0].bounds).features.flatMap(({ geometry }) => geometry.coordinates),
  ).toEqual([8.1, 50.2, 8, 50]);
  expect(tileStore.snapshots.map(({ styleURL }) => styleURL)).toEqual(
    Platform.OS === 'ios' ? Object.values(STYLES) : [],
  );
});

test.each([{ minZoom: 17 }, { maxZoom: undefined }, { styleUrl: '{"version":8}' }])(
  '%j, which would crash iOS, never reaches it',
  async (fault) => {
    expect(await download({ pack: { ...PACK, ...fault } })).toMatchObject({ code: 'pack_invalid' });
    expect(tileStore.regions.size).toBe(0);
  },
);

test.each([
  ['nothing in it', { required: 0, completed: 0 }, 'pack_empty'],
  ['errors', { required: 4, completed: 3, errored: 1 }, 'pack_incomplete'],
  ['parts missing', { required: 4, completed: 2 }, 'pack_stalled'],
])('a pack that is complete with %s fails', async (_, counts, code) => {
  tileStore.script = reportOnce(counts);
  expect(await download()).toMatchObject({ code });
});

test('a pack that reports being whole fails when the store holds less', async () => {
  tileStore.script = (load) =>
    load.after(10, () => {
      load.progress(WHOLE);
      load.region.completed = 3;
    });
  expect(await download()).toMatchObject({ code: 'pack_incomplete' });
});

test('an early "complete" at 0 of 0 does not end the listening', async () => {
  tileStore.script = jest.fn((load) => {
    load.after(10, () => load.progress({ required: 0, completed: 0 }));
    loadSteadily(load);
  });
  expect(await download()).toEqual(WHOLE);
  expect(tileStore.script).toHaveBeenCalledTimes(1);
});

test('a style that fails after the tiles are complete is still heard', async () => {
  tileStore.script = (load) => {
    loadSteadily(load);
    setTimeout(() => load.fail('No glyphs'), 5000);
  };
  const onLateError = jest.fn();
  expect(await download({ onLateError })).toEqual(WHOLE);
  expect(onLateError).toHaveBeenCalledWith(new Error('No glyphs'));
});

test('a pack that completes without any event is found whole', async () => {
  tileStore.script = (load) => Object.assign(load.region, WHOLE) && load.finish();
  expect(await download()).toEqual(WHOLE);
});

test('a stalled download is stopped before it is counted, so nothing runs on', async () => {
  tileStore.script = (load) => load.after(10, () => load.progress({ required: 4, completed: 1 }));
  expect(await download()).toMatchObject({ code: 'pack_stalled' });
  expect(tileStore.loads.size).toBe(0);
});

test('a pause is no failure, and the pack resumes under its name after a restart', async () => {
  expect(await download({ abortAfterMs: 120 })).toMatchObject({ code: 'cancelled' });
  expect(tileStore.regions.get('town').completed).toBe(2);
  restartMapbox();
  mapPacks = createMapPacks();
  expect(await download()).toEqual(WHOLE);
});

test('a size past 2.1 GB stays right', async () => {
  tileStore.script = reportOnce({ ...WHOLE, bytes: 3e9 });
  expect(await download()).toMatchObject({ bytes: 3e9 });
});

test('a pack that the phone has lost has no count, though the library still lists it', async () => {
  await download();
  tileStore.regions.clear();
  expect(await mapPacks.count('town')).toBeNull();
});
