import { useCallback, useMemo } from 'react';
import { byUrgency, markOf } from '../../../domain/situation/triage.js';
import { useBoard, useRecords } from '../../context/stores.js';
import { useOpenIncidents } from '../shared/useOpenIncidents.js';

/** Gives the function that tells whether somebody has been sent to an incident. */
export function useIsAssigned() {
  const engaged = useBoard((board) => board.engaged);
  return useCallback(({ id, assigned }) => Boolean(assigned || engaged[id]), [engaged]);
}

/** The open incidents, most urgent first. */
export function useByUrgency() {
  const open = useOpenIncidents();
  const isAssigned = useIsAssigned();
  return useMemo(() => byUrgency(open, isAssigned), [open, isAssigned]);
}

/** An incident's number, or its letter until the server has given one. */
export const useMark = (incident) => useRecords(({ incidents }) => markOf(incident, incidents));
