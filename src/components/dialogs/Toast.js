import { createContext, use, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../Button.js';
import { Text } from '../Text.js';
import { colors, floating, radius, space, target } from '../theme.js';

const READ_MS = 4000;
const ACT_MS = 8000;
const ABOVE_BOTTOM_BAR = 96;
const LEAST_ROOM = 96;

export const ToastObstacle = createContext(null);

/** Keeps toasts off the `{ bottom, left }` points of the window that a sheet covers. */
export function useToastsClearOf(cover) {
  const setCover = use(ToastObstacle);
  useEffect(() => {
    setCover(cover);
    return () => setCover(null);
  }, [setCover, cover]);
}

export function Toast({ message, actionLabel, cover, onAction, onGone }) {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    const timer = setTimeout(onGone, onAction ? ACT_MS : READ_MS);
    return () => clearTimeout(timer);
  }, [onAction, onGone]);
  const act = () => {
    onGone();
    onAction();
  };
  const left = (cover?.left ?? 0) + space.md;
  const bottom = cover?.bottom
    ? Math.min(cover.bottom + space.sm, height - insets.top - LEAST_ROOM)
    : insets.bottom + ABOVE_BOTTOM_BAR;
  return (
    <View style={[styles.place, { bottom, left }]}>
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
