import { useState } from 'react';
import { EmptyState, IconButton, Loading, Screen } from '../../../components/index.js';
import { useCollection, useRecords, useText } from '../../../context/stores.js';
import { ConflictReview } from './ConflictReview.js';

/** Shows one conflict at a time. Deciding it brings up the next. */
export function ConflictsScreen({ route }) {
  const { t } = useText();
  const conflicts = useCollection('conflicts');
  const loaded = useRecords((records) => Object.values(records.loaded).every(Boolean));
  const [place, setPlace] = useState(() =>
    Math.max(
      0,
      conflicts.findIndex(({ id }) => id === route.params?.id),
    ),
  );
  const count = conflicts.length;
  const copy = conflicts[place % count];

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
      subtitle={t('conflict.place', { place: (place % count) + 1, total: count })}
      actions={
        count > 1 && (
          <IconButton
            icon="play-skip-forward"
            label={t('conflict.next')}
            onPress={() => setPlace((place + 1) % count)}
          />
        )
      }
      scroll={false}
    >
      <ConflictReview key={copy.id} copy={copy} />
    </Screen>
  );
}
