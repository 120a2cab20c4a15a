import { dayOf } from '../../../domain/days.js';
import { MINUTE_MS } from '../../../domain/hazards/freshness.js';
import { dueForReview, REVIEW_NOTICE_DAYS } from '../../../domain/library/reviews.js';
import {
  EmptyState,
  IconButton,
  layouts,
  Loading,
  RowList,
  Screen,
  SplitView,
  Tag,
  useNow,
} from '../../components/index.js';
import { useCollection, useRecords, useText } from '../../context/stores.js';
import { DocumentRow } from '../shared/documents/DocumentRow.js';
import { useReviewDate } from '../shared/documents/useReviewDate.js';
import { useViewerPane } from './ViewerPane.js';

export function ReviewsScreen() {
  const { t, format } = useText();
  const now = useNow(MINUTE_MS);
  const loaded = useRecords((records) => records.loaded.documents);
  const due = dueForReview(useCollection('documents'), now);
  const { split, open, shownId, pane } = useViewerPane();
  const askDate = useReviewDate();

  function renderRow(document) {
    const overdue = document.reviewOn < dayOf(now);
    const day = format.day(document.reviewOn);
    const action = (
      <IconButton
        icon="calendar-outline"
        label={t('review.setFor', { name: document.title })}
        onPress={() => askDate(document)}
      />
    );
    return (
      <DocumentRow
        document={document}
        action={action}
        selected={document.id === shownId}
        onPress={() => open(document)}
      >
        <Tag
          icon={overdue ? 'alert-circle' : 'time'}
          tone={overdue ? 'danger' : 'warning'}
          label={t(overdue ? 'review.overdue' : 'review.dueOn', { day })}
          style={layouts.below}
        />
      </DocumentRow>
    );
  }

  const list = due.length > 0 && <RowList data={due} renderRow={renderRow} />;
  const besideViewer = split && due.length > 0;
  return (
    <Screen full={besideViewer} scroll={false} title={t('admin.areas.reviews')}>
      {!loaded && <Loading />}
      {loaded && due.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title={t('review.empty')}
          message={t('review.emptyHint', { days: REVIEW_NOTICE_DAYS })}
        />
      )}
      {besideViewer ? <SplitView detail={pane}>{list}</SplitView> : list}
    </Screen>
  );
}
