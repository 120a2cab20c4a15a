import { StyleSheet, View } from 'react-native';
import { centered, colors, radius, space, Text, Touchable } from '../../../components/index.js';

/** A tight bar of choices that are all in view at once, even on a small phone. */
export function Segments({ label, children }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.bar}>
      {children}
    </View>
  );
}

/** `children` stand above the `caption`, which is the label unless given. */
export function Segment({ label, caption = label, chosen, children, ...props }) {
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={chosen}
      style={[styles.segment, chosen && styles.chosen]}
      {...props}
    >
      {children}
      {caption ? (
        <Text
          variant="label"
          tone={chosen ? 'dark' : 'plain'}
          center
          maxFontSizeMultiplier={1.1}
          style={styles.caption}
        >
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderRadius: radius.card, backgroundColor: colors.surface },
  segment: {
    ...centered,
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  chosen: { backgroundColor: colors.cream },
  caption: { fontSize: 13, lineHeight: 16 },
});
