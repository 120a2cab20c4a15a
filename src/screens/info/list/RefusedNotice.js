import { Card, LinkRow } from '../../../components/index.js';
import { useSync, useText } from '../../../context/stores.js';

/** Tells the admin who brought them of files that the server would not take. */
export function RefusedNotice() {
  const { t, format } = useText();
  const refused = useSync((sync) => sync.rejected).filter(
    ({ collection, upload }) => collection === 'documents' && upload,
  );
  if (refused.length === 0) return null;
  const [{ record, rejected }] = refused;
  return (
    <Card>
      <LinkRow
        icon="alert-circle"
        tone="danger"
        title={t('info.import.refused', { count: refused.length })}
        subtitle={`${record.title}: ${format.error(rejected)}`}
        to="Unsynced"
      />
    </Card>
  );
}
