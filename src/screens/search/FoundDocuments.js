import { useNavigation } from '@react-navigation/native';
import { Card, Row } from '../../components/index.js';
import { useText } from '../../context/stores.js';
import { FoundRow } from '../shared/documents/FoundRow.js';
import { useOpenDocument } from '../shared/documents/useOpenDocument.js';

const MOST_DOCUMENTS = 4;

/** The best documents for the map's search, and the way to the rest. */
export function FoundDocuments({ found }) {
  const { t } = useText();
  const navigation = useNavigation();
  const open = useOpenDocument();
  const { query, results, similar } = found;
  const title = t(similar ? 'info.search.similar' : 'info.search.found', { count: results.length });
  return (
    <Card title={title}>
      {results.slice(0, MOST_DOCUMENTS).map((result) => (
        <FoundRow
          key={result.document.id}
          result={result}
          found={found}
          onPress={(page) => open(result.document, page && { page, query })}
        />
      ))}
      {results.length > MOST_DOCUMENTS && (
        <Row title={t('viewer.allFound')} onPress={() => navigation.navigate('Info', { query })} />
      )}
    </Card>
  );
}
