import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Caption,
  CardSlice,
  CardStrip,
  LongList,
  Row,
  space,
  Text,
  useBusy,
} from '../../../components/index.js';
import { useApi, useText } from '../../../context/stores.js';
import { AREAS } from '../home/areas.js';

const TAKES_AWAY = ['deleted', 'disabled', 'revoked'];

function EntryRow({ entry: { action, details, actorName, at } }) {
  const { t, format } = useText();
  const [area, verb] = action.split('.');
  const { name, role, count = 1 } = details;
  const title = t([`admin.record.${action}`, 'admin.record.other'], {
    count,
    amount: format.number(count),
    role: role && t(`role.${role}`),
  });
  return (
    <Row
      icon={AREAS[area]?.icon ?? 'folder'}
      iconTone={TAKES_AWAY.includes(verb) ? 'danger' : 'plain'}
      title={title}
    >
      {name ? <Text numberOfLines={2}>{name}</Text> : null}
      <Caption>{`${format.time(at)} · ${actorName ?? t('admin.record.operator')}`}</Caption>
    </Row>
  );
}

/** The record by day, from its `newest` page back as far as the reader asks. */
export function EntryList({ newest }) {
  const { t, format } = useText();
  const api = useApi();
  const [{ entries, more }, setRecord] = useState(newest);
  const [busy, whileBusy] = useBusy();
  const dayAt = (index) => entries[index] && format.date(entries[index].at);

  async function showOlder() {
    const older = await api.get('/admin/record', { query: { before: entries.at(-1).id } });
    setRecord({ entries: [...entries, ...older.entries], more: older.more });
  }

  function renderEntry({ item, index }) {
    const day = dayAt(index);
    const last = day !== dayAt(index + 1);
    return (
      <View style={last && styles.spaced}>
        {day !== dayAt(index - 1) && <CardStrip title={day} />}
        <CardSlice last={last}>
          <EntryRow entry={item} />
        </CardSlice>
      </View>
    );
  }

  const olderButton = (
    <Button
      variant="secondary"
      label={t('admin.record.older')}
      busy={busy}
      onPress={() => whileBusy(showOlder)}
      style={styles.spaced}
    />
  );
  return (
    <LongList
      data={entries}
      keyExtractor={({ id }) => String(id)}
      renderItem={renderEntry}
      ListFooterComponent={more ? olderButton : null}
    />
  );
}

const styles = StyleSheet.create({ spaced: { marginBottom: space.md } });
