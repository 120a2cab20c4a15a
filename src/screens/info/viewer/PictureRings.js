import { StyleSheet, View } from 'react-native';
import { RING, ringAround } from '../../../../domain/library/rings.js';

const MOST_RINGS = 100;

/** Rings over a picture of `size`. The current one is the boldest. */
export function PictureRings({ stops, current, size }) {
  const ringed = stops.filter((stop, at) => stop.box && (at < MOST_RINGS || stop === current));
  return ringed.map((stop) => {
    const { x, y, rx, ry, stroke } = ringAround(stop.box, size);
    const place = { left: x - rx, top: y - ry, width: 2 * rx, height: 2 * ry };
    const borderWidth = stop === current ? 1.3 * stroke : stroke / 2;
    return <View key={stop.number} testID="ring" style={[styles.ring, place, { borderWidth }]} />;
  });
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    borderRadius: '50%',
    borderColor: `rgba(${RING.rgb}, ${RING.opacity})`,
  },
});
