import { distanceM } from '../../../domain/geo.js';
import { MINUTE_MS, REFRESH_MS } from '../../../domain/hazards/freshness.js';
import { createStore } from '../store.js';

const MOVED_M = 5000;
const SOONER_MS = { pending: 4000, failing: MINUTE_MS };

/**
 * One layer's last data, kept on disk. `status` is the backend's last word on its source, and
 * `problem` is why this device could not fetch or keep the data. `load(point, before)` gives
 * `{ status, data }`, and `present(data)` may add to the state what only holds for this run.
 */
export function createFeedStore(
  { connection, device, log, signal, vault },
  { name, focus, load, present, initial },
) {
  const file = `hazards/${name}`;
  let asked = null;
  let running = null;

  const store = createStore(
    { ...initial, data: null, status: null, problem: null, loaded: false, refreshing: false },
    () => ({
      refresh,
      refreshIfDue,
    }),
  );

  const restored = vault
    .read(file)
    .then(async (kept) => store.setState({ ...kept, ...(await present?.(kept?.data ?? null)) }))
    .catch(report)
    .then(() => store.setState({ loaded: true }));

  function report(error) {
    if (['offline', 'cancelled'].includes(error.code)) return;
    log.error(`${name} not refreshed`, error);
    store.setState({ problem: error });
  }

  async function fetchFor(point) {
    await restored;
    asked = { point, at: device.clock.now(), againInMs: SOONER_MS.failing };
    const before = store.getState().data;
    const { status, data: fresh } = await load(point, before);
    const data = status === 'no_source' ? null : (fresh ?? before);
    // On a full disk the new data still shows; it only does not outlast a restart.
    const problem = await vault.write(file, { status, data }).then(
      () => null,
      (error) => error,
    );
    store.setState({ status, data, problem, ...(await present?.(data)) });
    if (!problem) asked.againInMs = SOONER_MS[status] ?? REFRESH_MS[name];
  }

  async function refresh() {
    const point = focus();
    if (!point || signal.aborted) return;
    store.setState({ refreshing: true });
    running ??= fetchFor(point)
      .catch((error) => {
        if (error.code === 'offline') asked.againInMs = SOONER_MS.pending;
        report(error);
      })
      .finally(() => {
        running = null;
        store.setState({ refreshing: false });
      });
    await running;
  }

  async function refreshIfDue() {
    const point = focus();
    if (!point || running || !connection.getState().online) return running;
    const current =
      asked &&
      Math.abs(device.clock.now() - asked.at) < asked.againInMs &&
      distanceM(asked.point, point) < MOVED_M;
    if (!current) await refresh();
  }

  return store;
}
