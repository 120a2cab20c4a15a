import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { colors, radius, space } from './theme.js';
import { Touchable } from './Touchable.js';

/** One of a few `options` ({ value, label, icon? }), as pills that wrap or, with `scroll`, slide. */
export function Choice({ label, hideLabel, options, value, onChange, scroll }) {
  const pills = options.map((option) => {
    const chosen = option.value === value;
    const tone = chosen ? 'dark' : 'plain';
    return (
      <Touchable
        key={option.value}
        role="radio"
        label={option.label}
        aria-checked={chosen}
        onPress={() => onChange(option.value)}
        style={[styles.pill, chosen && styles.chosen]}
      >
        {option.icon && <Icon name={option.icon} size={18} tone={tone} />}
        <Text variant="strong" tone={tone}>
          {option.label}
        </Text>
      </Touchable>
    );
  });
  return (
    <View role="radiogroup" aria-label={label} style={styles.choice}>
      {!hideLabel && (
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      )}
      {scroll ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.pills}
        >
          {pills}
        </ScrollView>
      ) : (
        <View style={[styles.pills, styles.wrap]}>{pills}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: space.xs },
  pills: { flexDirection: 'row', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.cream, borderColor: colors.cream },
});
