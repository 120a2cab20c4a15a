import { StyleSheet, View } from 'react-native';
import { colors, Icon, pill, space, Text } from '../../../components/index.js';
import { useConnection, useText } from '../../../context/stores.js';

export function OfflineBadge() {
  const { t } = useText();
  const offline = useConnection((connection) => connection.online === false);
  if (!offline) return null;
  return (
    <View role="status" aria-live="polite" style={styles.badge}>
      <Icon name="cloud-offline" size={20} tone="dark" />
      <Text variant="strong" tone="dark" tight>
        {t('map.offline')}
      </Text>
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
