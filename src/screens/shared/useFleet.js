import { useMemo } from 'react';
import { useCollection } from '../../context/stores.js';

const byName = (one, other) => one.name.localeCompare(other.name, undefined, { numeric: true });

/** The brigade's vehicles, by name. */
export function useFleet() {
  const vehicles = useCollection('vehicles');
  return useMemo(() => [...vehicles].sort(byName), [vehicles]);
}
