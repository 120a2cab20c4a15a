import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { colors, radius, space } from './theme.js';
import { Touchable } from './Touchable.js';

/**
 * One line of a card. `leading` replaces the icon tile, `trailing` replaces the chevron,
 * `children` go under the subtitle, and `action` is a control of its own beside the row.
 */
export function Row({
  icon,
  iconTone,
  leading,
  title,
  tone,
  subtitle,
  trailing,
  action,
  selected,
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
        {...(onPress && { onPress })}
        {...props}
      >
        {leading}
        {icon && (
          <View style={styles.tile}>
            <Icon name={icon} tone={iconTone ?? tone} />
          </View>
        )}
        <View style={styles.texts}>
          <Text variant="strong" tone={tone} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing === undefined ? chevron : <View>{trailing}</View>}
      </Body>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  selected: { backgroundColor: colors.selected },
  body: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
  },
  beforeAction: { paddingRight: space.xs },
  tile: {
    width: 46,
    height: 46,
    borderRadius: radius.tile,
    backgroundColor: colors.background,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1, gap: 1 },
  action: { paddingRight: space.xs, flexDirection: 'row' },
});
