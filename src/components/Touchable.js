import { useId, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { acceptTap, recentTap } from './doubleTap.js';
import { target } from './theme.js';

/**
 * The base of every control: large enough for a glove, visibly pressed, and deaf to the second half
 * of a double tap. One that `repeats`, such as zoom, takes taps as fast as they come.
 */
export function Touchable({ label, role = 'button', disabled, repeats, onPress, style, ...props }) {
  const control = useId();
  const [shownAfter] = useState(recentTap);
  function press(event) {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (acceptTap({ x, y, control, shownAfter, repeats })) onPress?.(event);
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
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
