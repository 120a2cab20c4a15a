import { Pressable, StyleSheet } from 'react-native';
import { target } from './theme.js';

/** The base of every control: large enough for a glove, and visibly pressed. */
export function Touchable({ label, role = 'button', disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: target.least, minWidth: target.least },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
