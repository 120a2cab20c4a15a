import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { acceptTap } from '../../../components/index.js';

/** A gloved finger slips this many points without meaning to drag. */
const SLIP = 10;
const HOLD_MS = 450;

// These stand apart from the gestures, because Babel turns a function that is written into a
// gesture into a worklet, which sees only copies of the variables around it.
function followFinger() {
  let [handlers, start, dragged] = [{}, null, false];
  const spotOf = ({ absoluteX: x, absoluteY: y }) => ({ x, y, dx: x - start.x, dy: y - start.y });
  return {
    listen(latest) {
      handlers = latest;
    },
    down({ absoluteX, absoluteY }) {
      [start, dragged] = [{ x: absoluteX, y: absoluteY }, false];
    },
    move(event) {
      dragged = true;
      handlers.onMove(spotOf(event));
    },
    drop: (event, completed) => (completed ? handlers.onDrop(spotOf(event)) : handlers.onCancel()),
    tap: ({ absoluteX: x, absoluteY: y }) => acceptTap({ x, y }) && handlers.onTap(),
    hold: () => handlers.onHold(),
    held: (_, completed) => completed && !dragged && handlers.onHeld(),
    wasDragged: () => dragged,
  };
}

function createDrag(pressable) {
  const finger = followFinger();
  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(SLIP)
    .onBegin(finger.down)
    .onStart(finger.move)
    .onUpdate(finger.move)
    .onEnd(finger.drop);
  // On a phone, a gesture that recognizes a press takes it away from a button inside it.
  if (!pressable) return { ...finger, gesture: pan };
  const gesture = Gesture.Simultaneous(
    pan,
    Gesture.Tap().runOnJS(true).maxDistance(SLIP).maxDuration(HOLD_MS).onStart(finger.tap),
    Gesture.LongPress()
      .runOnJS(true)
      .maxDistance(SLIP)
      .minDuration(HOLD_MS)
      .onStart(finger.hold)
      .onEnd(finger.held),
  );
  return { ...finger, gesture };
}

/**
 * A `gesture` for `{ onMove(spot), onDrop(spot), onCancel }`. A spot is the finger's `{ x, y }` in
 * the window and its way `{ dx, dy }` since it came down. With `onTap` go `onHold`, which comes
 * while the finger rests, and `onHeld`, when it then lifts without having dragged.
 */
export function useDrag(handlers) {
  const [drag] = useState(() => createDrag(Boolean(handlers.onTap)));
  useEffect(() => drag.listen(handlers));
  return drag;
}
