import debounce from 'lodash/debounce.js';
import { untilAborted } from '../lifetime.js';
import { coalesce } from '../pacing.js';
import { isUnsent } from './edits.js';
import { createLive } from './live.js';
import { createRetryTimer } from './retryTimer.js';

const ACCOUNT_CHANGED = [4401, 4403];
const PROBE_AFTER_MS = 3000;

/**
 * The state that each event leads to. After any break the device is `behind`: the server may have
 * been restored from a backup, so it must pull before it pushes or applies a live change.
 */
const TRANSITIONS = {
  behind: { pullStarted: 'catchingUp', stop: 'stopped' },
  catchingUp: { pullEnded: 'current', break: 'behind', stop: 'stopped' },
  current: { break: 'behind', stop: 'stopped' },
  stopped: {},
};

/**
 * Decides when to push, pull and upload. Records and files go in lanes of their own, so that a
 * large upload holds no drawing back.
 */
export function createEngine({
  device,
  log,
  signal,
  loading,
  queue,
  puller,
  pushEdits,
  uploadFiles,
  getToken,
  checkAccount,
  onSynced,
  onProblem,
}) {
  let state = 'behind';
  const dispatch = (event) => (state = TRANSITIONS[state][event] ?? state);
  // Aborts when the network goes, so that a dead request does not hold its lane until it times out.
  let link = new AbortController();

  async function catchUp() {
    dispatch('pullStarted');
    await puller.pull(link.signal);
    dispatch('pullEnded');
  }

  /** Gives a function that runs `work`, one run at a time, and resolves to whether it succeeded. */
  function createLane(work) {
    const retry = createRetryTimer(syncNow);
    untilAborted(signal, retry.clear);
    return coalesce(async () => {
      try {
        await loading;
        await work();
        retry.clear();
        return true;
      } catch (error) {
        dispatch('break');
        if (state !== 'stopped') retry.failed();
        log.error('sync failed', error);
        onProblem(error.code === 'cancelled' ? 'offline' : (error.code ?? 'unknown'));
        return false;
      }
    });
  }

  const exchangeRecords = createLane(async () => {
    if (state !== 'current' && queue.all().some(isUnsent)) await catchUp();
    // An edit that trips the server up must not keep the device from pulling.
    const fault = await pushEdits(link.signal).catch((error) => error);
    if (fault && fault.status !== 500) throw fault;
    await catchUp();
    await puller.retireEdits();
    if (fault) throw fault;
    onProblem(null);
    onSynced();
  });
  const sendFiles = createLane(() => uploadFiles(exchangeRecords));

  async function syncNow() {
    const hasFiles = () => queue.all().some((edit) => edit.upload && !edit.rejected);
    const hadFiles = hasFiles();
    if (!(await exchangeRecords())) return false;
    if (!hadFiles && !hasFiles()) return true;
    if (!(await sendFiles()) || !(await exchangeRecords())) return false;
    // Edits of the rows that a file patches can go only after that file's result has been pulled.
    return !queue.all().some(isUnsent) || exchangeRecords();
  }

  function onMessage({ type, ...change }) {
    if (type === 'ready') {
      checkAccount();
      syncNow();
    } else if (type === 'beat' && state === 'current') {
      onSynced();
    } else if (type === 'changed' && state === 'current' && puller.applyLive(change)) {
      onSynced();
    } else if (type === 'changed' && !puller.isAt(change.cursor)) {
      syncNow();
    }
  }

  function onBreak(code) {
    dispatch('break');
    if (ACCOUNT_CHANGED.includes(code)) checkAccount();
    syncNow();
  }

  const live = createLive({ device, signal, getToken, onMessage, onBreak });

  function reconnect() {
    live.reconnect();
    onBreak();
  }

  function onNetwork(connected) {
    if (!connected) {
      link.abort();
      link = new AbortController();
    }
    reconnect();
  }

  const probe = debounce(syncNow, PROBE_AFTER_MS);
  untilAborted(
    signal,
    () => dispatch('stop'),
    probe.cancel,
    device.network.subscribe(onNetwork),
    device.appState.subscribe((active) => active && reconnect()),
  );
  return {
    syncNow,
    reconnect,
    /** Any request that fails shows the device as offline. A sync then finds out whether it is. */
    noteReach: (online) => (online ? probe.cancel() : probe()),
  };
}
