import { createListeners } from './listeners.js';

export function createFakeLocation() {
  const listeners = createListeners();
  let on = true;
  const location = {
    status: 'granted',
    /** What the user says when asked while `status` is undetermined. */
    answer: 'granted',
    permission: async () => location.status,
    async request() {
      if (location.status === 'undetermined') location.status = location.answer;
      return location.status;
    },
    watch(onFix, onTrouble) {
      location.switchOn = (isOn) => {
        on = isOn;
        onTrouble(on ? null : 'off');
      };
      return listeners.add(onFix);
    },
    openSettings: async () => void (location.status = 'granted'),
    // As on Android, this never starts if location is off at the call.
    watchInBackground: (onFix) => (on ? listeners.add(onFix) : () => {}),
    watchers: () => listeners.all().length,
    moveTo(fix) {
      if (location.status !== 'granted') return;
      listeners.emit({ accuracyM: 5, headingDeg: null, speedMs: null, ...fix });
    },
  };
  return location;
}

export function createFakeCompass() {
  const listeners = createListeners();
  return { watch: listeners.add, watchers: () => listeners.all().length, turnTo: listeners.emit };
}

export function createFakeBiometrics() {
  const biometrics = {
    outcome: 'ok',
    prompts: [],
    available: async () => biometrics.outcome !== 'unavailable',
    async authenticate(prompt) {
      biometrics.prompts.push(prompt);
      return biometrics.outcome;
    },
  };
  return biometrics;
}
