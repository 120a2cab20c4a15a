import { bboxContains, bboxOf } from '../../../domain/geo.js';
import { untilAborted } from '../../services/lifetime.js';

const STREET_ZOOM = 15.5;

const corners = ({ bbox: [west, south, east, north] }) => [
  { lat: south, lon: west },
  { lat: north, lon: east },
];

/** Where an organization works: its required regions, else all of them, else its places. */
function homeBbox({ regions, objects, hydrants, loaded }) {
  if (!loaded.regions) return null;
  const required = regions.filter((region) => region.required);
  const points = [required.flatMap(corners), regions.flatMap(corners), objects, hydrants].find(
    (list) => list.length,
  );
  return points ? bboxOf(points) : null;
}

/** A new device shows the organization's area and, from a position inside it, the streets around. */
export function chooseFirstView({ signal, records, sync, position, camera, tools }) {
  const { fit, moveTo, moveCount } = camera.actions;
  let overview = null;

  function goHome() {
    const { placed } = camera.getState();
    if (placed && (tools.getState().tool || overview?.moves !== moveCount())) return;
    const bbox = overview?.bbox ?? homeBbox(records.getState());
    const { fix } = position.getState();
    if (fix && (bbox ? bboxContains(bbox, fix) : sync.getState().lastSyncAt)) {
      moveTo({ center: fix, zoom: STREET_ZOOM }, { durationMs: 0 });
    } else if (bbox && !placed) {
      fit(bbox, { maxZoom: 15, durationMs: 0 });
      overview = { bbox, moves: moveCount() };
    }
  }

  untilAborted(signal, ...[records, sync, position].map((store) => store.subscribe(goHome)));
  goHome();
}
