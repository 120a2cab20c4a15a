import { useMemo } from 'react';
import { sortByName } from '../../../domain/text.js';
import { useCollection } from '../../context/stores.js';

/** The brigade's vehicles, by name. */
export function useFleet() {
  const vehicles = useCollection('vehicles');
  return useMemo(() => sortByName(vehicles), [vehicles]);
}
