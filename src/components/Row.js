import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { Caption, Text } from './Text.js';
import { centered, colors, inLine, radius, space } from './theme.js';
import { Touchable } from './Touchable.js';

/**
 * One line of a card. `leading` replaces the icon tile, `trailing` replaces the chevron,
 * `children` go under the subtitle, and `action` is a control of its own beside the row.
 * A `wholeTitle` is never cut short: call signs, plans and folders often differ only at the end.
 * A `busy` row shows a spinner, and takes no tap.
 */
export function Row({
  icon,
  iconTone,
  leading,
  title,
  wholeTitle,
  tone,
  subtitle,
  trailing,
  action,
  selected,
  busy,
  onPress,
  children,
  ...props
}) {
  const Body = onPress ? Touchable : View;
  const chevron = onPress && !action && <Icon name="chevron-forward" size={20} />;
  return (
    <View style={[styles.row, selected && styles.selected]}>
      <Body
        style={[styles.body, action && styles.beforeAction]}
        {...(onPress && { onPress, disabled: busy, 'aria-busy': busy })}
        {...props}
      >
        {leading}
        {icon && (
          <View style={styles.tile}>
            <Icon name={icon} tone={iconTone ?? tone} />
          </View>
        )}
        <View style={styles.texts}>
          <Text variant="strong" tone={tone} numberOfLines={wholeTitle ? undefined : 2}>
            {title}
          </Text>
          {subtitle ? <Caption>{subtitle}</Caption> : null}
          {children}
        </View>
        {busy && <ActivityIndicator aria-hidden color={colors.cream} />}
        {!busy && (trailing === undefined ? chevron : <View>{trailing}</View>)}
      </Body>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...inLine, borderTopWidth: 1, borderTopColor: colors.hairline },
  selected: { backgroundColor: colors.selected },
  body: {
    ...inLine,
    flex: 1,
    minHeight: 64,
    gap: space.gap,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
  },
  beforeAction: { paddingRight: space.xs },
  tile: {
    ...centered,
    width: 46,
    height: 46,
    borderRadius: radius.tile,
    backgroundColor: colors.background,
  },
  texts: { flex: 1, gap: 1 },
  action: { paddingRight: space.xs, flexDirection: 'row' },
});
