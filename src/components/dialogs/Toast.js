import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../Button.js';
import { Text } from '../Text.js';
import { colors, floating, radius, space, target } from '../theme.js';

const READ_MS = 4000;
const ACT_MS = 8000;
const ABOVE_BOTTOM_BAR = 96;

export function Toast({ message, actionLabel, onAction, onGone }) {
  const insets = useSafeAreaInsets();
  useEffect(() => {
    const timer = setTimeout(onGone, onAction ? ACT_MS : READ_MS);
    return () => clearTimeout(timer);
  }, [onAction, onGone]);
  const act = () => {
    onGone();
    onAction();
  };
  return (
    <View style={[styles.place, { bottom: insets.bottom + ABOVE_BOTTOM_BAR }]}>
      <View style={[styles.toast, !onAction && styles.untouchable]}>
        <Text variant="strong" tone="dark" role="alert" aria-live="polite" style={styles.message}>
          {message}
        </Text>
        {onAction && (
          <Button variant="dark" label={actionLabel} onPress={act} style={styles.action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    ...floating,
    maxWidth: '100%',
    minHeight: target.least,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.cream,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingHorizontal: space.gap, paddingVertical: space.xs },
  action: { minHeight: target.least, borderRadius: radius.tile },
});
