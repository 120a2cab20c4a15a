import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { logOf } from '../../../../domain/situation/log.js';
import { CardSlice, EmptyState, Notice } from '../../../components/index.js';
import { useAppStore } from '../../../context/services.js';
import { useText } from '../../../context/text.js';
import { useCanCommand } from '../useCanCommand.js';
import { LogEntry } from './LogEntry.js';
import { NoteField } from './NoteField.js';

// The list would otherwise put a new entry above its visible top.
const FOLLOW_NEWEST = { disabled: true };

/** Who did what and when, newest first. */
export function IncidentLog({ incidentId }) {
  const { t } = useText();
  const canCommand = useCanCommand();
  const events = useAppStore('records', (records) => records.events);
  const notes = useAppStore('records', (records) => records.notes);
  const loaded = useAppStore('records', (records) => records.loaded.events);
  const count = useAppStore(
    'sync',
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
        <FlashList
          data={entries}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={FOLLOW_NEWEST}
          renderItem={({ item, index }) => (
            <CardSlice first={index === 0} last={index === entries.length - 1}>
              <LogEntry entry={item} above={entries[index - 1]} />
            </CardSlice>
          )}
        />
      )}
    </>
  );
}
