const HOLD_MS = 500;
const SLIP = 8;

/** MapLibre knows no long press, so this tells one from a tap. */
export function listenForTouches(map, { onPress, onLongPress }) {
  let [timer, start, held] = [null, null, false];
  const at = ({ lngLat, point }) => ({
    lat: lngLat.lat,
    lon: lngLat.wrap().lng,
    x: point.x,
    y: point.y,
  });
  const cancel = () => clearTimeout(timer);

  function begin(event) {
    cancel();
    if (event.points?.length > 1) return;
    [start, held] = [event.point, false];
    timer = setTimeout(() => {
      held = true;
      onLongPress(at(event));
    }, HOLD_MS);
  }

  const on = (names, listener) => names.forEach((name) => map.on(name, listener));
  on(['mousedown', 'touchstart'], begin);
  on(['mousemove', 'touchmove'], ({ point }) => start?.dist(point) > SLIP && cancel());
  on(['mouseup', 'mouseout', 'touchend', 'touchcancel', 'dragstart', 'remove'], cancel);
  on(['touchend'], ({ originalEvent }) => held && originalEvent.preventDefault());
  on(['click'], (event) => !held && onPress(at(event)));
}
