import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { layouts } from './layouts.js';
import { Text } from './Text.js';
import { inLine, radius, space, tones } from './theme.js';

export function Tag({ label, icon, tone = 'muted', style }) {
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].ground }, style]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="label" tone={tone} style={layouts.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    ...inLine,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    borderRadius: radius.pill,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
});
