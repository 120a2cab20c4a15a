import { StyleSheet, View } from 'react-native';
import { Caption, Card, colors, layouts, space, Tag, Text } from '../../../components/index.js';
import { useRecordActions, useText } from '../../../context/stores.js';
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
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.hairline },
});
