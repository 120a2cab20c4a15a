import sortBy from 'lodash/sortBy.js';
import { useMemo, useState } from 'react';
import { filterByWords, foldText } from '../../../../domain/text.js';
import { EmptyState, layouts, Row, RowList, SearchField } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';

/** A searchable list of `areas`, each with a `title` and a `subtitle`. */
export function AreaList({ areas, label, onChoose }) {
  const { t } = useText();
  const [query, setQuery] = useState('');
  const found = useMemo(() => {
    const start = foldText(query.trim());
    return sortBy(
      filterByWords(areas, query, ({ title, within }) => `${title} ${within ?? ''}`),
      ({ title }) => !foldText(title).startsWith(start),
    );
  }, [areas, query]);
  return (
    <>
      <SearchField label={label} value={query} onChangeText={setQuery} />
      {found.length === 0 ? (
        <EmptyState
          icon="search"
          title={t('regions.pick.noMatch')}
          message={t('regions.pick.noMatchHint')}
        />
      ) : (
        <RowList
          data={found}
          contentContainerStyle={layouts.listEnd}
          renderRow={(area) => (
            <Row
              icon="map-outline"
              title={area.title}
              subtitle={area.subtitle}
              onPress={() => onChoose(area)}
            />
          )}
        />
      )}
    </>
  );
}
