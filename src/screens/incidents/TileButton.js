import { StyleSheet } from 'react-native';
import {
  centered,
  colors,
  Icon,
  radius,
  space,
  target,
  Text,
  Touchable,
} from '../../components/index.js';

/** A main control with its word under its icon, where there is no room for them side by side. */
export function TileButton({ icon, caption, label = caption, primary, style, children, ...props }) {
  const tone = primary ? 'dark' : 'plain';
  return (
    <Touchable label={label} style={[styles.tile, primary && styles.primary, style]} {...props}>
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="label" tone={tone} center maxFontSizeMultiplier={1} style={styles.caption}>
        {caption}
      </Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...centered,
    minHeight: target.main,
    paddingHorizontal: 3,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  primary: { backgroundColor: colors.cream },
  caption: { fontSize: 13, lineHeight: 16 },
});
