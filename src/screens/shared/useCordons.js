import { useMemo } from 'react';
import { useCollection, useIncident } from '../../context/stores.js';

/** The cordons of the active incident. */
export function useCordons() {
  const all = useCollection('cordons');
  const incidentId = useIncident(({ active }) => active?.id);
  return useMemo(() => all.filter((one) => one.incidentId === incidentId), [all, incidentId]);
}
