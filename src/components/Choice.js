import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { layouts } from './layouts.js';
import { Scroller } from './Scroller.js';
import { Caption, Text } from './Text.js';
import { colors, inLine, radius, space } from './theme.js';
import { Touchable } from './Touchable.js';

/**
 * One of a few `options` ({ value, label, icon? }), as pills that wrap or, with `scroll`, slide.
 * With `multiple`, the value lists any number of them, in the options' order.
 */
export function Choice({ label, hideLabel, options, value, onChange, scroll, multiple }) {
  const toggled = (tapped) =>
    options.map((one) => one.value).filter((one) => value.includes(one) !== (one === tapped));
  const pills = options.map((option) => {
    const chosen = multiple ? value.includes(option.value) : option.value === value;
    const tone = chosen ? 'dark' : 'plain';
    return (
      <Touchable
        key={option.value}
        role={multiple ? 'checkbox' : 'radio'}
        label={option.label}
        aria-checked={chosen}
        onPress={() => onChange(multiple ? toggled(option.value) : option.value)}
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
    <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={layouts.tight}>
      {!hideLabel && <Caption>{label}</Caption>}
      {scroll ? (
        <Scroller horizontal contentContainerStyle={layouts.row}>
          {pills}
        </Scroller>
      ) : (
        <View style={layouts.wrap}>{pills}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...inLine,
    flexGrow: 1,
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
