import { MINUTE_MS } from '../../../../domain/hazards/freshness.js';
import { dueForReview } from '../../../../domain/library/reviews.js';
import { LinkRow, useNow } from '../../../components/index.js';
import { useCollection, useText } from '../../../context/stores.js';

/** Leads to what waits for an admin, and says how much that is. */
export function UpkeepRows() {
  const { t } = useText();
  const reports = useCollection('fieldReports').length;
  const due = dueForReview(useCollection('documents'), useNow(MINUTE_MS)).length;
  return (
    <>
      <LinkRow
        icon="construct"
        iconTone={reports ? 'warning' : 'plain'}
        title={t('admin.areas.fieldReports')}
        subtitle={reports ? t('fieldReport.open', { number: reports }) : t('fieldReport.empty')}
        to="FieldReports"
      />
      <LinkRow
        icon="calendar"
        iconTone={due ? 'warning' : 'plain'}
        title={t('admin.areas.reviews')}
        subtitle={due ? t('review.due', { number: due }) : t('review.empty')}
        to="Reviews"
      />
    </>
  );
}
