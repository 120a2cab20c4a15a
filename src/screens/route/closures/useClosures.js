import { useMemo } from 'react';
import { useShownObstacles } from '../useShownObstacles.js';

/** What closes a road now: closures, and "Blocked" signs. */
export function useClosures() {
  const all = useShownObstacles();
  return useMemo(() => all.filter(({ points }) => points), [all]);
}
