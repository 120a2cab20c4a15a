// The native offline module of @rnmapbox/maps 10.3.5, as RNMBXOfflineModule.kt and .swift behave.
// The library's real `offlineManager` runs on top of it.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const RESOURCES = 4;
const STEP_MS = 50;
const android = Platform.OS === 'android';

/** `regions` outlive a restart. Set `script` to say how a load goes: `(load) => {…}`. */
export const tileStore = { regions: new Map(), loads: new Set(), script: null, snapshots: [] };

// The module's own memory: each pack's cancel handle, or null.
let handles = new Map();

const emit = (event, payload) => DeviceEventEmitter.emit(event, { payload });

const statusOf = (name, { required, completed, errored = 0, bytes = completed * 1000 }, state) => ({
  name,
  state: completed === required ? 'complete' : state,
  percentage: (100 * completed) / required,
  requiredResourceCount: required,
  completedResourceCount: completed,
  erroredResourceCount: errored,
  completedResourceSize: android ? bytes | 0 : bytes,
});

export function loadSteadily(load) {
  const completed = Math.min(RESOURCES, load.region.completed + 1);
  load.after(STEP_MS, () => {
    load.progress({ required: RESOURCES, completed });
    if (completed < RESOURCES) loadSteadily(load);
    else load.finish();
  });
}

function startLoading(name) {
  const region = tileStore.regions.get(name);
  let last = null;
  const load = {
    name,
    region,
    after: (ms, step) => setTimeout(() => tileStore.loads.has(load) && step(), ms),
    progress({ errored, ...stored }) {
      last = { ...Object.assign(region, stored), errored };
      emit('progress', statusOf(name, last, 'active'));
    },
    finish() {
      if (tileStore.loads.delete(load) && last) emit('progress', statusOf(name, last, 'complete'));
    },
    fail(message) {
      tileStore.loads.delete(load);
      emit('error', { name, message });
    },
    cancel: () => tileStore.loads.delete(load) && setTimeout(() => load.fail('Aborted'), STEP_MS),
  };
  tileStore.loads.add(load);
  handles.set(name, load);
  (tileStore.script ?? loadSteadily)(load);
}

function known(name) {
  if (!handles.has(name) || !tileStore.regions.has(name)) throw new Error(`Unknown pack ${name}`);
  return tileStore.regions.get(name);
}

NativeModules.RNMBXModule = {
  ...NativeModules.RNMBXModule,
  OfflineCallbackName: { Progress: 'progress', Error: 'error' },
  OfflinePackDownloadState: { Complete: 'complete' },
};

NativeModules.RNMBXOfflineModule = {
  addListener() {},
  removeListeners() {},
  // Android has no such method. The library catches that, and only logs it.
  async setPackObserver() {},
  async createPack(options) {
    tileStore.regions.set(options.name, { options, required: 0, completed: 0 });
    startLoading(options.name);
    return { bounds: options.bounds, metadata: options.metadata };
  },
  getPacks: async () =>
    [...tileStore.regions].map(([name, { options }]) => {
      if (!handles.has(name)) handles.set(name, null);
      return { metadata: options.metadata };
    }),
  async getPackStatus(name) {
    const region = known(name);
    handles.set(name, null);
    return statusOf(name, region, android ? 'unkown' : 'unknown');
  },
  resumePackDownload: async (name) => known(name) && startLoading(name),
  async pausePackDownload(name) {
    if (android && !handles.get(name)) throw new Error(`Offline pack: ${name} already cancelled`);
    handles.get(name)?.cancel();
    handles.set(name, null);
  },
  deletePack: async (name) => tileStore.regions.delete(name),
  async resetDatabase() {
    for (const name of tileStore.regions.keys())
      setTimeout(() => tileStore.regions.delete(name), 1000);
  },
};

const {
  default: libraryManager,
} = require('../../node_modules/@rnmapbox/maps/lib/module/modules/offline/offlineManager.js');

export let offlineManager = libraryManager;

export const snapshotManager = {
  takeSnap: async (options) => tileStore.snapshots.push(options) && 'data:image/png;base64,',
};

/** Ends the app: downloads stop, and nothing but the stored regions is left. */
export function restartMapbox() {
  ['progress', 'error'].forEach((event) => DeviceEventEmitter.removeAllListeners(event));
  tileStore.loads.clear();
  handles = new Map();
  offlineManager = new libraryManager.constructor();
}
