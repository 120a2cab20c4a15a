import { createBackendClient } from '../../services/backendClient.js';
import { closableDevice } from '../../services/storage/closableDevice.js';
import { loadPrefs } from '../../services/storage/prefs.js';
import { SCRATCH } from '../../services/storage/scratch.js';
import { createTransfers } from '../../services/storage/transfers.js';
import { createVault } from '../../services/storage/vault.js';
import { createSyncStores } from '../sync.js';

/**
 * Opens everything that belongs to one signed-in account. After `close()` none of it can reach the
 * server or write to the device, whoever signs in next.
 */
export async function openAccount(core, { user, ownerId, getToken, onRefusal }) {
  const lifetime = new AbortController();
  const { signal } = lifetime;
  const { device, settled } = closableDevice(core.device, signal);
  const onReach = core.connection.getState().report;
  const api = createBackendClient({ device, signal, getToken, onReach, onRefusal });
  await device.files
    .remove(SCRATCH)
    .catch((error) => core.log.error('could not remove old files', error));
  const services = {
    ...core,
    device,
    api,
    user,
    ownerId,
    signal,
    prefs: await loadPrefs({ device, log: core.log, ownerId }),
    vault: createVault(device),
    transfers: createTransfers({ device, api }),
  };
  return {
    services: { ...services, ...createSyncStores(services, getToken) },
    close() {
      lifetime.abort();
      return settled();
    },
  };
}
