import { Card, LinkRow } from '../../components/index.js';
import { useCollection, useText } from '../../context/stores.js';

/**
 * Leads to the review while a conflict waits: any, one `among` those collections, or one `about`
 * that incident or record.
 */
export function ConflictNotice({ about, among }) {
  const { t } = useText();
  const conflicts = useCollection('conflicts').filter(
    ({ collection, incidentId, conflictOf }) =>
      (!about || [incidentId, conflictOf].includes(about)) &&
      (!among || among.includes(collection)),
  );
  if (conflicts.length === 0) return null;
  return (
    <Card>
      <LinkRow
        icon="git-compare"
        tone="warning"
        title={t('conflict.count', { count: conflicts.length })}
        to="Conflicts"
        params={{ id: conflicts[0].id }}
      />
    </Card>
  );
}
