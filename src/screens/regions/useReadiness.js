import sumBy from 'lodash/sumBy.js';
import { useDialogs } from '../../components/index.js';
import {
  useDevice,
  useDocumentFileActions,
  useDocumentFiles,
  useMapData,
  useMapDataActions,
  useOnline,
  useRecords,
  useRegionDownloadActions,
  useRegions,
  useSyncActions,
} from '../../context/stores.js';

/** What the device holds for offline use, and the one action that fetches the rest. */
export function useReadiness() {
  const device = useDevice();
  const regionDownloadActions = useRegionDownloadActions();
  const mapDataActions = useMapDataActions();
  const documentFileActions = useDocumentFileActions();
  const syncActions = useSyncActions();
  const dialogs = useDialogs();
  const online = useOnline();
  const complete = useRecords((records) => records.complete);
  const maps = useRegions((state) => state.readiness);
  const roads = useMapData((state) => state.readiness);
  const documents = useDocumentFiles((state) => state.readiness);

  const parts = { maps, roads, documents };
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
