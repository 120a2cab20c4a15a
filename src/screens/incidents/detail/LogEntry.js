import { StyleSheet, View } from 'react-native';
import { describeEvent } from '../../../../domain/situation/describe.js';
import { Caption, colors, layouts, space, Text } from '../../../components/index.js';
import { useSession, useText } from '../../../context/stores.js';
import { SyncTag } from '../../shared/SyncTag.js';

/** One line of the log, under its date where that differs from the entry `above`. */
export function LogEntry({ entry, above }) {
  const text = useText();
  const ownName = useSession(({ user }) => user?.displayName);
  const day = text.format.date(entry.at);
  const minor = entry.shape && entry.shape !== 'note';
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
          <Text variant={minor ? 'body' : 'strong'}>{describeEvent(entry, text)}</Text>
          <Caption>{entry.note ? ownName : entry.actorName}</Caption>
        </View>
        {entry.note && <SyncTag record={entry.note} />}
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
