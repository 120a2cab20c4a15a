import sortBy from 'lodash/sortBy.js';
import { useMemo } from 'react';
import { useAppStore } from '../../context/services.js';

/** A run is as old as its wind. */
export const timeOfRun = (run) => run.windAt ?? run.updatedAt;

/** The saved runs of the active incident, oldest first. */
export function usePlumeRuns() {
  const plumes = useAppStore('records', (records) => records.plumes);
  const incidentId = useAppStore('incident', ({ active }) => active?.id);
  return useMemo(
    () =>
      sortBy(
        plumes.filter((run) => run.incidentId === incidentId),
        timeOfRun,
      ),
    [plumes, incidentId],
  );
}
