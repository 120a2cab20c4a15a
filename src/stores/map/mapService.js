import throttle from 'lodash/throttle.js';
import { bboxOf } from '../../../domain/geo.js';
import { MAX_ZOOM, tileRange } from '../../../domain/regions/tiles.js';
import { createDeadline, untilAborted } from '../../services/lifetime.js';
import { coalesce } from '../../services/pacing.js';
import { createStore, onChange } from '../store.js';

const CHECK_EVERY_MS = 20_000;
const PATIENCE_MS = 10_000;
// Mapbox's answer for a tile with nothing on it.
const NO_SUCH_TILE = 404;

/**
 * Whether the map service is `failing` while our server answers. Android's map view reports no
 * failed tile, so the tile in the middle of the view is asked for as the map moves.
 */
export function createMapServiceStore({ device, log, signal, connection, camera, mapLook }) {
  const isInUse = () =>
    !signal.aborted && connection.getState().online && mapLook.getState().baseMap === 'ready';

  async function answers() {
    const view = camera.getState().camera;
    const zoom = Math.min(Math.floor(view.zoom), MAX_ZOOM);
    const [x, y] = tileRange(bboxOf([view.center]), zoom);
    const deadline = createDeadline([signal]);
    deadline.allow(PATIENCE_MS);
    try {
      const url = device.config.mapTileUrl.replace('{z}/{x}/{y}', `${zoom}/${x}/${y}`);
      const { ok, status } = await device.network.fetch(url, { signal: deadline.signal });
      return ok || status === NO_SUCH_TILE;
    } catch {
      return false;
    } finally {
      deadline.end();
    }
  }

  const check = coalesce(async () => {
    const failing = isInUse() && !(await answers()) && isInUse();
    if (failing) checkSoon();
    if (failing === store.getState().failing) return;
    if (failing) log.info('the map service does not answer');
    store.setState({ failing });
  });
  const checkSoon = throttle(check, CHECK_EVERY_MS);

  const store = createStore({ failing: false }, () => ({ check }));
  untilAborted(
    signal,
    checkSoon.cancel,
    onChange(connection, ['online'], check),
    onChange(mapLook, ['baseMap'], check),
    onChange(camera, ['camera'], () => isInUse() && checkSoon()),
  );
  return store;
}
