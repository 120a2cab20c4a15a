import { randomUUID } from 'node:crypto';
import { setImmediate as turn } from 'node:timers/promises';
import { region } from '../../../domain/schemas/regions.js';
import { createMemoryBackend } from '../../backend/index.js';
import { createFakeDevice } from '../../fakes/index.js';
import { openApp, when } from '../support/index.mjs';

const regionAt = (name, west, required) => ({
  id: randomUUID(),
  ...region.parse({
    name,
    bbox: [west, 50, west + 0.06, 50.04],
    minZoom: 0,
    maxZoom: 16,
    required,
  }),
});

export const [CENTER, RIVER, NORTH] = [
  regionAt('Center', 8, true),
  regionAt('River', 8.04, true),
  regionAt('North', 8.2, false),
];

export const heldBoxes = ({ heldAreas }) => heldAreas.map(({ bbox }) => bbox);

const ACCOUNT = { username: 'chief', password: 'a long password' };
const PATIENCE_MS = 300_000;

/** A signed-in device of an organization with three regions, of which the first two overlap. */
export async function openScene(t) {
  const backend = createMemoryBackend();
  const { organization } = backend.addOrganization({ name: 'Brigade', admin: ACCOUNT });
  backend.save(organization.id, 'regions', [CENTER, RIVER, NORTH]);

  const device = createFakeDevice();
  let connected = true;
  Object.assign(device.network, {
    fetch: (...request) =>
      connected
        ? backend.fetch(...request)
        : Promise.reject(new TypeError('Network request failed')),
    openSocket: () => Object.assign(new EventTarget(), { close() {} }),
  });
  const app = await openApp(t, {
    device,
    as: { login: ACCOUNT.username, ...ACCOUNT },
  });
  const state = () => app.regions.getState();
  const downloadOf = ({ id }) => state().downloads[id];

  /** Lets the app work, with `stepMs` of mocked time to each turn, until `test` passes. */
  async function until(test, stepMs) {
    const deadline = performance.now() + PATIENCE_MS;
    while (!test()) {
      if (performance.now() > deadline) throw new Error(`Never true: ${test}`);
      if (stepMs) t.mock.timers.tick(stepMs);
      await turn();
    }
  }

  return {
    app,
    device,
    packs: device.mapPacks,
    state,
    downloadOf,
    until,
    becomes: (one, status, stepMs) => until(() => downloadOf(one).status === status, stepMs),
    running: ({ id }, style = 'day') =>
      until(() => device.mapPacks.current()?.match(`^${id}.*${style}$`)),
    async change({ id }, fields) {
      backend.save(organization.id, 'regions', [{ id, ...fields }]);
      await app.syncNow();
    },
    async changeBoth(...changes) {
      const regions = changes.map(([{ id }, fields]) => ({ id, ...fields }));
      backend.save(organization.id, 'regions', regions);
      await app.syncNow();
    },
    async connect(on) {
      connected = on;
      device.network.setConnected(on);
      await when(app.connection, ({ online }) => online === on);
    },
    async restart() {
      await turn();
      await app.restart();
      await when(app.regions, ({ loaded }) => loaded);
    },
  };
}
