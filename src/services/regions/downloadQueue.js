import throttle from 'lodash/throttle.js';
import { Problem } from '../../../domain/Problem.js';
import { untilAborted } from '../lifetime.js';
import { coalesce } from '../pacing.js';
import { checkRoom } from './checkRoom.js';
import { downloadRegion } from './downloadRegion.js';
import { heldArea, removeUnusedPacks, takeInventory } from './inventory.js';
import { isCurrent } from './packs.js';

// Android reports every single resource.
const PROGRESS_EVERY_MS = 250;

const asProblem = (error) => (error instanceof Problem ? error : new Problem('pack_failed'));

/**
 * Brings the device's packs in line with the ledger, one region at a time. Returns the function to
 * call whenever the ledger, the regions or the connection have changed.
 */
export function startDownloadQueue(services, ledger) {
  const { device, records, connection, log, signal } = services;
  const { note, showProgress } = ledger.actions;
  let inventoryTaken = false;
  let active = null;

  const tidy = coalesce(() =>
    removeUnusedPacks(services, ledger).catch((error) =>
      log.error('could not remove map packs', error),
    ),
  );

  const dueRegions = () =>
    Object.entries(ledger.getState().entries).flatMap(([id, { held, paused, problem }]) => {
      const region = records.getState().regions.find((one) => one.id === id);
      return region && !paused && !problem && !isCurrent(held, region) ? region : [];
    });

  function fail(region, error) {
    log.error('region download failed', error);
    const { held } = ledger.getState().entries[region.id] ?? {};
    note(region.id, { problem: asProblem(error), held: isCurrent(held, region) ? null : held });
    update();
  }

  async function download(region) {
    const control = new AbortController();
    const onProgress = throttle((progress) => showProgress(region.id, progress), PROGRESS_EVERY_MS);
    const onLateError = (error) => fail(region, error);
    const room = () => checkRoom(device, region, ledger.getState().entries);
    const allowSleep = device.keepAwake.hold();
    active = { region, control };
    ledger.setState({ activeId: region.id });
    try {
      await room();
      const bytes = await downloadRegion(services, region, {
        signal: control.signal,
        onProgress,
        onLateError,
      });
      note(region.id, { held: heldArea(region, bytes, device.clock), progress: null });
    } catch (error) {
      // Mapbox's errors have no codes, so a full disk is found by looking.
      const cause = await room().then(
        () => error,
        (lack) => lack,
      );
      if (!control.signal.aborted && connection.getState().online) fail(region, cause);
    } finally {
      onProgress.cancel();
      allowSleep();
      active = null;
      ledger.setState({ activeId: null });
    }
  }

  async function verify() {
    try {
      await takeInventory(services, ledger);
      inventoryTaken = true;
    } catch (error) {
      log.error('could not read the map packs', error);
      const problem = new Problem('packs_unreadable');
      Object.keys(ledger.getState().entries).forEach((id) => note(id, { problem }));
    }
    ledger.setState({ verified: true });
  }

  const work = coalesce(async () => {
    if (!inventoryTaken) await verify();
    while (inventoryTaken && !signal.aborted) {
      await tidy();
      const [next] = dueRegions();
      if (!next || !connection.getState().online || signal.aborted) return;
      await download(next);
    }
  });

  function update() {
    if (signal.aborted || !records.getState().loaded.regions) return;
    const isActive = (region) => region.id === active.region.id && isCurrent(active.region, region);
    if (active && !dueRegions().some(isActive)) active.control.abort();
    else if (active) tidy();
    work();
  }

  // A backend that stops answering interrupts nothing, since the tiles come from Mapbox.
  const interrupt = () => active?.control.abort();
  untilAborted(
    signal,
    interrupt,
    device.network.subscribe((connected) => connected || interrupt()),
  );
  return update;
}
