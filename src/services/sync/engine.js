import debounce from 'lodash/debounce.js';
import { untilAborted } from '../lifetime.js';
import { coalesce } from '../pacing.js';
import { isUnsent } from './edits.js';
import { createLive } from './live.js';
import { pull } from './pull.js';
import { push } from './push.js';
import { createRetryTimer } from './retryTimer.js';
import { uploadFiles } from './uploads.js';

const ACCOUNT_CHANGED = [4401, 4403];
const PROBE_AFTER_MS = 3000;

/**
 * Decides when to push and pull. Records and files go in lanes of their own, so that a large
 * upload holds no drawing back. `report` hears `{ syncing, problem, syncedAt }` as they change.
 */
export function createEngine(services) {
  const { device, log, signal, replica, queue, lists, loading, show, report, checkAccount } =
    services;
  const store = () => replica.store().catch((error) => log.error('could not store records', error));
  // Ends with the network link, so that a dead request does not hold its lane until it times out.
  let link = new AbortController();
  const api = {
    ...services.api,
    get: (path, options) => services.api.get(path, { ...options, signal: link.signal }),
    post: (path, body, options) =>
      services.api.post(path, body, { ...options, signal: link.signal }),
  };
  const context = { ...services, api, store };
  // False after any break, in which the server may have been restored from a backup.
  let caughtUp = false;
  let running = 0;

  async function catchUp() {
    const acknowledged = queue.all().filter((edit) => edit.receipt);
    await pull(context);
    caughtUp = true;
    queue.acknowledge(acknowledged, ({ receipt }) => receipt && { ...receipt, pulled: true });
  }

  async function drop(edits) {
    await queue.drop(edits);
    await lists.removeFilesOf(edits);
  }

  /** An edit leaves the queue only when the server's record of it is on the disk. */
  async function settle() {
    await replica.store();
    await lists.rebaseFollowers();
    await drop(queue.all().filter((edit) => edit.receipt?.pulled));
  }

  function lane(work) {
    const retry = createRetryTimer(syncNow);
    untilAborted(signal, retry.clear);
    return coalesce(async () => {
      report({ syncing: ++running > 0 });
      try {
        await loading;
        await work();
        retry.clear();
        return true;
      } catch (error) {
        caughtUp = false;
        if (!signal.aborted) retry.failed();
        log.error('sync failed', error);
        report({ problem: error.code === 'cancelled' ? 'offline' : (error.code ?? 'unknown') });
        return false;
      } finally {
        report({ syncing: --running > 0 });
      }
    });
  }

  const exchange = lane(async () => {
    if (!caughtUp && queue.all().some(isUnsent)) await catchUp();
    const fault = await push(context).catch((error) => error);
    if (fault && fault.status !== 500) throw fault;
    await catchUp();
    await settle();
    if (fault) throw fault;
    report({ problem: null, syncedAt: device.clock.now() });
  });
  const sendFiles = lane(() => uploadFiles(context, exchange));

  async function syncNow() {
    const withFiles = () => queue.all().some((edit) => edit.upload && !edit.rejected);
    const hadFiles = withFiles();
    if (!(await exchange())) return false;
    if (!hadFiles && !withFiles()) return true;
    if (!(await sendFiles()) || !(await exchange())) return false;
    // Edits of a list's rows can go only now that the list has left the queue.
    return !queue.all().some(isUnsent) || exchange();
  }

  function onMessage({ type, since, cursor, records }) {
    if (type === 'ready') {
      checkAccount();
      syncNow();
    } else if (type === 'beat' && caughtUp) {
      report({ syncedAt: device.clock.now() });
    } else if (type === 'changed' && caughtUp && records && since === replica.cursor) {
      show(replica.apply({ ...records, cursor }));
      report({ syncedAt: device.clock.now() });
      store();
    } else if (type === 'changed' && cursor !== replica.cursor) {
      syncNow();
    }
  }

  function onBreak(code) {
    caughtUp = false;
    if (ACCOUNT_CHANGED.includes(code)) checkAccount();
    syncNow();
  }

  const live = createLive({ ...services, onMessage, onBreak });
  function wake() {
    caughtUp = false;
    live.reconnect();
    syncNow();
  }
  function onNetwork(connected) {
    if (!connected) {
      link.abort();
      link = new AbortController();
    }
    wake();
  }
  // Any request that fails shows the device as offline, so this finds out whether it is.
  const probe = debounce(syncNow, PROBE_AFTER_MS);
  untilAborted(
    signal,
    probe.cancel,
    services.connection.subscribe(({ online }) => (online ? probe.cancel() : probe())),
    device.network.subscribe(onNetwork),
    device.appState.subscribe((active) => active && wake()),
  );
  return { syncNow, wake, drop };
}
