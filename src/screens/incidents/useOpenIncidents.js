import { useMemo } from 'react';
import { openAmong } from '../../../domain/situation/incident.js';
import { useAppStore } from '../../context/services.js';

export function useOpenIncidents() {
  const incidents = useAppStore('records', (records) => records.incidents);
  return useMemo(() => openAmong(incidents), [incidents]);
}
