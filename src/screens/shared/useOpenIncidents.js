import { useMemo } from 'react';
import { openAmong } from '../../../domain/situation/incident.js';
import { useCollection } from '../../context/stores.js';

export function useOpenIncidents() {
  const incidents = useCollection('incidents');
  return useMemo(() => openAmong(incidents), [incidents]);
}
