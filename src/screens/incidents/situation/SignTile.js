import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { centered, colors, layouts, radius, Text, Touchable } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { Sign } from './Sign.js';
import { useDrag } from './useDrag.js';

/** A sign in the palette. `onCarry` gets `{ code, x, y }` while it is dragged, and null after. */
export function SignTile({ code, chosen, onPress, onCarry, onDrop }) {
  const { t } = useText();
  const { gesture, wasDragged } = useDrag({
    onMove: ({ x, y }) => onCarry({ code, x, y }),
    onCancel: () => onCarry(null),
    onDrop(spot) {
      onCarry(null);
      onDrop(spot);
    },
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={layouts.fill}>
        <Touchable
          role="radio"
          label={t(`sign.${code}`)}
          aria-checked={chosen}
          onPress={() => !wasDragged() && onPress()}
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
            {t(`sign.${code}`)}
          </Text>
        </Touchable>
      </View>
    </GestureDetector>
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
