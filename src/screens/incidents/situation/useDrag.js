import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

/** A gloved finger slips this many points without meaning to drag. */
const SLIP = 10;
const HOLD_MS = 450;

function createDrag() {
  let handlers = {};
  let start = null;
  let dragged = false;
  const spotOf = ({ absoluteX: x, absoluteY: y }) => ({ x, y, dx: x - start.x, dy: y - start.y });

  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(SLIP)
    .onBegin(({ absoluteX, absoluteY }) => {
      start = { x: absoluteX, y: absoluteY };
      dragged = false;
    })
    .onStart(() => {
      dragged = true;
    })
    .onUpdate((event) => handlers.onMove(spotOf(event)))
    .onEnd((event, completed) =>
      completed ? handlers.onDrop(spotOf(event)) : handlers.onCancel(),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SLIP)
    .maxDuration(HOLD_MS)
    .onStart(() => handlers.onTap?.());
  const hold = Gesture.LongPress()
    .runOnJS(true)
    .maxDistance(SLIP)
    .minDuration(HOLD_MS)
    .onStart(() => handlers.onHold?.())
    .onEnd((_, completed) => completed && !dragged && handlers.onHeld?.());

  return {
    gesture: Gesture.Simultaneous(pan, tap, hold),
    wasDragged: () => dragged,
    listen(latest) {
      handlers = latest;
    },
  };
}

/**
 * A `gesture` for `{ onMove(spot), onDrop(spot), onCancel, onTap?, onHold?, onHeld? }`. A spot is the
 * finger's `{ x, y }` in the window and its way `{ dx, dy }` since it came down. `onHold` comes while
 * the finger rests, and `onHeld` when it then lifts without having dragged.
 */
export function useDrag(handlers) {
  const [drag] = useState(createDrag);
  useEffect(() => drag.listen(handlers));
  return drag;
}
