import once from 'lodash/once.js';

export const LOCK_AFTER_MINUTES = 5;

/** Decides when the lock falls. A hold outlasts a restart, so a crash mid-incident locks nobody out. */
export function createLock({ clock, stored, isOn, isLocked }) {
  let holds = new Set();
  let leftAt = null;
  const noteHolds = () => stored.change({ holding: holds.size > 0 && !isLocked() });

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
      leftAt ??= clock.now();
    },
    fallsOnReturn() {
      const awayMs = leftAt === null ? 0 : Math.abs(clock.now() - leftAt);
      leftAt = null;
      return isOn() && holds.size === 0 && awayMs >= LOCK_AFTER_MINUTES * 60_000;
    },
  };
}
