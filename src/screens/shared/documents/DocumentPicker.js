import orderBy from 'lodash/orderBy.js';
import xor from 'lodash/xor.js';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, SearchField, space, Text } from '../../../components/index.js';
import { useCollection, useText } from '../../../context/stores.js';
import { checkable } from './checkable.js';
import { DocumentRow } from './DocumentRow.js';
import { useDocuments } from './useDocuments.js';
import { useLibrarySearch } from './useLibrarySearch.js';

const OFFERED = 5;

/** A card for a form: the chosen documents, and under a search field the newest or the found ones. */
export function DocumentPicker({ selectedIds, onChange }) {
  const { t } = useText();
  const [query, setQuery] = useState('');
  const documents = useCollection('documents');
  const newest = useMemo(() => orderBy(documents, 'uploadedAt', 'desc'), [documents]);
  const chosen = useDocuments(selectedIds);
  const found = useLibrarySearch(query)?.results.map(({ document }) => document);
  const offered = (found ?? newest).filter(({ id }) => !selectedIds.includes(id));

  const row = (document) => (
    <DocumentRow
      key={document.id}
      document={document}
      onPress={() => onChange(xor(selectedIds, [document.id]))}
      {...checkable(selectedIds.includes(document.id))}
    />
  );
  return (
    <Card title={t('info.picker.title')} icon="link">
      {chosen.map(row)}
      <View style={styles.search}>
        {documents.length === 0 ? (
          <Text tone="muted">{t('info.picker.empty')}</Text>
        ) : (
          <SearchField label={t('info.picker.search')} value={query} onChangeText={setQuery} />
        )}
        {found?.length === 0 && <Text tone="muted">{t('info.search.none')}</Text>}
      </View>
      {offered.slice(0, OFFERED).map(row)}
    </Card>
  );
}

const styles = StyleSheet.create({ search: { padding: space.gap, gap: space.sm } });
