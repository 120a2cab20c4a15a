import once from 'lodash/once.js';

export const LOCK_AFTER_MINUTES = 5;

/** Decides when the lock falls. A hold outlasts a restart, so a crash mid-incident locks nobody out. */
export function createLock({ device, settings, session }, stored) {
  let holds = new Set();
  let leftAt = null;
  const isOn = () => settings.getState().biometricLock;
  const noteHolds = () =>
    stored.change({ holding: holds.size > 0 && session.getState().status !== 'locked' });

  return {
    noteHolds,
    isHeld: () => holds.size > 0,
    fallsAtStart: () => isOn() && !stored.get().holding,
    hold() {
      const release = once(() => holds.delete(release) && noteHolds());
      holds.add(release);
      noteHolds();
      return release;
    },
    /** Lets the holders go without a trace, as the end of the app would. */
    abandonHolds() {
      holds = new Set();
    },
    left() {
      leftAt ??= device.clock.now();
    },
    fallsOnReturn() {
      const awayMs = leftAt === null ? 0 : Math.abs(device.clock.now() - leftAt);
      leftAt = null;
      return isOn() && holds.size === 0 && awayMs >= LOCK_AFTER_MINUTES * 60_000;
    },
  };
}
