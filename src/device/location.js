import * as Location from 'expo-location';
import noop from 'lodash/noop.js';

const WATCH = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android would otherwise ask for network location, and give up when that is refused.
  mayShowUserSettingsDialog: false,
};

/** Ends a watch that may still be starting. One that cannot start just reports nothing. */
export function stopperOf(starting) {
  const started = starting.catch(noop);
  return () => void started.then((watch) => watch?.remove());
}

// iOS marks what it does not know with -1. Android says 0, which is no course while standing.
const toFix = ({ latitude, longitude, accuracy, heading, speed }) => ({
  lat: latitude,
  lon: longitude,
  accuracyM: accuracy > 0 ? accuracy : null,
  headingDeg: speed > 0 && heading >= 0 ? heading : null,
  speedMs: speed >= 0 ? speed : null,
});

export const location = {
  permission: async () => (await Location.getForegroundPermissionsAsync()).status,
  request: async () => (await Location.requestForegroundPermissionsAsync()).status,
  watch: (onFix) =>
    stopperOf(Location.watchPositionAsync(WATCH, ({ coords }) => onFix(toFix(coords)))),
};
