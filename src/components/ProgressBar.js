import clamp from 'lodash/clamp.js';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from './theme.js';

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label, style }) {
  const percent = Math.round(clamp(value || 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  bar: { height: 8, borderRadius: radius.pill, backgroundColor: colors.cream },
});
