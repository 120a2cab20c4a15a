import { useMemo } from 'react';
import { openAmong } from '../../../domain/situation/incident.js';
import { useRecords } from '../../context/stores.js';

export function useOpenIncidents() {
  const incidents = useRecords((records) => records.incidents);
  return useMemo(() => openAmong(incidents), [incidents]);
}
