import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { hasRole } from '../../domain/roles.js';
import { createText } from '../locales/index.js';

export const Core = createContext(null);
export const Account = createContext(null);

/**
 * A store's three hooks: its state through a selector, its actions, and the store itself, for a
 * handler that must read the state at the moment it runs.
 */
function hooksFor(Owner, name) {
  const useWholeStore = () => use(Owner)[name];
  const useSelected = (selector) => useStore(useWholeStore(), selector);
  const useActions = () => useWholeStore().actions;
  return [useSelected, useActions, useWholeStore];
}

/** Inside an account, this is the device that stops writing once the account closes. */
export const useDevice = () => (use(Account) ?? use(Core)).device;
export const useLog = () => use(Core).log;
/** The definitions of the map's `layers` and `tools`, for the areas, which cannot import them. */
export const useMapParts = () => use(Core).mapParts;
export const useApi = () => use(Account).api;
export const usePrefs = () => use(Account).prefs;
export const useAccountSignal = () => use(Account).signal;

export const [useConnection, , useConnectionStore] = hooksFor(Core, 'connection');
export const [useSession, useSessionActions, useSessionStore] = hooksFor(Core, 'session');
export const [useSettings, useSettingsActions] = hooksFor(Core, 'settings');

export const [useRecords, useRecordActions, useRecordStore] = hooksFor(Account, 'records');
export const [useSync, useSyncActions, useSyncStore] = hooksFor(Account, 'sync');
export const [usePosition, usePositionActions, usePositionStore] = hooksFor(Account, 'position');
export const [useCamera, useCameraActions, useCameraStore] = hooksFor(Account, 'camera');
export const [useTools, useToolActions, useToolStore] = hooksFor(Account, 'tools');
export const [useLayerSwitches, useLayerSwitchActions] = hooksFor(Account, 'layerSwitches');
export const [useMapLook, useMapLookActions] = hooksFor(Account, 'mapLook');
export const [useDrawn, useDrawnActions] = hooksFor(Account, 'drawn');
export const [useRegions, useRegionDownloadActions] = hooksFor(Account, 'regions');
export const [useReadiness, useReadinessActions] = hooksFor(Account, 'readiness');
export const [useMapService, useMapServiceActions] = hooksFor(Account, 'mapService');
export const [useOwnMap] = hooksFor(Account, 'ownMap');
export const [useMapData, useMapDataActions] = hooksFor(Account, 'mapData');
export const [useMapUpload, useMapUploadActions] = hooksFor(Account, 'mapUpload');
export const [useObstacles] = hooksFor(Account, 'obstacles');
export const [useGuidance, useGuidanceActions, useGuidanceStore] = hooksFor(Account, 'guidance');
export const [useSearchIndex, useSearchActions] = hooksFor(Account, 'search');
export const [useDocumentFiles, useDocumentFileActions, useDocumentFileStore] = hooksFor(
  Account,
  'documentFiles',
);
export const [useDocumentLayers, useDocumentLayerActions] = hooksFor(Account, 'documentLayers');
export const [useDocumentSearch, useDocumentSearchActions] = hooksFor(Account, 'documentSearch');
export const [, useLibraryActions] = hooksFor(Account, 'libraryEdits');
export const [useTreeImport, useTreeImportActions] = hooksFor(Account, 'treeImport');
export const [useShelf, useShelfActions, useShelfStore] = hooksFor(Account, 'shelf');
export const [useIncident, useIncidentActions, useIncidentStore] = hooksFor(Account, 'incident');
export const [useAlarms, useAlarmActions] = hooksFor(Account, 'alarms');
export const [useDuty, useDutyActions] = hooksFor(Account, 'duty');
export const [useSituation, useSituationActions, useSituationStore] = hooksFor(
  Account,
  'situation',
);
export const [useDrafting, useDraftingActions, useDraftingStore] = hooksFor(Account, 'drafting');
export const [useNotepad, useNotepadActions] = hooksFor(Account, 'notepad');
export const [useBoard, useBoardActions] = hooksFor(Account, 'board');
export const [useOwnVehicle, useOwnVehicleActions] = hooksFor(Account, 'ownVehicle');
export const [useHazardView, useHazardViewActions] = hooksFor(Account, 'hazardView');
export const [useWeatherFeed] = hooksFor(Account, 'weather');
export const [useRadarFeed] = hooksFor(Account, 'radar');
export const [useGaugeFeed] = hooksFor(Account, 'gauges');

/** The store of the 'weather', 'radar' or 'gauges' feed. */
export const useFeedStore = (layer) => use(Account)[layer];

/** `{ t, format, language, units }` as the user chose them. */
export const useText = () => useSettings(createText);
export const useOnline = () => useConnection((connection) => connection.online);
export const useNight = () => useMapLook((look) => look.night);
export const useCollection = (name) => useRecords((records) => records[name]);

/** One record as the user sees it now, also if it is deleted. Undefined without an `id`. */
export function useRecord(collection, id) {
  const { find } = useRecordActions();
  return useRecords(() => (collection && id ? find(collection, id) : undefined));
}

/** Whether the user has at least that role now. It can be taken away while a screen is open. */
export const useHasRole = (role) => useSession(({ user }) => hasRole(user, role));
