import { test } from 'node:test';
import { createFakeDevice } from '../fakes/index.js';
import { DEVICE_CONTRACT } from './device.mjs';

for (const [title, check] of Object.entries(DEVICE_CONTRACT)) {
  test(`fake device: ${title}`, () => {
    const device = createFakeDevice();
    return check(device, (freeBytes) => Object.assign(device.disk, { freeBytes }));
  });
}
