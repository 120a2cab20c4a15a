import { Problem } from '../../../domain/Problem.js';
import { checkMapFile, SIGNATURE_END } from '../../../domain/routing/osm/mapFile.js';
import { untilAborted } from '../../services/lifetime.js';
import { coalesce } from '../../services/pacing.js';
import { createFileSender, dropUpload, isOutOfStep } from '../../services/sync/fileSender.js';
import { createRetryTimer } from '../../services/sync/retryTimer.js';
import { createStore, onReconnect } from '../store.js';

const PATH = 'extract/upload.osm.pbf';

const willPass = (error) =>
  error.code === 'offline' || isOutOfStep(error) || [408, 429, 503].includes(error.status);

/**
 * An admin's extract on its way to the server, which goes on after a break or a restart. `sending`
 * is `{ name, sizeBytes, sentBytes }`, and `refused` the `{ filename, problem }` of one that failed.
 */
export function createMapUploadStore({ api, device, log, signal, prefs, connection }) {
  const { files } = device;
  const sendFile = createFileSender({ api, files });
  const carryOn = coalesce(attempt);
  const retryTimer = createRetryTimer(carryOn);
  let cancelling = null;

  const removeFile = () =>
    files.remove(PATH).catch((error) => log.error('extract not removed', error));

  async function end(refused = null) {
    retryTimer.clear();
    await prefs.set('mapUpload', undefined);
    await removeFile();
    store.setState({ sending: null, refused });
  }

  function giveUp(refused) {
    const { id } = prefs.get('mapUpload') ?? {};
    cancelling?.abort();
    if (id) dropUpload(api, id);
    return end(refused);
  }

  async function send(kept, { signal: cancelled }) {
    const { id, name, sizeBytes } = kept;
    if ((await files.size(PATH)) !== sizeBytes) throw new Problem('map_file_damaged');
    const upload = { id, sizeBytes, filePath: PATH, route: '/admin/map-data' };
    await sendFile(upload, {
      signal: cancelled,
      queryNow: () => ({ filename: name }),
      onCreated: (created) => prefs.set('mapUpload', { ...kept, id: created }),
      onProgress: (sentBytes) => store.setState({ sending: { name, sizeBytes, sentBytes } }),
      mustPause: () => false,
    });
  }

  async function attempt() {
    const kept = prefs.get('mapUpload');
    if (!kept || !connection.getState().online) return;
    const letSleep = device.keepAwake.hold();
    const control = (cancelling = new AbortController());
    try {
      await send(kept, control);
      await end();
    } catch (error) {
      if (signal.aborted || control.signal.aborted) return;
      if (willPass(error)) retryTimer.failed();
      else await giveUp({ filename: kept.name, problem: error.code });
    } finally {
      letSleep();
    }
  }

  function begin({ name, sizeBytes }) {
    store.setState({ sending: { name, sizeBytes, sentBytes: 0 }, refused: null });
    return carryOn();
  }

  const store = createStore({ sending: null, refused: null }, () => ({
    cancel: () => giveUp(),

    /** Rejects for a file that is no extract. Resolves once it is sent, or has to wait. */
    async send(picked) {
      const { name, sizeBytes } = picked;
      try {
        checkMapFile(sizeBytes, await picked.read({ offset: 0, length: SIGNATURE_END }));
        await removeFile();
        await picked.moveTo(PATH);
      } catch (error) {
        await picked.discard();
        throw error;
      }
      await prefs.set('mapUpload', { name, sizeBytes });
      await begin(picked);
    },
  }));

  untilAborted(signal, retryTimer.clear, onReconnect(connection, carryOn));
  if (prefs.get('mapUpload')) begin(prefs.get('mapUpload'));
  return store;
}
