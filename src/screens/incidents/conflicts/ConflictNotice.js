import { Card, LinkRow } from '../../../components/index.js';
import { useCollection, useText } from '../../../context/stores.js';

/** Leads to the review while a conflict waits: any, or one `about` that incident or record. */
export function ConflictNotice({ about }) {
  const { t } = useText();
  const conflicts = useCollection('conflicts').filter(
    (copy) => !about || [copy.incidentId, copy.conflictOf].includes(about),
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
