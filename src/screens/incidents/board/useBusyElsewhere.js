import { useMemo } from 'react';
import { isEngaged } from '../../../../domain/board/board.js';
import { useBoard } from '../../../context/stores.js';
import { unitsAt } from '../../../stores/incidents/board.js';
import { useOpenIncidents } from '../../shared/useOpenIncidents.js';

/** For each unit's key, the title of another open incident that has not released it. */
export function useBusyElsewhere(incidentId) {
  const boards = useBoard((board) => board.boards);
  const open = useOpenIncidents();
  return useMemo(() => {
    const busy = new Map();
    for (const { id, title } of open.filter((incident) => incident.id !== incidentId)) {
      for (const unit of unitsAt({ boards }, id)) if (isEngaged(unit)) busy.set(unit.key, title);
    }
    return busy;
  }, [boards, open, incidentId]);
}
