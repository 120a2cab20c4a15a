import { createContext, use } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { controlLooks } from './controlLooks.js';
import { Icon } from './Icon.js';
import { layouts } from './layouts.js';
import { Text } from './Text.js';
import { inLine, radius, space, target, tones } from './theme.js';
import { Touchable } from './Touchable.js';

const InButtonRow = createContext(false);

/** `grow` shares a row's width, as every button of a `ButtonRow` does. */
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
  const grows = use(InButtonRow) || grow;
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, { backgroundColor }, grows && styles.grow, style]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={tones[tone].color} />}
      {icon && !busy && <Icon name={icon} size={20} tone={tone} />}
      <Text variant="strong" tone={tone} center style={layouts.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side; they stack when their labels need the room. */
export function ButtonRow({ children }) {
  return (
    <View style={layouts.wrap}>
      <InButtonRow value>{children}</InButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    ...inLine,
    minHeight: target.main,
    borderRadius: radius.card,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    justifyContent: 'center',
    gap: space.sm,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
});
