import { createListeners } from './listeners.js';

/** A clock that runs, and can be put forward or back. */
export function createFakeClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance: (ms) => void (offsetMs += ms),
    set: (when) => void (offsetMs = new Date(when) - Date.now()),
  };
}

/** The members that only tell or ask the system something. Each records its calls. */
export function createFakeSystem() {
  const [activity, back] = [createListeners(), createListeners()];
  const [felt, spoken, shared, copied, dialled] = [[], [], [], [], []];
  const holds = new Set();
  const sound = {
    alarms: 0,
    ringing: null,
    ring: (ringing) => void Object.assign(sound, { ringing, alarms: sound.alarms + 1 }),
    stop: () => void (sound.ringing = null),
  };
  const brightness = {
    dimmed: false,
    dim() {
      brightness.dimmed = true;
      return () => void (brightness.dimmed = false);
    },
  };
  return {
    sound,
    brightness,
    haptics: {
      felt,
      tap: () => void felt.push('tap'),
      success: () => void felt.push('success'),
      warning: () => void felt.push('warning'),
    },
    speech: { spoken, say: (text, language) => void spoken.push({ text, language }), stop() {} },
    sharing: { shared, share: async (path, options) => void shared.push({ path, ...options }) },
    clipboard: { copied, copy: async (text) => void copied.push(text) },
    dialer: { dialled, dial: async (digits) => void dialled.push(digits) },
    keepAwake: {
      held: () => holds.size > 0,
      hold() {
        const release = () => void holds.delete(release);
        holds.add(release);
        return release;
      },
    },
    appState: { subscribe: activity.add, setActive: activity.emit },
    backButton: {
      subscribe: back.add,
      press: () =>
        back
          .all()
          .reverse()
          .some((handle) => handle()),
    },
  };
}
