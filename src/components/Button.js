import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { controlLooks } from './controlLooks.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { radius, space, target, tones } from './theme.js';
import { Touchable } from './Touchable.js';

/** `grow` shares the width of a `ButtonRow`. */
export function Button({
  label,
  icon,
  variant = 'primary',
  busy,
  disabled,
  grow,
  style,
  ...props
}) {
  const { backgroundColor, tone } = controlLooks[variant];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, { backgroundColor }, grow && styles.grow, style]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={tones[tone].color} />}
      {icon && !busy && <Icon name={icon} size={20} tone={tone} />}
      <Text variant="strong" tone={tone} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side; they stack when their labels need the room. */
export function ButtonRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    minHeight: target.main,
    borderRadius: radius.card,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
