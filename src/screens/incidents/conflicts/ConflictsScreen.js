import { useState } from 'react';
import { EmptyState, IconButton, Loading, Screen } from '../../../components/index.js';
import { useCollection, useRecords, useText } from '../../../context/stores.js';
import { isAllRead } from '../../../stores/records.js';
import { ConflictReview } from './ConflictReview.js';

/** Shows one conflict at a time. Deciding it brings up the next. */
export function ConflictsScreen({ route }) {
  const { t } = useText();
  const conflicts = useCollection('conflicts');
  const loaded = useRecords(isAllRead);
  const [last, setLast] = useState({ id: route.params?.id, place: 0 });
  const count = conflicts.length;
  // Conflicts come and go on other devices too, which must not put another one under the finger.
  const found = conflicts.findIndex(({ id }) => id === last.id);
  const place = found < 0 ? last.place % count : found;
  const copy = conflicts[place];
  if (copy && (copy.id !== last.id || place !== last.place)) setLast({ id: copy.id, place });

  if (!copy) {
    return (
      <Screen title={t('conflict.title')}>
        {loaded ? (
          <EmptyState
            icon="checkmark-done"
            tone="ready"
            title={t('conflict.empty')}
            message={t('conflict.emptyHint')}
          />
        ) : (
          <Loading />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('conflict.title')}
      subtitle={t('conflict.place', { place: place + 1, total: count })}
      actions={
        count > 1 && (
          <IconButton
            icon="play-skip-forward"
            label={t('conflict.next')}
            onPress={() => setLast({ place: place + 1 })}
          />
        )
      }
      scroll={false}
    >
      <ConflictReview key={copy.id} copy={copy} />
    </Screen>
  );
}
