import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import noop from 'lodash/noop.js';
import pLimit from 'p-limit';

const TASK = 'cordon-guidance';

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

let onBackgroundFix = null;
const inOrder = pLimit(1);
const stopTask = () => inOrder(() => Location.stopLocationUpdatesAsync(TASK)).catch(noop);

// The system keeps a task over a crash or a reboot, so one that nobody listens to ends itself.
TaskManager.defineTask(TASK, async ({ data }) => {
  const newest = data?.locations?.at(-1);
  if (!onBackgroundFix) await stopTask();
  else if (newest) onBackgroundFix(toFix(newest.coords));
});

/** Begun while the app is in front, this goes on behind others on the while-in-use permission. */
function watchInBackground(onFix, { title, body }) {
  const options = {
    ...WATCH,
    activityType: Location.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: title,
      notificationBody: body,
      killServiceOnDestroy: true,
    },
  };
  onBackgroundFix = onFix;
  inOrder(() => Location.startLocationUpdatesAsync(TASK, options)).catch(noop);
  return () => {
    onBackgroundFix = null;
    stopTask();
  };
}

export const location = {
  watchInBackground,
  permission: async () => (await Location.getForegroundPermissionsAsync()).status,
  request: async () => (await Location.requestForegroundPermissionsAsync()).status,
  watch: (onFix) =>
    stopperOf(Location.watchPositionAsync(WATCH, ({ coords }) => onFix(toFix(coords)))),
};
