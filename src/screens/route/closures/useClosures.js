import { useMemo } from 'react';
import { useObstacles } from '../../../context/stores.js';

/** What closes a road now: closures, and "Blocked" signs. */
export function useClosures() {
  const all = useObstacles((obstacles) => obstacles.all);
  return useMemo(() => all.filter(({ points }) => points), [all]);
}
