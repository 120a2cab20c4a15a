import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { usePrefs, useRecords } from '../../../context/stores.js';
import { useServerData } from '../../shared/useServerData.js';

const COUNTED = ['regions', 'mapData', 'hydrants', 'objects', 'documents', 'incidents'];

/** Accounts are not synced, so the server's last count serves while there is no connection. */
function useUserCount() {
  const prefs = usePrefs();
  const count = useServerData('/admin/users').data?.users.filter(({ active }) => active).length;
  useEffect(() => {
    if (count) prefs.set('activeUsers', count);
  }, [prefs, count]);
  return count ?? prefs.get('activeUsers');
}

// Before the first pull has ended, an empty collection proves nothing.
const countIn = (records, name) =>
  records.complete || (records.loaded[name] && records[name].length > 0)
    ? records[name].length
    : null;

/** How many of each thing the organization has, or null where that is not known yet. */
export function useCounts() {
  const synced = useRecords(
    useShallow((records) =>
      Object.fromEntries(COUNTED.map((name) => [name, countIn(records, name)])),
    ),
  );
  return { ...synced, users: useUserCount() };
}
