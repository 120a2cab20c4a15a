import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useText } from '../context/stores.js';
import { colors, radius, space, target } from './theme.js';
import { Touchable } from './Touchable.js';

const DRAG_FROM = 16;

/** The top of a sheet, around its title. `onDrag` gets 1 for a pull up and -1 for a push down. */
export function SheetHandle({ folded, onToggle, onDrag, onLayout, children }) {
  const { t } = useText();
  // A mouse also clicks at the end of a drag, and that click must be ignored.
  const [dragged, setDragged] = useState(false);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_FROM, DRAG_FROM])
    .onBegin(() => setDragged(false))
    .onStart(() => setDragged(true))
    .onEnd(({ translationY, velocityY }) => onDrag((translationY || velocityY) < 0 ? 1 : -1));
  return (
    <GestureDetector gesture={drag}>
      <View
        collapsable={false}
        onLayout={onLayout}
        style={children ? styles.titled : folded ? styles.alone : styles.slim}
      >
        {children}
        <Touchable
          label={t(folded ? 'map.unfold' : 'map.fold')}
          aria-expanded={!folded}
          onPress={dragged ? () => setDragged(false) : onToggle}
          style={styles.handle}
        >
          <View style={styles.grip} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  titled: { paddingTop: space.md },
  slim: { height: space.md },
  alone: { height: target.least - space.sm },
  handle: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: 64,
    alignItems: 'center',
    paddingTop: space.sm,
  },
  grip: { width: 40, height: 5, borderRadius: radius.pill, backgroundColor: colors.faint },
});
