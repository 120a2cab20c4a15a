import { Image, StyleSheet } from 'react-native';
import { signImages } from '../../../assets/signs/index.js';
import { SIGN_SIZE, signOf } from '../../../domain/situation/signs.js';
import { centered, colors, radius, Text, Touchable } from '../../components/index.js';
import { useText } from '../../context/stores.js';

export function Sign({ code, size = SIGN_SIZE, style }) {
  return (
    <Image
      source={signImages[`sign-${signOf(code)}`]}
      aria-hidden
      fadeDuration={0}
      style={[{ width: size, height: size }, style]}
    />
  );
}

/** A sign to choose, over its own name or a vehicle's `name`. */
export function SignChoice({ code, name, chosen, onPress }) {
  const { t } = useText();
  const label = name ?? t(`sign.${code}`);
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.tile, chosen && styles.chosen]}
    >
      <Sign code={code} size={52} style={styles.sign} />
      <Text
        variant="label"
        tone="dark"
        center
        numberOfLines={2}
        maxFontSizeMultiplier={1.1}
        android_hyphenationFrequency="normal"
        style={styles.name}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export const TILE_HEIGHT = 80;

const styles = StyleSheet.create({
  tile: {
    ...centered,
    height: TILE_HEIGHT,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.cream,
    backgroundColor: colors.cream,
  },
  chosen: { backgroundColor: colors.amber },
  sign: { marginVertical: -5 },
  name: { fontSize: 13, lineHeight: 15 },
});
