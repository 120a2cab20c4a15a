// expo-location, expo-task-manager and expo-sensors 57, on a phone whose network location is switched off.
import { Platform } from 'react-native';
import { createListeners } from '../fakes/listeners.js';

function createSensor() {
  const { add, emit, all } = createListeners();
  return {
    emit,
    all,
    setUpdateInterval() {},
    addListener: (listener) => ({ remove: add(listener) }),
  };
}

export const WORKING_GPS = {
  status: 'granted',
  precise: true,
  on: true,
  playServices: true,
  prompts: 0,
};

export const gps = {
  ...WORKING_GPS,
  positions: createSensor(),
  headings: createSensor(),
  /** As on iOS, an error ends each stream of positions. */
  errors: createSensor(),
};

const permission = async () => ({
  status: gps.status,
  ...Platform.select({
    android: { android: { accuracy: gps.precise ? 'fine' : 'coarse' } },
    ios: { ios: { accuracy: gps.precise ? 'full' : 'reduced' } },
  }),
});

export const expoSensors = { Accelerometer: createSensor(), Magnetometer: createSensor() };

async function watch(sensor, listener) {
  if (gps.status !== 'granted') throw new Error('Not authorized to use location services');
  return sensor.addListener(listener);
}

const HEADLESS_TASK_MS = 10 * 60_000;
const events = { unfinished: 0, firstAt: 0 };

async function runTask(name, body) {
  if (events.unfinished++ === 0) events.firstAt = performance.now();
  await tasks.defined.get(name)(body);
  events.unfinished--;
}

/** The system's side of background tasks. A registration outlasts the app. */
export const tasks = {
  inFront: true,
  defined: new Map(),
  registered: new Map(),
  deliver: (body) => [...tasks.registered.keys()].forEach((name) => runTask(name, body)),
  unfinished: () => events.unfinished,
  /** Behind other apps, Android's run only in the headless task that a first event begins. */
  timersRun: () =>
    Platform.OS === 'ios' ||
    (events.unfinished > 0 && performance.now() - events.firstAt < HEADLESS_TASK_MS),
};

export const expoTaskManager = { defineTask: (name, run) => void tasks.defined.set(name, run) };

export const expoLocation = {
  ActivityType: { AutomotiveNavigation: 2 },
  async startLocationUpdatesAsync(name, options) {
    if (gps.status !== 'granted') throw new Error('Not authorized to use location services');
    if (Platform.OS === 'android' && !(options.foregroundService && tasks.inFront)) {
      throw new Error('Not authorized to use background location services');
    }
    tasks.registered.set(name, options);
  },
  async stopLocationUpdatesAsync(name) {
    if (!tasks.registered.delete(name)) throw new Error(`Task '${name}' not found`);
  },
  Accuracy: { BestForNavigation: 6 },
  getForegroundPermissionsAsync: permission,
  requestForegroundPermissionsAsync() {
    gps.prompts += 1;
    return permission();
  },
  hasServicesEnabledAsync: async () => gps.on,
  /** Indoors. Unlike a watch, this call hears when Play services refuse it. */
  async getCurrentPositionAsync() {
    const code = gps.playServices
      ? 'ERR_CURRENT_LOCATION_IS_UNAVAILABLE'
      : 'ERR_LOCATION_REQUEST_REJECTED';
    throw Object.assign(new Error(code), { code });
  },
  watchHeadingAsync: (listener) => watch(gps.headings, listener),
  async watchPositionAsync({ accuracy, mayShowUserSettingsDialog = true }, listener, onError) {
    if (Platform.OS === 'android' && (mayShowUserSettingsDialog || !(accuracy >= 4))) {
      throw new Error('Location request failed due to unsatisfied device settings');
    }
    const stream = await watch(gps.positions, listener);
    const remove = () => [stream, failure].forEach((one) => one.remove());
    const failure = gps.errors.addListener((reason) => {
      remove();
      onError?.(reason);
    });
    return { remove };
  },
};
