/** Props for a `box-only` view that reports a finger's place in it, and keeps it from a scroll view. */
export function followFinger(onMove) {
  const report = ({ nativeEvent }) =>
    onMove({ x: nativeEvent.locationX, y: nativeEvent.locationY });
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      report(event);
      // Returning true stops Android's native scroll view from taking the drag.
      return true;
    },
    onResponderMove: report,
  };
}
