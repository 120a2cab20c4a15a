import { switches } from '../panel/switches.js';

const FIX_EVERY_MS = 1000;

/** Reports the panel's position soon after the call, on each change, and once a second like a GPS. */
function watchPosition(report) {
  const first = setTimeout(report);
  const ticks = setInterval(report, FIX_EVERY_MS);
  const unsubscribe = switches.subscribe((now, before) => {
    if (now.position !== before.position || now.location !== before.location) report();
  });
  return () => {
    clearTimeout(first);
    clearInterval(ticks);
    unsubscribe();
  };
}

const permission = async () => switches.getState().location;

const watch = (onFix) =>
  watchPosition(() => {
    const state = switches.getState();
    if (state.location !== 'granted' || !state.position) return;
    onFix({ accuracyM: 8, headingDeg: null, speedMs: null, ...state.position });
  });

// A hidden tab goes on reporting, so one watch serves for both.
export const location = {
  permission,
  request: permission,
  watch,
  watchInBackground: watch,
  // A browser has no such page, so this does what the user would do there.
  openSettings: async () => switches.setState({ location: 'granted' }),
};

export const compass = {
  watch: (onHeading) =>
    watchPosition(() => onHeading(switches.getState().position?.headingDeg ?? 0)),
};

export const biometrics = {
  available: async () => switches.getState().biometrics !== 'unavailable',
  authenticate: async () => switches.getState().biometrics,
};
