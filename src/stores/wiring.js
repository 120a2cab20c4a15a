import { createBackendClient } from '../services/backendClient.js';
import { createRinger } from '../services/incidents/ringer.js';
import { createLog } from '../services/log.js';
import { createKeeper } from '../services/offline/keeper.js';
import { closableDevice } from '../services/storage/closableDevice.js';
import { loadPrefs } from '../services/storage/prefs.js';
import { SCRATCH } from '../services/storage/scratch.js';
import { createTransfers } from '../services/storage/transfers.js';
import { createVault } from '../services/storage/vault.js';
import { createConnection } from './connection.js';
import { reportDevice } from './deviceReport.js';
import { createFeedStores } from './hazards/feeds.js';
import { createHazardView } from './hazards/view.js';
import { createAlarmStore } from './incidents/alarms.js';
import { createBoardStore } from './incidents/board.js';
import { createDraftingStore } from './incidents/drafting.js';
import { createDutyStore } from './incidents/duty.js';
import { createIncidentStore } from './incidents/incident.js';
import { createNotepadStore } from './incidents/notepad.js';
import { createSituationStore } from './incidents/situation.js';
import { createDocumentFiles } from './library/documentFiles.js';
import { createDocumentLayers } from './library/documentLayers.js';
import { createDocumentSearch } from './library/documentSearch.js';
import { createLibraryEdits } from './library/libraryEdits.js';
import { createShelf } from './library/shelf.js';
import { createTreeImport } from './library/treeImport.js';
import { createCameraStore } from './map/camera.js';
import { createDrawnStore } from './map/drawn.js';
import { chooseFirstView } from './map/firstView.js';
import { createLayerSwitches } from './map/layerSwitches.js';
import { createMapLook } from './map/look.js';
import { createMapServiceStore } from './map/mapService.js';
import { createOwnMapStore } from './map/ownMap.js';
import { createPositionStore } from './map/position.js';
import { createToolStore } from './map/tools.js';
import { createReadinessStore } from './regions/readiness.js';
import { createRegionsStore } from './regions/regions.js';
import { createGuidanceStore } from './route/guidance.js';
import { createMapDataStore } from './route/mapData.js';
import { createMapUploadStore } from './route/mapUpload.js';
import { createObstacleStore } from './route/obstacles.js';
import { createOwnVehicleStore } from './route/ownVehicle.js';
import { createSearchStore } from './search.js';
import { createSession } from './session/session.js';
import { createSettings } from './settings.js';
import { onChange } from './store.js';
import { createSyncStores } from './sync.js';

/** What exists whoever is signed in. While an account is open, `session` holds it as `account`. */
export function createCore(device, mapParts = { layers: {}, tools: {} }) {
  const log = createLog(device);
  const connection = createConnection({ log });
  const settings = createSettings({ device, log });
  const { session, start } = createSession({
    device,
    log,
    connection,
    settings,
    openAccount: (owner) =>
      openAccount({ device, log, connection, settings, session, mapParts }, owner),
  });
  return { device, log, connection, settings, session, mapParts, start };
}

/**
 * What belongs to one signed-in account. After `close()` none of it can reach the server or write
 * to the device, whoever signs in next.
 */
async function openAccount(
  { device: wholeDevice, log, connection, settings, session, mapParts },
  { user, ownerId, getToken, onRefusal },
) {
  const lifetime = new AbortController();
  const { signal } = lifetime;
  const { device, writesEnded } = closableDevice(wholeDevice, signal);
  const onReach = connection.actions.report;
  const api = createBackendClient({ device, signal, getToken, onReach, onRefusal });
  await device.files
    .remove(SCRATCH)
    .catch((error) => log.error('could not remove old files', error));
  const prefs = await loadPrefs({ device, log, ownerId });
  const vault = createVault(device, log);
  const keeper = createKeeper({
    files: device.files,
    network: device.network,
    appState: device.appState,
    clock: device.clock,
    vault,
    transfers: createTransfers({ device, api }),
    isOnline: () => connection.getState().online,
    onOnlineChange: (listener) => onChange(connection, ['online'], listener),
    log,
    signal,
  });
  const stores = wireStores({
    device,
    log,
    api,
    signal,
    prefs,
    vault,
    keeper,
    connection,
    settings,
    session,
    mapParts,
    ownerId,
    getToken,
  });
  return {
    account: { device, api, user, signal, prefs, vault, ...stores },
    close() {
      lifetime.abort();
      return writesEnded();
    },
  };
}

// One line for each store, which may use those above it.
// prettier-ignore
function wireStores({ device, log, api, signal, prefs, vault, keeper, connection, settings, session, mapParts, ownerId, getToken }) {
  const { records, sync } = createSyncStores({ device, log, api, signal, prefs, vault, connection, session, ownerId, getToken });
  const position = createPositionStore({ device, log, signal });
  const camera = createCameraStore({ signal, prefs, position });
  const tools = createToolStore({ definitions: mapParts.tools, camera });
  chooseFirstView({ signal, records, sync, position, camera, tools });
  const regions = createRegionsStore({ device, log, signal, prefs, keeper, records });
  const mapData = createMapDataStore({ device, log, signal, keeper, records, regions });
  const mapLook = createMapLook({ device, signal, settings, camera });
  const mapService = createMapServiceStore({ device, log, signal, connection, camera, mapLook });
  const documentFiles = createDocumentFiles({ device, log, signal, keeper, records });
  const libraryEdits = createLibraryEdits({ device, api, records, sync, documentFiles });
  const incident = createIncidentStore({ device, signal, prefs, session, records });
  const ring = createRinger({ device, signal });
  const alarms = createAlarmStore({ signal, prefs, records, incident, ring });
  const situation = createSituationStore({ signal, records, incident });
  const hazardView = createHazardView({ incident, position, camera });
  const feeds = createFeedStores({ device, log, api, signal, vault, keeper, connection, incident, position, hazardView });
  const obstacles = createObstacleStore({ device, signal, records, position });
  const guidance = createGuidanceStore({ device, log, api, signal, prefs, connection, settings, session, records, position, tools, mapData, obstacles, weather: feeds.weather });
  const readiness = createReadinessStore({ device, signal, records, regions, mapData, documentFiles });
  reportDevice({ device, log, api, signal, connection, session, sync, readiness });
  return {
    records, sync, position, camera, tools, regions, mapData, documentFiles, incident, situation, hazardView,
    layerSwitches: createLayerSwitches({ definitions: mapParts.layers, prefs }),
    mapLook, mapService,
    ownMap: createOwnMapStore({ log, signal, connection, camera, mapLook, mapService, regions, mapData }),
    drawn: createDrawnStore({ camera }),
    readiness,
    documentLayers: createDocumentLayers({ device, log, signal, prefs, documentFiles }),
    documentSearch: createDocumentSearch({ device, log, signal, records, documentFiles }),
    libraryEdits,
    treeImport: createTreeImport({ device, log, signal, prefs, records, libraryEdits }),
    shelf: createShelf({ device, signal, prefs }),
    alarms,
    drafting: createDraftingStore({ signal, prefs, records, situation }),
    notepad: createNotepadStore({ device, signal, prefs, records, incident, ring }),
    board: createBoardStore({ signal, prefs, session, records }),
    ...feeds,
    obstacles,
    guidance,
    duty: createDutyStore({ device, signal, settings, alarms, incident, guidance }),
    ownVehicle: createOwnVehicleStore({ signal, prefs, settings, records }),
    mapUpload: createMapUploadStore({ device, log, api, signal, prefs, connection }),
    search: createSearchStore({ device, log, api, signal, prefs, records, position, camera, mapData }),
  };
}
