import { useState } from 'react';
import { View } from 'react-native';
import { filterByWords } from '../../../../domain/text.js';
import {
  Button,
  ButtonRow,
  EmptyState,
  layouts,
  RowList,
  SearchField,
  useNow,
} from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { usePickRoster } from '../roster/usePickRoster.js';
import { UserRow } from './UserRow.js';

export function UserList({ users, selectedId, onOpen, onAdd }) {
  const { t } = useText();
  const now = useNow(30_000);
  const pickRoster = usePickRoster();
  const [query, setQuery] = useState('');

  const found = filterByWords(users, query, ({ displayName, username, email, role }) =>
    [displayName, username, email, t(`role.${role}`)].join(' '),
  );

  return (
    <View style={layouts.pane}>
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
      <ButtonRow>
        <Button
          variant="secondary"
          icon="document-attach-outline"
          label={t('roster.import')}
          onPress={pickRoster}
        />
        <Button icon="person-add" label={t('admin.users.add')} onPress={onAdd} />
      </ButtonRow>
    </View>
  );
}
