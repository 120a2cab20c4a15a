// expo-location and expo-sensors 57, on a phone whose network location is switched off.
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

export const gps = { status: 'granted', positions: createSensor(), headings: createSensor() };

export const expoSensors = { Accelerometer: createSensor(), Magnetometer: createSensor() };

async function watch(sensor, listener) {
  if (gps.status !== 'granted') throw new Error('Not authorized to use location services');
  return sensor.addListener(listener);
}

export const expoLocation = {
  Accuracy: { BestForNavigation: 6 },
  getForegroundPermissionsAsync: async () => ({ status: gps.status }),
  requestForegroundPermissionsAsync: async () => ({ status: gps.status }),
  watchHeadingAsync: (listener) => watch(gps.headings, listener),
  async watchPositionAsync({ accuracy, mayShowUserSettingsDialog = true }, listener) {
    if (Platform.OS === 'android' && (mayShowUserSettingsDialog || !(accuracy >= 4))) {
      throw new Error('Location request failed due to unsatisfied device settings');
    }
    return watch(gps.positions, listener);
  },
};
