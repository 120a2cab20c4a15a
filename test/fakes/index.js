import { createHash, randomUUID } from 'node:crypto';
import { createFakeFiles } from './files.js';
import { createMapPacks } from './mapPacks.js';
import { createFakeNetwork } from './network.js';
import { createFakePicker } from './picker.js';
import { createFakeBiometrics, createFakeCompass, createFakeLocation } from './sensors.js';
import { createFakeSecrets, createFakeStorage } from './storage.js';
import { createFakeClock, createFakeSystem } from './system.js';

const CONFIG = {
  backendUrl: 'http://127.0.0.1:9',
  mapStyles: { day: 'mapbox://styles/test/day', night: 'mapbox://styles/test/night' },
  mapTileUrl: 'http://127.0.0.1:9/tiles/{z}/{x}/{y}.pbf',
  version: '1.0.0',
  language: 'en',
  usUnits: false,
};

/**
 * A device in memory. `config` is laid over the defaults, and any other override replaces its
 * member. Tests that render hand in `MapView` and `PdfView`. To restart the app, start it again on
 * the same device.
 */
export function createFakeDevice(overrides = {}) {
  const config = { ...CONFIG, ...overrides.config };
  const {
    disk = { freeBytes: 64e9 },
    network = createFakeNetwork(),
    files = createFakeFiles(disk),
  } = overrides;
  return {
    disk,
    network,
    files,
    storage: createFakeStorage(disk),
    secrets: createFakeSecrets(),
    picker: createFakePicker(files),
    clock: createFakeClock(),
    ids: { next: () => randomUUID() },
    digest: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    biometrics: createFakeBiometrics(),
    location: createFakeLocation(),
    compass: createFakeCompass(),
    mapPacks: createMapPacks(config),
    ...createFakeSystem(),
    ...overrides,
    config,
  };
}
