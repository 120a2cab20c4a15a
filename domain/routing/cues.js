// A maneuver is told once to get ready and once to act, each so many metres or seconds ahead.
const READY = { metres: 250, seconds: 18 };
const NOW = { metres: 45, seconds: 5 };

/**
 * Returns the function that says whether to speak at this point of a route: 'ahead' (with the
 * distance), 'now', or null. Nothing is said twice, and after the start nothing far in advance.
 */
export function createCues({ maneuvers }) {
  // Each maneuver has three stages: far off, ready and now. This counts them through the route.
  let said = -1;
  return ({ next, toNextM }, speedMs) => {
    const [readyM, nowM] = [READY, NOW].map(({ metres, seconds }) =>
      Math.max(metres, seconds * (speedMs ?? 0)),
    );
    const stage = Number(toNextM <= readyM) + Number(toNextM <= nowM);
    const first = said < 0;
    if (3 * next + stage <= said) return null;
    said = 3 * next + stage;

    const { type, atM } = maneuvers[next];
    const leavesRoundabout = type === 'leaveRoundabout' && !first;
    if (leavesRoundabout && atM - maneuvers[next - 1].atM < 2 * NOW.metres) return null;
    if (stage === 2) return type === 'arrive' ? null : 'now';
    if (first && toNextM < 1.5 * readyM) said = 3 * next + 1;
    // The early cue is left out where it would run into the cue to act.
    return first || (stage === 1 && !leavesRoundabout && toNextM > 2 * nowM) ? 'ahead' : null;
  };
}
