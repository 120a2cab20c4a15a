import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { layouts } from './layouts.js';
import { Text } from './Text.js';
import { colors, inLine, radius, space } from './theme.js';

export function CardStrip({ title, icon }) {
  return (
    <View style={styles.strip}>
      <Text variant="strong" tone="dark" role="heading" numberOfLines={2} style={layouts.fill}>
        {title}
      </Text>
      {icon && <Icon name={icon} size={18} tone="dark" />}
    </View>
  );
}

/** A dark card under a cream title strip. Rows go in as they are; other content wants `padded`. */
export function Card({ title, icon, padded, style, children, ...props }) {
  return (
    <View style={[styles.card, style]} {...props}>
      {title ? <CardStrip title={title} icon={icon} /> : null}
      <View style={padded ? styles.padded : styles.rows}>{children}</View>
    </View>
  );
}

/** One row of a virtualized list, drawn as its slice of a card. */
export function CardSlice({ first, last, children }) {
  return (
    <View style={[styles.slice, first && styles.top, last && styles.bottom]}>
      <View style={first && styles.rows}>{children}</View>
    </View>
  );
}

const top = { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card };

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, overflow: 'hidden' },
  strip: {
    ...top,
    ...inLine,
    backgroundColor: colors.cream,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    gap: space.sm,
  },
  // Every row has a hairline above it; this hides the first one.
  rows: { marginTop: -1 },
  padded: { padding: space.md, gap: space.gap },
  slice: { backgroundColor: colors.surface, overflow: 'hidden' },
  top,
  bottom: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
