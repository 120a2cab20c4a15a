import { StyleSheet, View } from 'react-native';
import { centered, colors, radius, Text } from '../../components/index.js';
import { useIncident, useNotepad } from '../../context/stores.js';

/** The number of unread notes. The control that shows it says so in its own label. */
export const UnreadBadge = ({ count, style }) =>
  count > 0 && (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="label" tone="dark" tight>
        {count}
      </Text>
    </View>
  );

/** Only the active incident's notes are counted. */
export function useUnread(incidentId) {
  const isActive = useIncident(({ active }) => active?.id === incidentId);
  return useNotepad(({ unread }) => (isActive ? unread : 0));
}

export const withUnread = (label, count, t) =>
  count > 0 ? `${label}, ${t('notes.unread', { count })}` : label;

const styles = StyleSheet.create({
  badge: {
    ...centered,
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.amber,
  },
});
