import { StyleSheet, View } from 'react-native';
import { Text, tones } from '../../../components/index.js';
import { useCamera, useNight, useText } from '../../../context/stores.js';
import { groundColor } from '../../../services/map/layerParts.js';
import { scaleFor } from '../../../../domain/scale.js';

// The map's logo and credit stand in the corner, under the scale.
const CREDITS_HEIGHT = 30;
const LEAST_MAP_HEIGHT = 220;

export function ScaleBar({ left, bottom }) {
  const { format, units } = useText();
  const camera = useCamera((map) => map.camera);
  const night = useNight();
  const room = useCamera(({ size, cover }) => size.height - cover.top - cover.bottom);
  if (room < LEAST_MAP_HEIGHT) return null;
  const { metres, width } = scaleFor(camera, units);
  const tone = night ? 'plain' : 'dark';
  const look = { borderColor: tones[tone].color, backgroundColor: `${groundColor(night)}c0` };
  return (
    <View
      aria-hidden
      style={[styles.scale, look, { left, bottom: bottom + CREDITS_HEIGHT, width }]}
    >
      <Text
        variant="label"
        tone={tone}
        center
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.text}
      >
        {format.distance(metres)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', borderBottomWidth: 2, pointerEvents: 'none' },
  text: { fontSize: 12, lineHeight: 16 },
});
