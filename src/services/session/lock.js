import once from 'lodash/once.js';

export const LOCK_AFTER_MINUTES = 5;
export const HOLD_HOURS = 4;
const HOLD_MS = HOLD_HOURS * 3_600_000;

/**
 * Decides when the app locks. A hold, for an incident or a drive, keeps the lock off for some hours
 * after the app was last used. That time is stored, so that a crash mid-incident locks nobody out.
 */
export function createLock({ clock, stored, isOn, isOpen }) {
  let holds = new Set();
  let leftAt = null;
  const since = (time) => Math.abs(clock.now() - time);
  const storeHolding = () =>
    stored.change({ heldAt: holds.size > 0 && isOpen() ? (leftAt ?? clock.now()) : null });

  return {
    storeHolding,
    isHeld: () => holds.size > 0,
    locksAtStart() {
      const { heldAt } = stored.get();
      return isOn() && (!heldAt || since(heldAt) >= HOLD_MS);
    },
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
      const awayMs = leftAt === null ? 0 : since(leftAt);
      leftAt = null;
      return isOn() && awayMs >= (holds.size > 0 ? HOLD_MS : LOCK_AFTER_MINUTES * 60_000);
    },
  };
}
