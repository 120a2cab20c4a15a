import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';
import { useDialogs } from '../../components/index.js';
import { useAppStore, useServices } from '../../context/services.js';
import { mapReadiness, stateOf } from '../../services/regions/readiness.js';

/** What the device holds for offline use, and the one action that fetches the rest. */
export function useReadiness() {
  const { device, regions, mapData, documentFiles, sync } = useServices();
  const dialogs = useDialogs();
  const online = useAppStore('connection', (connection) => connection.online);
  const complete = useAppStore('records', (records) => records.complete);
  const list = useAppStore('regions', (state) => state.list);
  const downloads = useAppStore('regions', (state) => state.downloads);
  const roads = useAppStore('mapData', (state) => state.readiness);
  const documents = useAppStore('documentFiles', (state) => state.readiness);

  const maps = mapReadiness({ list, downloads }, device.mapPacks.estimate);
  const parts = mapValues({ maps, roads, documents }, (part) => ({
    ...part,
    state: stateOf(part, online),
  }));
  const states = Object.values(parts).map(({ state }) => state);

  return {
    ...parts,
    online,
    loading: states.includes('loading') || !complete,
    lacking: states.includes('missing') || states.includes('failed'),
    missingBytes: sumBy(Object.values(parts), 'missingBytes'),
    getReady() {
      device.haptics.tap();
      sync.getState().syncNow();
      const stores = [regions, mapData, documentFiles];
      return dialogs.attempt(() =>
        Promise.all(stores.map((store) => store.getState().fetchMissing())),
      );
    },
  };
}
