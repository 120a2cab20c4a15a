import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { centered, colors, radius } from './theme.js';

/** The whole row is the switch, since a platform switch is too small for a glove. */
export function ToggleRow({ value, onChange, ...props }) {
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.knob}>
            {value && <Icon name="checkmark" size={18} tone="dark" />}
          </View>
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 54, padding: 3, borderRadius: radius.pill, backgroundColor: colors.raised },
  on: { backgroundColor: colors.green, alignItems: 'flex-end' },
  knob: {
    ...centered,
    width: 26,
    height: 26,
    borderRadius: radius.pill,
    backgroundColor: colors.cream,
  },
});
