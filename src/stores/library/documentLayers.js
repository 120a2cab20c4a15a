import pick from 'lodash/pick.js';
import union from 'lodash/union.js';
import without from 'lodash/without.js';
import { isLayer } from '../../../domain/library/fileTypes.js';
import { checkLayerSize, readLayer } from '../../../domain/library/layer.js';
import { untilAborted } from '../../services/lifetime.js';
import { coalesce } from '../../services/pacing.js';
import { createStore } from '../store.js';

/** The documents that are on the map. */
export function createDocumentLayers({ device, prefs, documentFiles, signal, log }) {
  async function read({ document, path }) {
    try {
      checkLayerSize(await device.files.size(path));
      return { path, ...(await readLayer(await device.files.read(path))) };
    } catch (problem) {
      await documentFiles.actions.repair(document);
      return { path, problem };
    }
  }

  async function readShown() {
    const { shownIds, layers: before } = store.getState();
    const layers = {};
    for (const id of shownIds) {
      const copy = documentFiles.getState().copies.get(id);
      if (!isLayer(copy?.mime)) continue;
      layers[id] = before[id]?.path === copy.path ? before[id] : await read(copy);
    }
    if (shownIds.some((id) => layers[id] !== before[id])) {
      store.setState((now) => ({ layers: pick(layers, now.shownIds) }));
    }
  }

  const update = coalesce(() => readShown().catch((error) => log.error('layer not read', error)));

  const store = createStore(
    {
      shownIds: prefs.get('documentLayers'),
      /** By document id, once it has been read: `{ features, bbox }` or `{ problem }`. */
      layers: {},
    },
    (set, get) => ({
      setShown(id, shown) {
        const shownIds = shown ? union(get().shownIds, [id]) : without(get().shownIds, id);
        set({ shownIds, layers: pick(get().layers, shownIds) });
        prefs.set('documentLayers', shownIds);
        update();
      },
    }),
  );

  untilAborted(signal, documentFiles.subscribe(update));
  return store;
}
