import { useMemo } from 'react';
import { logOf } from '../../../../domain/situation/log.js';
import { EmptyState, Notice, RowList } from '../../../components/index.js';
import {
  useCollection,
  useHasRole,
  useRecords,
  useSync,
  useText,
} from '../../../context/stores.js';
import { LogEntry } from './LogEntry.js';
import { NoteField } from './NoteField.js';

/** Who did what and when, newest first. */
export function IncidentLog({ incidentId }) {
  const { t } = useText();
  const canCommand = useHasRole('commander');
  const events = useCollection('events');
  const notes = useCollection('notes');
  const loaded = useRecords((records) => records.loaded.events);
  const count = useSync(
    ({ waiting }) =>
      waiting.filter(
        ({ collection, id, record }) =>
          collection !== 'notes' && [id, record.incidentId].includes(incidentId),
      ).length,
  );
  const entries = useMemo(
    () => logOf({ events, notes }, incidentId).reverse(),
    [events, notes, incidentId],
  );

  return (
    <>
      {canCommand && <NoteField incidentId={incidentId} />}
      {count > 0 && <Notice icon="cloud-upload" message={t('incident.logPending', { count })} />}
      {entries.length === 0 ? (
        <EmptyState
          icon="reader-outline"
          busy={!loaded}
          title={t(loaded ? 'incident.logEmpty' : 'common.loading')}
        />
      ) : (
        <RowList
          data={entries}
          renderRow={(item, index) => <LogEntry entry={item} above={entries[index - 1]} />}
        />
      )}
    </>
  );
}
