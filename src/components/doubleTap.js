/** How long after a tap the next one may be the same finger bouncing. */
export const DOUBLE_TAP_MS = 550;
/** How far a gloved finger strays between the two. */
const STRAY = 48;

let [recent, timer] = [null, undefined];

/** The tap that a second one would double now, or null. */
export const recentTap = () => recent;

function doubles({ x, y, control, shownAfter, repeats }) {
  if (!recent || (repeats && recent.repeats)) return false;
  const sameControl = control !== undefined && control === recent.control;
  return sameControl || shownAfter === recent || Math.hypot(x - recent.x, y - recent.y) <= STRAY;
}

/**
 * Whether a tap at `{ x, y }` in the window counts. It does not if it closely follows one on the
 * same spot or `control`, or the one that its control was `shownAfter`, unless both are on controls
 * that `repeats`.
 */
export function acceptTap(tap) {
  const accepted = !doubles(tap);
  if (accepted) recent = tap;
  // A timer, not a clock: when the first tap keeps the app busy, the second is still handled first.
  clearTimeout(timer);
  timer = setTimeout(() => (recent = null), DOUBLE_TAP_MS);
  return accepted;
}
