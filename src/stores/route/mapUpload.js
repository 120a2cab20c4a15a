import { checkMapFile, SIGNATURE_END } from '../../../domain/routing/osm/mapFile.js';
import { SCRATCH } from '../../services/storage/scratch.js';
import { createStore } from '../store.js';

const PATH = `${SCRATCH}/extract.osm.pbf`;

/** An admin's extract on its way to the server. `sending` is `{ name, sizeBytes, sentBytes }`. */
export function createMapUploadStore({ api, device, log }) {
  let cancelling = null;

  return createStore({ sending: null }, (set) => ({
    cancel: () => cancelling?.abort(),

    async send(picked) {
      const { name, sizeBytes } = picked;
      const onProgress = (sentBytes) => set({ sending: { name, sizeBytes, sentBytes } });
      const letSleep = device.keepAwake.hold();
      cancelling = new AbortController();
      try {
        checkMapFile(sizeBytes, await picked.read({ offset: 0, length: SIGNATURE_END }));
        onProgress(0);
        await picked.moveTo(PATH);
        await api.upload('/admin/map-data', PATH, {
          query: { filename: name },
          signal: cancelling.signal,
          onProgress,
        });
      } catch (error) {
        await picked.discard();
        if (error.code !== 'cancelled') throw error;
      } finally {
        letSleep();
        await device.files.remove(PATH).catch((error) => log.error('extract not removed', error));
        set({ sending: null });
      }
    },
  }));
}
