import debounce from 'lodash/debounce.js';
import isEqual from 'lodash/isEqual.js';
import * as viewport from '../../../domain/viewport.js';
import { untilAborted } from '../../services/lifetime.js';
import { courseOf } from '../../services/map/positionLayer.js';
import { createStore } from '../store.js';

const WORLD = { center: { lat: 30, lon: 10 }, zoom: 1, bearing: 0 };
const MOVE_MS = 450;
const FOLLOW_MS = 800;
const REST_MS = 120;
// A sheet is measured after it asks for a view, so a new cover repeats the request for this long.
const AIM_STANDS_MS = 1200;
const FIT_MARGIN = { across: 72, down: 30 };

/** Where the map looks. Frames of a moving map stay out of the state, so a pan renders nothing. */
export function createCameraStore({ signal, prefs, position }) {
  let live = prefs.get('camera') ?? WORLD;
  let size = { width: 390, height: 844 };
  let cover = { top: 0, bottom: 0, left: 0 };
  let mapView = null;
  // `goal` is the camera that the map is on its way to, and `aim` the request that gave it.
  // `target` is the point last asked for, until a hand moves the map.
  let [goal, aim, target] = [null, null, null];
  // `subject` outlasts `aim`, and is asked again only when a sheet or a banner comes to cover it.
  let subject = null;

  let moves = 0;
  // `followZoom` is used once, on the first fix.
  let [headingUp, followZoom] = [false, undefined];

  const view = () => ({ ...live, ...size });
  const middle = () => viewport.freeMiddle(size, cover);
  const snapshot = () => ({ ...live, bbox: viewport.bboxInView(view()) });

  // `placed` is false until the map has been sent anywhere, on a first start.
  const store = createStore({
    camera: snapshot(),
    placed: live !== WORLD,
    following: false,
    cover,
    size,
  });
  const { setState: set, getState: get } = store;

  const publish = debounce(() => set({ camera: snapshot() }), REST_MS, { maxWait: 1000 });
  const save = debounce(() => get().placed && prefs.set('camera', live), REST_MS);
  const dropAim = debounce(() => ([goal, aim] = [null, null]), AIM_STANDS_MS);
  untilAborted(signal, publish.cancel, save.cancel, dropAim.cancel);

  /** The camera changes in the same step, or the middle of the world would pass for the place. */
  const markPlaced = () => get().placed || set({ placed: true, camera: snapshot() });

  function cameraMoved(camera, byUser) {
    if (signal.aborted) return;
    live = camera;
    if (byUser) {
      moves += 1;
      [goal, aim, target, subject] = [null, null, null, null];
      if (get().following) set({ following: false });
      markPlaced();
    }
    publish();
    save();
  }

  function go(wanted, durationMs = MOVE_MS) {
    const from = { ...(goal ?? live), ...size };
    const center = wanted.center ?? viewport.coordinateAt(from, middle());
    const zoom = viewport.clampZoom(wanted.zoom ?? from.zoom);
    const bearing = wanted.bearing ?? from.bearing;
    goal = {
      center: viewport.centerPutting({ center, zoom, bearing, ...size }, middle()),
      zoom,
      bearing,
    };
    dropAim();
    // A standing vehicle gets a fix every second, and each move would keep the map drawing.
    if (get().following && [from, view()].every((camera) => viewport.isSameCamera(camera, goal)))
      return;
    const { x, y } = viewport.pointOf(view(), center);
    const far = Math.hypot(x, y) > 5 * size.height || Math.abs(zoom - live.zoom) > 5;
    if (!mapView || far || !durationMs) cameraMoved(goal);
    mapView?.moveTo(goal, far ? 0 : durationMs);
  }

  function aimAt(wanted, { durationMs, following = false } = {}) {
    if (following !== get().following) set({ following });
    moves += 1;
    [aim, subject, target] = [wanted, wanted, wanted().center];
    go(wanted(), get().placed ? durationMs : 0);
    markPlaced();
  }

  function isCovered(coordinate) {
    const { x, y } = viewport.pointOf(view(), coordinate);
    const { down } = FIT_MARGIN;
    return x < cover.left + down || y < cover.top + down || y > size.height - cover.bottom - down;
  }

  const isHidden = ({ center, keeping = center }) => [center, keeping].some(isCovered);

  function reframe() {
    set({ cover, size, camera: snapshot() });
    if (aim) go(aim());
    else if (get().following) followPosition();
    else if (subject && freeArea().height > 0 && isHidden(subject())) go(subject());
  }

  const freeArea = (spare = 0) => ({
    width: size.width - cover.left - 2 * (FIT_MARGIN.across + spare),
    height: size.height - cover.top - cover.bottom - 2 * FIT_MARGIN.down,
  });

  function followPosition() {
    const { fix } = position.getState();
    if (!fix || !get().following) return;
    const wanted = {
      center: fix,
      zoom: followZoom,
      bearing: headingUp ? courseOf(fix) : undefined,
    };
    aimAt(() => wanted, { following: true, durationMs: FOLLOW_MS });
    followZoom = undefined;
  }
  untilAborted(signal, position.subscribe(followPosition));

  const actions = {
    setFollowing(following, options = {}) {
      ({ headingUp, zoom: followZoom } = options);
      set({ following });
      followPosition();
    },
    turnNorth() {
      headingUp = false;
      go({ bearing: 0 });
    },
    moveTo(wanted, { durationMs, following } = {}) {
      if (wanted.center) aimAt(() => wanted, { durationMs, following });
      else {
        subject = null;
        go(wanted, durationMs);
      }
    },
    /** Sets the camera itself, with `center` in the middle of the window, as a hand would. */
    jumpTo(camera) {
      cameraMoved({ ...live, ...camera, zoom: viewport.clampZoom(camera.zoom ?? live.zoom) }, true);
      mapView?.moveTo(live, 0);
    },
    /**
     * The box is framed again when its middle, or the point `keeping`, comes to be covered. `spare`
     * is room at its sides, which keeps a pin on its edge clear of the map's buttons.
     */
    fit(bbox, { minZoom = 0, maxZoom = 17, keeping, spare, ...options } = {}) {
      aimAt(() => {
        const camera = viewport.cameraFitting(bbox, freeArea(spare), maxZoom);
        return { ...camera, keeping, zoom: Math.max(minZoom, camera.zoom) };
      }, options);
    },
    zoomBy(steps) {
      moves += 1;
      [aim, subject] = [null, null];
      go({ zoom: (goal ?? live).zoom + steps }, MOVE_MS / 2);
    },
    /** Leaves the map where it is, unless a sheet comes to cover that point. */
    keepInView(center) {
      [aim, subject] = [null, () => ({ center })];
    },
    /** Stops a later change of cover from moving the map again. */
    holdStill() {
      [aim, subject] = [null, null];
    },

    view,
    /** Grows whenever a hand or a tool moves the map. */
    moveCount: () => moves,
    coordinateAt: (point) => viewport.coordinateAt(view(), point),
    pointOf: (coordinate) => viewport.pointOf(view(), coordinate),
    isAimedAt: (point) => Boolean(point) && point === target,
    focus: () => viewport.coordinateAt(view(), middle()),

    cameraMoved,
    attach(handle) {
      mapView = handle;
      mapView?.moveTo(goal ?? live, 0);
    },
    resize({ width, height }) {
      // A screen that lies under another may report no size.
      if (!width || !height || isEqual(size, { width, height })) return;
      size = { width, height };
      reframe();
    },
    setCover(next) {
      if (isEqual(cover, next)) return;
      cover = next;
      reframe();
    },
  };
  return { ...store, actions };
}
