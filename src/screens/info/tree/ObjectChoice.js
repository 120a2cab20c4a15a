import { useDeferredValue, useMemo, useState } from 'react';
import { filterByWords, sortByName } from '../../../../domain/text.js';
import {
  Card,
  EmptyState,
  Row,
  Screen,
  SearchField,
  useBackButton,
} from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { DocumentRow } from '../../shared/documents/DocumentRow.js';
import { useOpenDocument } from '../../shared/documents/useOpenDocument.js';
import { CardList } from '../list/CardList.js';

const factsOf = ({ ref, address }) => [ref, address].filter(Boolean).join(' · ');

/** Asks whose plan a document is: the objects that it might mean, then all others. */
export function ObjectChoice({ match: { document, objectIds }, objects, onChoose, onBack }) {
  const { t } = useText();
  const open = useOpenDocument();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const sorted = useMemo(() => sortByName(objects), [objects]);
  const sections = useMemo(() => {
    const found = filterByWords(sorted, query, (object) => `${object.name} ${factsOf(object)}`);
    return ['likely', 'others'].map((key) => ({
      key,
      kind: 'object',
      title: t(`planLinks.${key}`),
      items: found.filter(({ id }) => objectIds.includes(id) === (key === 'likely')),
    }));
  }, [t, sorted, query, objectIds]);
  useBackButton(true, onBack);

  return (
    <Screen scroll={false} title={t('planLinks.choose')} onBack={onBack}>
      {!typed && (
        <Card>
          <DocumentRow document={document} onPress={() => open(document)} />
        </Card>
      )}
      <SearchField label={t('placeList.objects.search')} value={typed} onChangeText={setTyped} />
      {sections.some(({ items }) => items.length > 0) ? (
        <CardList
          topic={query}
          sections={sections}
          renderRow={(object) => (
            <Row
              icon="business"
              title={object.name}
              subtitle={factsOf(object)}
              trailing={null}
              onPress={() => onChoose(object.id)}
            />
          )}
        />
      ) : (
        <EmptyState icon="search" title={t('placeList.noMatch')} />
      )}
    </Screen>
  );
}
