import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { layouts } from './layouts.js';
import { Text } from './Text.js';
import { radius, space, tones } from './theme.js';

const ICONS = { danger: 'alert-circle', warning: 'warning', ready: 'checkmark-circle' };

/** A message that stays in the page. `children` go under it, for a button that mends the cause. */
export function Notice({
  message,
  tone = 'warning',
  icon = ICONS[tone] ?? 'information-circle',
  style,
  children,
}) {
  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].ground }, style]}>
      <View style={layouts.line}>
        <Icon name={icon} size={20} tone={tone} />
        <Text variant="label" tone={tone} role="alert" style={layouts.shrink}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.card, padding: space.gap, gap: space.sm },
});
