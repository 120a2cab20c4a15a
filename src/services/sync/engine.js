import debounce from 'lodash/debounce.js';
import { untilAborted } from '../lifetime.js';
import { coalesce } from '../pacing.js';
import { createLive } from './live.js';
import { createRetryTimer } from './retryTimer.js';

const ACCOUNT_CHANGED = [4401, 4403];
const PROBE_AFTER_MS = 3000;
const DEFERRED_MS = 5000;

/**
 * The state that each event leads to. After any break the device is `unsure`: the server may have
 * been restored from a backup, so it must look before it pushes or applies a live change.
 */
const TRANSITIONS = {
  unsure: { lookStarted: 'looking', stop: 'stopped' },
  looking: { lookEnded: 'inTouch', break: 'unsure', stop: 'stopped' },
  inTouch: { break: 'unsure', stop: 'stopped' },
  stopped: {},
};

/**
 * Decides when to look for news, pull, push and upload. Each has a lane of its own, as has the push
 * of an alarm, so that no backlog holds back what is more urgent.
 */
export function createEngine({
  device,
  log,
  signal,
  loading,
  queue,
  puller,
  pusher,
  uploadFiles,
  getToken,
  checkAccount,
  onSynced,
  onProblem,
}) {
  let state = 'unsure';
  const dispatch = (event) => (state = TRANSITIONS[state][event] ?? state);
  // Aborts when the network goes, so that a dead request does not hold its lane until it times out.
  let link = new AbortController();
  let lastFault = null;

  /** Gives a function that runs `work`, one run at a time, and resolves to whether it succeeded. */
  function createLane(work) {
    const retry = createRetryTimer(catchUp);
    untilAborted(signal, retry.clear);
    return coalesce(async () => {
      try {
        await loading;
        const done = (await work()) ?? true;
        retry.clear();
        return done;
      } catch (error) {
        lastFault = error;
        dispatch('break');
        if (state !== 'stopped') retry.failed();
        log.error('sync failed', error);
        onProblem(error.code === 'cancelled' ? 'offline' : (error.code ?? 'unknown'));
        return false;
      }
    });
  }

  const look = createLane(async () => {
    dispatch('lookStarted');
    await puller.look(link.signal);
    dispatch('lookEnded');
  });
  const pull = createLane(() => puller.pull(link.signal).then(puller.tidy));
  const receive = async () => (await look()) && pull();

  /** Each run of a lane asks for itself, since the link may have broken while it waited. */
  const createPushLane = (send) =>
    createLane(async () => {
      if (!queue.hasUnsent()) return;
      if (state !== 'inTouch') {
        if (!(await look())) return false;
        pull();
      }
      await send(link.signal);
    });
  const pushAlarms = createPushLane(pusher.pushAlarms);
  const pushAll = createPushLane(pusher.pushAll);

  let exchanges = 0;
  const isPushing = () => exchanges > 0 && queue.hasUnsent();

  async function exchangeRecords() {
    const pushing = pushAll();
    if (isPushing() && state === 'inTouch') pushAlarms();
    exchanges++;
    const restores = puller.restores();
    const pushed = await pushing;
    // An edit that trips the server up must not keep the device from pulling.
    const received = (pushed || lastFault?.status === 500) && (await receive());
    exchanges--;
    if (!pushed || !received) return false;
    // A pull that finds the server restored queues what it has lost.
    if (puller.restores() !== restores) return exchangeRecords();
    onProblem(null);
    onSynced();
    return true;
  }
  const sendFiles = createLane(() => uploadFiles(exchangeRecords, link.signal));

  async function syncNow() {
    const hadFiles = queue.hasFiles();
    if (!(await exchangeRecords())) return false;
    if (!hadFiles && !queue.hasFiles()) return true;
    return (await sendFiles()) && exchangeRecords();
  }

  /** There may be news, which must not wait for the end of a long push. */
  function catchUp() {
    if (isPushing()) receive();
    return syncNow();
  }

  function onMessage({ type, ...change }) {
    if (type === 'access') return void checkAccount();
    if (type === 'ready') checkAccount();
    const current =
      state === 'inTouch' && (type === 'beat' || (type === 'changed' && puller.applyLive(change)));
    if (current && exchanges === 0) onSynced();
    if (!current && type !== 'beat') catchUp();
  }

  function onBreak(code) {
    dispatch('break');
    if (ACCOUNT_CHANGED.includes(code)) checkAccount();
    catchUp();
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

  const probe = debounce(catchUp, PROBE_AFTER_MS);
  const syncLater = debounce(syncNow, DEFERRED_MS);
  untilAborted(
    signal,
    () => dispatch('stop'),
    probe.cancel,
    syncLater.cancel,
    device.network.subscribe(onNetwork),
    device.appState.subscribe((active) => active && reconnect()),
  );
  return {
    syncNow,
    syncLater,
    exchangeRecords,
    catchUp,
    reconnect,
    /** Any request that fails shows the device as offline. A sync then finds out whether it is. */
    noteReach: (online) => (online ? probe.cancel() : probe()),
  };
}
