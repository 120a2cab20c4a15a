import { StyleSheet, View } from 'react-native';
import { colors, Icon, pill, space, Text } from '../../../components/index.js';
import { useConnection, useText } from '../../../context/stores.js';
import { useChipRoom } from './useChipRoom.js';

export function OfflineBadge() {
  const { t } = useText();
  const offline = useConnection((connection) => connection.online === false);
  const { brief } = useChipRoom();
  if (!offline) return null;
  return (
    <View
      accessible
      role="status"
      aria-label={t('map.offline')}
      aria-live="polite"
      style={styles.badge}
    >
      <Icon name="cloud-offline" size={20} tone="dark" />
      {!brief && (
        <Text variant="strong" tone="dark" tight>
          {t('map.offline')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...pill,
    minHeight: 44,
    marginLeft: 'auto',
    gap: 6,
    paddingHorizontal: space.gap,
    backgroundColor: colors.amberSolid,
    pointerEvents: 'none',
  },
});
