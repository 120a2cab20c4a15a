import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { rimOf, RING, ringAround } from '../../../../domain/library/rings.js';

const MOST_RINGS = 100;

const placed = ({ x, y, rx, ry, stroke }) => [
  styles.line,
  { left: x - rx, top: y - ry, width: 2 * rx, height: 2 * ry, borderWidth: stroke },
];

/** Rings over a picture of `size`. The current one is the boldest. */
export function PictureRings({ stops, current, size }) {
  const ringed = stops.filter((stop, at) => stop.box && (at < MOST_RINGS || stop === current));
  return ringed.map((stop) => {
    const ring = ringAround(stop.box, size);
    const stroke = ring.stroke * (stop === current ? 1.3 : 0.5);
    return (
      <Fragment key={stop.number}>
        <View style={[placed(rimOf(ring)), styles.rim]} />
        <View testID="ring" style={[placed({ ...ring, stroke }), styles.ring]} />
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  line: { position: 'absolute', borderRadius: '50%' },
  ring: { borderColor: `rgba(${RING.rgb}, ${RING.opacity})` },
  rim: { borderColor: `rgba(${RING.rimRgb}, ${RING.opacity})` },
});
