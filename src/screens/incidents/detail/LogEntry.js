import { StyleSheet, View } from 'react-native';
import { describeEvent } from '../../../../domain/situation/describe.js';
import { isMajor } from '../../../../domain/situation/log.js';
import { Caption, colors, layouts, space, Text } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { SyncTag } from '../../shared/SyncTag.js';

/** One line of the log, under its date where that differs from the entry `above`. */
export function LogEntry({ entry, above }) {
  const text = useText();
  const day = text.format.date(entry.at);
  return (
    <>
      {(!above || text.format.date(above.at) !== day) && (
        <Text variant="strong" tone="dark" role="heading" style={styles.day}>
          {day}
        </Text>
      )}
      <View style={styles.entry}>
        <Text variant="strong" tone="muted">
          {text.format.time(entry.at)}
        </Text>
        <View style={layouts.fill}>
          <Text
            variant={isMajor(entry) ? 'strong' : 'body'}
            tone={entry.urgent ? 'danger' : 'plain'}
          >
            {describeEvent(entry, text)}
          </Text>
          <Caption numberOfLines={1}>{entry.actorName}</Caption>
        </View>
        {entry.unlogged && <SyncTag record={entry.unlogged} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  day: { backgroundColor: colors.cream, paddingHorizontal: space.md, paddingVertical: 6 },
  entry: {
    flexDirection: 'row',
    gap: space.gap,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
