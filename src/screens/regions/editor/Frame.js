import clamp from 'lodash/clamp.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { centered, colors, floating, Icon, radius, target } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';

const SMALLEST = 64;

/** The frame in the middle of a map of size `room`. Its corner drags to another shape. */
export function Frame({ room, size, tooLarge, onResize }) {
  const { t } = useText();
  const [dragged, setDragged] = useState(null);
  const { width, height } = dragged ?? size;

  const pulled = ({ translationX, translationY }) => ({
    width: clamp(size.width - 2 * translationX, SMALLEST, room.width - target.least),
    height: clamp(size.height - 2 * translationY, SMALLEST, room.height - target.least),
  });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate((event) => setDragged(pulled(event)))
    .onEnd((event) => onResize(pulled(event)))
    .onFinalize(() => setDragged(null));

  const [left, top] = [room.width - width, room.height - height].map((spare) =>
    Math.max(0, spare / 2),
  );
  const margins = {
    borderLeftWidth: left,
    borderRightWidth: left,
    borderTopWidth: top,
    borderBottomWidth: top,
  };
  return (
    <>
      <View style={[styles.shade, margins]} />
      <View style={[styles.frame, tooLarge && styles.refused, { left, top, width, height }]} />
      <GestureDetector gesture={drag}>
        <View
          accessible
          role="img"
          aria-label={t('regions.editor.corner')}
          style={[styles.corner, { left: left - target.least / 2, top: top - target.least / 2 }]}
        >
          <Icon name="move" tone="dark" />
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  shade: {
    position: 'absolute',
    inset: 0,
    borderColor: colors.surface,
    opacity: 0.35,
    pointerEvents: 'none',
  },
  frame: {
    position: 'absolute',
    borderWidth: 3,
    borderColor: colors.amberSolid,
    pointerEvents: 'none',
  },
  refused: { borderColor: colors.red },
  corner: {
    ...floating,
    ...centered,
    position: 'absolute',
    width: target.least,
    height: target.least,
    borderRadius: radius.pill,
    backgroundColor: colors.cream,
  },
});
