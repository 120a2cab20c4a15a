import sortBy from 'lodash/sortBy.js';
import { useMemo } from 'react';
import { useCollection, useIncident } from '../../context/stores.js';

/** A run's age counts from when its wind was measured, since that is what goes stale. */
export const timeOfRun = (run) => run.windAt ?? run.updatedAt;

/** The saved runs of the active incident, oldest first. */
export function usePlumeRuns() {
  const plumes = useCollection('plumes');
  const incidentId = useIncident(({ active }) => active?.id);
  return useMemo(
    () =>
      sortBy(
        plumes.filter((run) => run.incidentId === incidentId),
        timeOfRun,
      ),
    [plumes, incidentId],
  );
}
