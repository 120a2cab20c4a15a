import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/appearance.js';
import { useText } from '../context/stores.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { centered, colors, radius, space } from './theme.js';

/** The empty, loading (`busy`) or failed state of a screen. `children` offer the next step. */
export function EmptyState({ icon, busy, tone = 'muted', title, message, children }) {
  const { low } = useAppearance();
  return (
    <View style={[styles.state, low && styles.tight]}>
      <View style={!low && styles.disc}>
        {busy ? (
          <ActivityIndicator aria-label={title} size="large" color={colors.cream} />
        ) : (
          <Icon name={icon} size={36} tone={tone} />
        )}
      </View>
      <Text variant="heading" center>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" center style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export const Loading = () => <EmptyState busy title={useText().t('common.loading')} />;

const styles = StyleSheet.create({
  state: { ...centered, flexGrow: 1, padding: space.lg, gap: space.gap },
  tight: { paddingVertical: 0, gap: space.xs },
  disc: {
    ...centered,
    width: 80,
    height: 80,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  message: { maxWidth: 360 },
});
