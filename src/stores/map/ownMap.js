import memoizeOne from 'memoize-one';
import { bboxesOverlap } from '../../../domain/geo.js';
import { untilAborted } from '../../services/lifetime.js';
import { createDetailReader } from '../../services/ownMap/detailInView.js';
import { gapsBetween } from '../../services/ownMap/gaps.js';
import { roadShapes } from '../../services/ownMap/roadShapes.js';
import { sortShapes } from '../../services/ownMap/sortShapes.js';
import { coalesce } from '../../services/pacing.js';
import { sameItems } from '../../services/sameItems.js';
import { createStore, onChange } from '../store.js';

const NO_PACKS = [];
const NOTHING = sortShapes({ ground: [], shapes: [] });

const holds = (outer, inner) =>
  inner.every((edge, side) => (side < 2 ? edge >= outer[side] : edge <= outer[side]));

/**
 * What the map draws by itself where the base map lacks the zoom or does not come. `features` are
 * null while the map service works, and `inView` says whether any of them stand in for it now.
 */
export function createOwnMapStore({
  log,
  signal,
  connection,
  camera,
  mapLook,
  mapService,
  regions,
  mapData,
}) {
  const store = createStore({ features: null, inView: false });
  const gapsAt = memoizeOne(gapsBetween);
  const readDetail = createDetailReader((path, error) => {
    if (signal.aborted) return;
    log.error('map detail is unreadable', error);
    mapData.actions.reportDamaged(path);
  });
  let drawn = null;

  async function prepare() {
    const missing = mapLook.getState().baseMap === 'missing';
    if (connection.getState().online && !missing && !mapService.getState().failing) return null;

    const view = camera.getState().camera;
    const { roadFiles, detailFiles } = mapData.getState();
    if (roadFiles.length + detailFiles.length === 0) return null;
    const gaps = gapsAt(missing ? NO_PACKS : regions.getState().heldAreas, Math.floor(view.zoom));
    // Empty sources stay on the map: adding them again would mount every layer above them anew.
    if (!gaps.some((gap) => bboxesOverlap(gap, view.bbox))) return { features: NOTHING, basis: [] };
    const basis = [gaps, roadFiles, detailFiles, Math.floor(2 * view.zoom)];
    if (drawn && sameItems(drawn.basis, basis) && holds(drawn.bbox, view.bbox)) return drawn;

    const { bbox, ground, shapes } = await readDetail(view, await mapData.actions.details(), gaps);
    const graphs = detailFiles.length < roadFiles.length ? await mapData.actions.graphs() : [];
    const all = shapes.concat(roadShapes(graphs, { ...view, bbox }, gaps));
    return {
      basis,
      bbox,
      features: all.length > 0 ? sortShapes({ ground, shapes: all }) : NOTHING,
    };
  }

  const update = coalesce(async () => {
    if (signal.aborted) return;
    try {
      drawn = await prepare();
      const features = drawn?.features ?? null;
      if (features === store.getState().features) return;
      store.setState({ features, inView: features !== null && features !== NOTHING });
    } catch (error) {
      log.error('our own map was not drawn', error);
    }
  });

  untilAborted(
    signal,
    onChange(connection, ['online'], update),
    onChange(camera, ['camera'], update),
    onChange(mapLook, ['baseMap'], update),
    onChange(mapService, ['failing'], update),
    onChange(regions, ['heldAreas'], update),
    onChange(mapData, ['roadFiles', 'detailFiles'], update),
  );
  update();
  return store;
}
