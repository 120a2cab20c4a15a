import { StyleSheet, View } from 'react-native';
import { turnOnScreen } from '../../../../domain/situation/handles.js';
import { captionOf, captionPointOf } from '../../../../domain/situation/measures.js';
import { isSymbol, verticesOf } from '../../../../domain/situation/shapes.js';
import { pointOf } from '../../../../domain/viewport.js';
import { centered, layouts, Tag } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { Outline } from './Outline.js';
import { Sign } from '../../shared/Sign.js';

const ROOM = 240;

/** Centers its child on a spot of the window. */
export function AtSpot({ x, y, children }) {
  return (
    <View style={[styles.spot, { transform: [{ translateX: x }, { translateY: y }] }]}>
      {children}
    </View>
  );
}

/** An item as it will be when the finger that drags it lets go. */
export function Ghost({ item, view }) {
  const { format } = useText();
  if (isSymbol(item)) {
    return (
      <AtSpot {...pointOf(view, item)}>
        <Sign
          code={item.symbolCode}
          style={{ transform: [{ rotate: `${turnOnScreen(item, view)}deg` }] }}
        />
      </AtSpot>
    );
  }
  const spots = verticesOf(item).map((point) => pointOf(view, point));
  const caption = captionOf(item, format);
  return (
    <>
      {spots.length > 1 && (
        <Outline spots={spots} color={item.color} closed={item.kind === 'polygon'} />
      )}
      {caption ? (
        <AtSpot {...pointOf(view, captionPointOf(item))}>
          <Tag tone="plain" label={caption} style={layouts.middle} />
        </AtSpot>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  spot: {
    ...centered,
    position: 'absolute',
    left: -ROOM / 2,
    top: -ROOM / 2,
    width: ROOM,
    height: ROOM,
    pointerEvents: 'none',
  },
});
