import { useIsFocused } from '@react-navigation/native';
import pick from 'lodash/pick.js';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { withUnlogged } from '../../../../domain/situation/events.js';
import { isAboutDrawing, logOf, STATEMENTS } from '../../../../domain/situation/log.js';
import { Card, EmptyState, RowList, space, ToggleRow } from '../../../components/index.js';
import {
  useHasRole,
  useNotepad,
  useNotepadActions,
  useRecordActions,
  useRecords,
  useSync,
  useText,
} from '../../../context/stores.js';
import { useToolShown } from '../../shared/map/toolHooks.js';
import { LogEntry } from './LogEntry.js';
import { NoteField } from './NoteField.js';

const SOURCES = ['events', ...Object.keys(STATEMENTS)];

/** Who did what and when, newest first. Its notes count as read while it is on screen. */
export function LogList({ incidentId }) {
  const { t } = useText();
  const sources = useRecords(useShallow((records) => pick(records, SOURCES)));
  const loaded = useRecords((records) => records.loaded.events);
  const showsDrawing = useNotepad((notepad) => notepad.showsDrawing);
  const { markRead, showDrawing } = useNotepadActions();
  const { editsAbout } = useRecordActions();
  // The sync store changes whenever the queue does.
  const edits = useSync(useShallow(() => editsAbout(incidentId)));
  const all = useMemo(
    () => logOf({ ...sources, events: withUnlogged(sources.events, edits) }, incidentId).reverse(),
    [sources, edits, incidentId],
  );
  const rest = useMemo(() => all.filter((entry) => !isAboutDrawing(entry)), [all]);
  const entries = showsDrawing ? all : rest;

  const [focused, shown] = [useIsFocused(), useToolShown()];
  useEffect(() => {
    if (focused && shown) markRead(incidentId);
  }, [focused, shown, markRead, incidentId, sources.notes]);

  const header = rest.length < all.length && (
    <View style={styles.header}>
      <Card>
        <ToggleRow title={t('notes.showDrawing')} value={showsDrawing} onChange={showDrawing} />
      </Card>
    </View>
  );
  if (entries.length === 0) {
    return (
      <>
        {header}
        <EmptyState
          icon="reader-outline"
          busy={!loaded}
          title={t(loaded ? 'incident.logEmpty' : 'common.loading')}
        />
      </>
    );
  }
  return (
    <RowList
      data={entries}
      ListHeaderComponent={header || null}
      renderRow={(item, index) => <LogEntry entry={item} above={entries[index - 1]} />}
    />
  );
}

export function IncidentLog({ incidentId }) {
  const canCommand = useHasRole('commander');
  return (
    <>
      {canCommand && <NoteField incidentId={incidentId} />}
      <LogList incidentId={incidentId} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
});
