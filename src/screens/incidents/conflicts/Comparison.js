import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Caption,
  Card,
  colors,
  layouts,
  space,
  Tag,
  Text,
} from '../../../components/index.js';
import { useHasRole, useRecordActions, useText } from '../../../context/stores.js';
import { differencesOf } from '../../../services/incidents/conflicts.js';

function Pair({ children: [one, other] }) {
  return (
    <View style={layouts.row}>
      <View style={layouts.fill}>{one}</View>
      <View style={layouts.fill}>{other}</View>
    </View>
  );
}

/** Who made each side and when, and what differs between them. */
export function Comparison({ collection, sides }) {
  const text = useText();
  const { t, format } = text;
  const { find } = useRecordActions();
  const { navigate } = useNavigation();
  const [current, other] = sides;
  const mayOpenFiles = useHasRole('admin') && !current.deleted && current.fileId !== other.fileId;
  const edited = sides.map(({ updatedByName, updatedAt }) =>
    [updatedByName, format.dateTime(updatedAt)].filter(Boolean).join('\n'),
  );
  const rows = [
    ...differencesOf(collection, sides, text, find),
    { field: 'edited', values: edited },
  ];
  return (
    <Card padded>
      <Pair>
        <Tag tone="ready" label={t('conflict.current')} />
        <Tag tone="warning" label={t('conflict.other')} />
      </Pair>
      {rows.map(({ field, values }) => (
        <View key={field} style={styles.row}>
          <Caption>{t(`conflict.field.${field}`)}</Caption>
          <Pair>
            <Text variant="label">{values[0]}</Text>
            <Text variant="label">{values[1]}</Text>
          </Pair>
        </View>
      ))}
      {mayOpenFiles && (
        <Button
          variant="secondary"
          icon="time-outline"
          label={t('info.versions.compare')}
          onPress={() => navigate('DocumentVersions', { documentId: current.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.hairline },
});
