import orderBy from 'lodash/orderBy.js';
import { useMemo } from 'react';
import { useAppStore } from '../../context/services.js';

/** The incidents that are not closed, newest first. */
export function useOpenIncidents() {
  const incidents = useAppStore('records', (records) => records.incidents);
  return useMemo(
    () =>
      orderBy(
        incidents.filter(({ status }) => status === 'active'),
        'createdAt',
        'desc',
      ),
    [incidents],
  );
}
