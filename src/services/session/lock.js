import once from 'lodash/once.js';

export const LOCK_AFTER_MINUTES = 5;

/** Decides when the app locks. A hold is stored, so that a crash mid-incident locks nobody out. */
export function createLock({ clock, stored, isOn, isLocked }) {
  let holds = new Set();
  let leftAt = null;
  const storeHolding = () => stored.change({ holding: holds.size > 0 && !isLocked() });

  return {
    storeHolding,
    isHeld: () => holds.size > 0,
    locksAtStart: () => isOn() && !stored.get().holding,
    hold() {
      const release = once(() => holds.delete(release) && storeHolding());
      holds.add(release);
      storeHolding();
      return release;
    },
    /** Forgets the holders, but leaves the stored hold for the next start. */
    abandonHolds() {
      holds = new Set();
    },
    noteBackground() {
      leftAt ??= clock.now();
    },
    locksOnReturn() {
      const awayMs = leftAt === null ? 0 : Math.abs(clock.now() - leftAt);
      leftAt = null;
      return isOn() && holds.size === 0 && awayMs >= LOCK_AFTER_MINUTES * 60_000;
    },
  };
}
