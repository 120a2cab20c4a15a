import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';
import { useDialogs } from '../../components/index.js';
import {
  useConnection,
  useDevice,
  useDocumentFileActions,
  useDocumentFiles,
  useMapData,
  useMapDataActions,
  useRecords,
  useRegionDownloadActions,
  useRegions,
  useSyncActions,
} from '../../context/stores.js';
import { mapReadiness, stateOf } from '../../services/regions/readiness.js';

/** What the device holds for offline use, and the one action that fetches the rest. */
export function useReadiness() {
  const device = useDevice();
  const regionDownloadActions = useRegionDownloadActions();
  const mapDataActions = useMapDataActions();
  const documentFileActions = useDocumentFileActions();
  const syncActions = useSyncActions();
  const dialogs = useDialogs();
  const online = useConnection((connection) => connection.online);
  const complete = useRecords((records) => records.complete);
  const list = useRegions((state) => state.list);
  const downloads = useRegions((state) => state.downloads);
  const roads = useMapData((state) => state.readiness);
  const documents = useDocumentFiles((state) => state.readiness);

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
      syncActions.syncNow();
      const fetchers = [
        regionDownloadActions.fetchMissing,
        mapDataActions.fetchMissing,
        documentFileActions.fetchMissing,
      ];
      return dialogs.attempt(() => Promise.all(fetchers.map((fetchMissing) => fetchMissing())));
    },
  };
}
