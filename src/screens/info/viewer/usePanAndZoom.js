import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DOUBLE_TAP_ZOOMS = [3, 10];
const GLIDE = { duration: 180 };

/**
 * Pinch, drag and double-tap for a view in the middle of `frame`. At zoom 1 it is scaled by
 * `shrink` to the size `fitted`. Its edges never come away from the frame's.
 */
export function usePanAndZoom({ frame, fitted, shrink, maxZoom, onZoom }) {
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(Math.max(0, (fitted.height - frame.height) / 2));

  const reach = (side, atZoom) => {
    'worklet';
    const most = Math.max(0, (fitted[side] * atZoom - frame[side]) / 2);
    return [-most, most];
  };
  const held = (side, offset, atZoom) => {
    'worklet';
    const [least, most] = reach(side, atZoom);
    return clamp(offset, least, most);
  };
  const zoomAt = (wanted, focusX, focusY, glide) => {
    'worklet';
    const next = clamp(wanted, 1, maxZoom);
    const growth = next / zoom.get();
    const [dx, dy] = [focusX - frame.width / 2, focusY - frame.height / 2];
    const move = (value, to) => value.set(glide ? withTiming(to, GLIDE) : to);
    move(x, held('width', dx + (x.get() - dx) * growth, next));
    move(y, held('height', dy + (y.get() - dy) * growth, next));
    move(zoom, next);
    if (glide) scheduleOnRN(onZoom, next);
  };

  const pinch = Gesture.Pinch()
    .onChange((event) => zoomAt(zoom.get() * event.scaleChange, event.focalX, event.focalY, false))
    .onEnd(() => scheduleOnRN(onZoom, zoom.get()));
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange((event) => {
      x.set(held('width', x.get() + event.changeX, zoom.get()));
      y.set(held('height', y.get() + event.changeY, zoom.get()));
    })
    .onEnd((event) => {
      x.set(withDecay({ velocity: event.velocityX, clamp: reach('width', zoom.get()) }));
      y.set(withDecay({ velocity: event.velocityY, clamp: reach('height', zoom.get()) }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(32)
    .onStart((event) => {
      const next = DOUBLE_TAP_ZOOMS.find((stop) => stop > zoom.get() + 0.1) ?? 1;
      zoomAt(next, event.x, event.y, true);
    });

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: held('width', x.get(), zoom.get()) },
      { translateY: held('height', y.get(), zoom.get()) },
      { scale: zoom.get() * shrink },
    ],
  }));

  return {
    style,
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, drag)),
    zoomTo: (wanted) => zoomAt(wanted, frame.width / 2, frame.height / 2, true),
  };
}
