// The event for a new page is posted 10 ms after the frame that draws it.
const SAME_FRAME_MS = 50;
const REDRAWN_WITHIN_MS = 300;
// No pinch grows by this much in one frame.
const LEAP = Math.log(1.1);

/**
 * Android reports no zoom, but the width of the current page over that of the first that it drew.
 * That also changes with a page of another size, a resize and a reload, which this leaves out.
 * Each method returns the zoom.
 */
export function createAndroidZoom() {
  let [zoom, width] = [1, 1];
  let leap = { at: -Infinity };
  let [turnedAt, redrawnAt] = [-Infinity, -Infinity];
  const within = (ms, at) => Date.now() - at < ms;
  return {
    reported(next) {
      const growth = next / width;
      const leaps = Math.abs(Math.log(growth)) > LEAP;
      width = next;
      if (within(REDRAWN_WITHIN_MS, redrawnAt) || (leaps && within(SAME_FRAME_MS, turnedAt)))
        return zoom;
      if (leaps) leap = { at: Date.now(), growth };
      return (zoom *= growth);
    },
    turned() {
      if (within(SAME_FRAME_MS, leap.at)) zoom /= leap.growth;
      leap = { at: -Infinity };
      turnedAt = Date.now();
      return zoom;
    },
    redrawn(at = zoom) {
      redrawnAt = Date.now();
      return (zoom = at);
    },
  };
}
