import { createContext, use, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '../../context/stores.js';
import { useLowestBannerEdge } from '../Banner.js';
import { Button } from '../Button.js';
import { Text } from '../Text.js';
import { colors, floating, inLine, radius, space, target } from '../theme.js';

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

export function Toast({ message, cover, onUndo, onGone }) {
  const { t } = useText();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    const timer = setTimeout(onGone, onUndo ? ACT_MS : READ_MS);
    return () => clearTimeout(timer);
  }, [onUndo, onGone]);
  const act = () => {
    onGone();
    onUndo();
  };
  const left = (cover?.left ?? 0) + space.md;
  // Over a banner, Undo would take the tap that was meant to answer it.
  const ceiling = Math.max(insets.top, useLowestBannerEdge());
  const wanted = cover?.bottom ? cover.bottom + space.sm : insets.bottom + ABOVE_BOTTOM_BAR;
  const bottom = Math.max(insets.bottom, Math.min(wanted, height - ceiling - LEAST_ROOM));
  return (
    <View style={[styles.place, { bottom, left }]}>
      <View style={[styles.toast, !onUndo && styles.untouchable]}>
        <Text variant="strong" tone="dark" role="alert" aria-live="polite" style={styles.message}>
          {message}
        </Text>
        {onUndo && (
          <Button variant="dark" label={t('common.undo')} onPress={act} style={styles.action} />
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
    ...inLine,
    maxWidth: '100%',
    minHeight: target.least,
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.cream,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingHorizontal: space.gap, paddingVertical: space.xs },
  action: { minHeight: target.least, borderRadius: radius.tile },
});
