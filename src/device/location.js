import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import noop from 'lodash/noop.js';
import pLimit from 'p-limit';
import { Linking, Platform } from 'react-native';

const TASK = 'cordon-guidance';
const AGAIN_AFTER_MS = 3000;
// The library lets timers run for ten minutes at a time. One is spared, to tell of a lost signal.
const RENEW_TIMERS_MS = 9 * 60_000;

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

let held = null;

function releaseTimers() {
  held?.finish();
  held = null;
}

/**
 * Behind other apps, Android runs timers, and with them sync and the check for a lost signal, only
 * while an event of the task is unfinished. Their time begins anew once all events have finished.
 */
function holdTimers() {
  if (!held) return new Promise((finish) => (held = { finish, at: performance.now() }));
  if (performance.now() - held.at > RENEW_TIMERS_MS) releaseTimers();
}

// The system keeps a task over a crash or a reboot, so one that nobody listens to ends itself.
TaskManager.defineTask(TASK, async ({ data }) => {
  const newest = data?.locations?.at(-1);
  if (newest) onBackgroundFix?.(toFix(newest.coords));
  // The fix may have been the arrival, which ends the watch.
  if (!onBackgroundFix) await stopTask();
  else if (Platform.OS === 'android') await holdTimers();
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
    releaseTimers();
    stopTask();
  };
}

// Without Play services a watch stays silent. Only the call for one position hears the refusal.
const lacksPlayServices = async () =>
  Platform.OS === 'android' &&
  Location.getCurrentPositionAsync(WATCH).then(
    () => false,
    ({ code }) => code === 'ERR_LOCATION_REQUEST_REJECTED',
  );

/** `onTrouble` hears why no position can come, 'off' or 'noPlayServices', or null. */
function watch(onFix, onTrouble) {
  let [ended, stop, timer] = [false, noop, undefined];

  function beginAgain() {
    clearTimeout(timer);
    if (!ended) timer = setTimeout(begin, AGAIN_AFTER_MS);
  }

  async function begin() {
    stop();
    stop = noop;
    const on = await Location.hasServicesEnabledAsync();
    if (ended) return;
    onTrouble(on ? null : 'off');
    // Android's quick settings switch location on without the app leaving the front.
    if (!on) return beginAgain();
    // On iOS, an error ends the stream.
    stop = stopperOf(
      Location.watchPositionAsync(WATCH, ({ coords }) => onFix(toFix(coords)), beginAgain),
    );
    if ((await lacksPlayServices()) && !ended) onTrouble('noPlayServices');
  }

  begin();
  return () => {
    ended = true;
    clearTimeout(timer);
    stop();
  };
}

// Both systems call it granted when they blur each position by kilometres.
function permissionOf({ status, android, ios }) {
  const blurred = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return status === 'granted' && blurred ? 'approximate' : status;
}

const permission = async () => permissionOf(await Location.getForegroundPermissionsAsync());

export const location = {
  watch,
  watchInBackground,
  permission,
  // Asking can send an Android app to the background for a moment, which restarts its sync.
  request: async () =>
    (await permission()) === 'granted'
      ? 'granted'
      : permissionOf(await Location.requestForegroundPermissionsAsync()),
  openSettings: (trouble) =>
    Platform.OS === 'android' && trouble === 'off'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
