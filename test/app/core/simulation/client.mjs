import noop from 'lodash/noop.js';
import { createBackendClient } from '../../../../src/services/backendClient.js';
import { closableDevice } from '../../../../src/services/storage/closableDevice.js';
import { loadPrefs } from '../../../../src/services/storage/prefs.js';
import { createVault } from '../../../../src/services/storage/vault.js';
import { createConnection } from '../../../../src/stores/connection.js';
import { createStore } from '../../../../src/stores/store.js';
import { createSyncStores } from '../../../../src/stores/sync.js';
import { createFakeDevice } from '../../../fakes/index.js';
import { createFakeNetwork } from '../../../fakes/network.js';
import { when } from '../../support/index.mjs';

const log = { info: noop, error: noop };

/** The app's records and sync on a fake device, without the other stores, which cost most time. */
export async function openClient({ far, url, as: { user, token } }) {
  const whole = createFakeDevice({ network: createFakeNetwork(far), config: { backendUrl: url } });
  const session = createStore({ user }, () => ({ check: noop }));
  const client = { device: whole, stop: noop, restart };

  async function restart() {
    await client.stop();
    const lifetime = new AbortController();
    const { signal } = lifetime;
    const { device, writesEnded } = closableDevice(whole, signal);
    const connection = createConnection({ log });
    const account = { device, log, signal, ownerId: user.id, getToken: async () => token };
    const stores = createSyncStores({
      ...account,
      api: createBackendClient({ ...account, onReach: connection.actions.report, onRefusal: noop }),
      prefs: await loadPrefs(account),
      vault: createVault(device, log),
      connection,
      session,
    });
    function stop() {
      lifetime.abort();
      return writesEnded();
    }
    Object.assign(client, stores, { stop });
    await when(stores.records, ({ loaded }) => Object.values(loaded).every(Boolean));
  }

  await restart();
  return client;
}
