import deburr from 'lodash/deburr.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  RowList,
  SearchField,
  space,
  useNow,
} from '../../../components/index.js';
import { useText } from '../../../context/text.js';
import { UserRow } from './UserRow.js';

const fold = (text) => deburr(text).toLowerCase();

export function UserList({ users, selectedId, onOpen, onAdd }) {
  const { t } = useText();
  const now = useNow(30_000);
  const [query, setQuery] = useState('');

  const words = fold(query).split(' ');
  const found = users.filter(({ displayName, username, email, role }) => {
    const text = fold([displayName, username, email, t(`role.${role}`)].join(' '));
    return words.every((word) => text.includes(word));
  });

  return (
    <View style={styles.column}>
      <SearchField label={t('admin.users.search')} value={query} onChangeText={setQuery} />
      {found.length === 0 ? (
        <EmptyState icon="search" title={t('admin.users.noneFound')} />
      ) : (
        <RowList
          data={found}
          renderRow={(item) => (
            <UserRow
              user={item}
              now={now}
              selected={item.id === selectedId}
              onPress={() => onOpen(item.id)}
            />
          )}
        />
      )}
      <Button icon="person-add" label={t('admin.users.add')} onPress={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, gap: space.gap, paddingBottom: space.md } });
