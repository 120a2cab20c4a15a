const WHEEL_PIXELS_TO_DOUBLE = 150;

/** Pinch, Ctrl and wheel, double-tap, and dragging with a mouse. A finger scrolls by itself. */
export function listenForGestures(container, { zoomNow, zoomTo, maxZoom, signal }) {
  const on = (type, listener) =>
    container.addEventListener(type, listener, { signal, passive: false });
  const spanOf = ([a, b]) => Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);
  let zoomPerPixel;

  on('touchstart', ({ touches }) => {
    if (touches.length === 2) zoomPerPixel = zoomNow() / spanOf(touches);
  });
  on('touchmove', (event) => {
    if (event.touches.length !== 2) return;
    if (event.cancelable) event.preventDefault();
    const [a, b] = event.touches;
    const middle = { clientX: (a.clientX + b.clientX) / 2, clientY: (a.clientY + b.clientY) / 2 };
    zoomTo(zoomPerPixel * spanOf(event.touches), middle);
  });
  on('wheel', (event) => {
    if (!event.ctrlKey) return;
    event.preventDefault();
    zoomTo(zoomNow() * 2 ** (-event.deltaY / WHEEL_PIXELS_TO_DOUBLE), event);
  });
  // As on the phone: half way, all the way, and back.
  on('dblclick', (event) => {
    zoomTo([(1 + maxZoom) / 2, maxZoom].find((stop) => stop > zoomNow()) ?? 1, event);
  });
  on('pointermove', ({ pointerType, buttons, movementX, movementY }) => {
    if (pointerType === 'mouse' && buttons === 1) container.scrollBy(-movementX, -movementY);
  });
}
