import pick from 'lodash/pick.js';
import { fileByRanges, treeOfArchive } from '../../../domain/library/fileTree.js';
import { importTree, rootOf } from '../../../domain/library/importTree.js';
import { Problem } from '../../../domain/Problem.js';
import { libraryOnDevice, storedFile } from '../../services/library/libraryOnDevice.js';
import { untilAborted } from '../../services/lifetime.js';
import { createPacer } from '../../services/pacing.js';
import { createStore, onChange } from '../store.js';

const ARCHIVE = 'tree/archive.zip';

const storable = (error) => pick(error, 'code', 'details');
const treeOfFolder = ({ name, files }) => ({ name, files: files.map(fileByRanges) });

/**
 * Brings one folder or ZIP at a time into the library. `job` is `{ name, into }` with a folder's
 * `address` or an archive's `sizeBytes`, and in the end its `outcome` or `error`. It is stored, and
 * a job with neither goes on at the next start. That repeats nothing, as with any tree seen before.
 */
export function createTreeImport({ device, log, signal, prefs, records, libraryEdits }) {
  const store = createStore({ job: prefs.get('treeImport'), progress: null });
  const { setState: set, getState: get } = store;
  let running;

  function storeJob(job) {
    set({ job });
    return prefs.set('treeImport', job ?? undefined);
  }

  async function reopen({ name, address, sizeBytes }) {
    if (sizeBytes) return treeOfArchive({ ...storedFile(device, ARCHIVE, sizeBytes), name });
    const folder = address && (await device.picker.reopenFolder(address));
    if (!folder) throw new Problem('tree_out_of_reach');
    return treeOfFolder(folder);
  }

  async function outcomeOf(job, { name, files }) {
    const pace = createPacer();
    const root = rootOf(name, job.into);
    const library = libraryOnDevice(device, records.getState(), {
      ...libraryEdits.actions,
      save: records.actions.save,
    });
    const { counts, refused, gone } = await importTree(files, root, library, {
      signal: running.signal,
      onProgress(progress) {
        set({ progress });
        return pace();
      },
    });
    return {
      root,
      counts,
      refused: refused.map(({ path, error }) => ({ path, error: storable(error) })),
      goneIds: gone.map(({ id }) => id),
    };
  }

  async function run(job, tree) {
    running = new AbortController();
    let end;
    try {
      await storeJob(job);
      end = { outcome: await outcomeOf(job, tree ?? (await reopen(job))) };
    } catch (error) {
      if (!(error instanceof Problem)) log.error('could not import a tree', error);
      end = { error: storable(error) };
    }
    if (signal.aborted) return;
    // The outcome is on the disk before the archive goes, and shows once the next tree may start.
    await prefs.set('treeImport', { ...job, ...end });
    if (end.outcome) await dropArchive();
    running = null;
    set({ job: { ...job, ...end }, progress: null });
  }

  const dropArchive = () =>
    device.files.remove(ARCHIVE).catch((error) => log.error('could not remove an archive', error));

  function refuseUnlessFree() {
    if (running) throw new Problem('tree_running');
    // With part of the library unknown, its documents would be imported a second time.
    if (!records.getState().complete) throw new Problem('tree_too_early');
  }

  function goOn() {
    const { job } = get();
    if (job && !job.outcome && !job.error && !running && records.getState().complete) run(job);
  }

  const actions = {
    /** Asks for a folder, and resolves to whether its import has begun. */
    async pickFolder(into) {
      refuseUnlessFree();
      const folder = await device.picker.pickFolder();
      if (!folder) return false;
      refuseUnlessFree();
      await dropArchive();
      run({ name: folder.name, address: folder.address, into }, treeOfFolder(folder));
      return true;
    },
    async takeArchive(picked, into) {
      try {
        refuseUnlessFree();
        await actions.dismiss();
        await picked.moveTo(ARCHIVE);
      } catch (error) {
        await picked.discard();
        throw error;
      }
      run({ name: picked.name, sizeBytes: picked.sizeBytes, into });
    },
    async resume() {
      const { error, ...job } = get().job;
      refuseUnlessFree();
      const isLost = error.code === 'tree_out_of_reach' || !(job.sizeBytes || job.address);
      if (isLost) await actions.pickFolder(job.into);
      else run(job);
    },
    stop: () => running?.abort(),
    dismiss: () => storeJob(null).then(dropArchive),
  };

  untilAborted(signal, onChange(records, ['complete'], goOn), actions.stop);
  goOn();
  return { ...store, actions };
}
