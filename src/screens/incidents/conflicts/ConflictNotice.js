import { useNavigation } from '@react-navigation/native';
import { Card, Row } from '../../../components/index.js';
import { useRecords } from '../../../context/stores.js';
import { useText } from '../../../context/text.js';

/** Leads to the review while a conflict waits: any, or one `about` that incident or record. */
export function ConflictNotice({ about }) {
  const { t } = useText();
  const navigation = useNavigation();
  const conflicts = useRecords((records) => records.conflicts).filter(
    (copy) => !about || [copy.incidentId, copy.conflictOf].includes(about),
  );
  if (conflicts.length === 0) return null;
  return (
    <Card>
      <Row
        icon="git-compare"
        tone="warning"
        title={t('conflict.count', { count: conflicts.length })}
        onPress={() => navigation.navigate('Conflicts', { id: conflicts[0].id })}
      />
    </Card>
  );
}
