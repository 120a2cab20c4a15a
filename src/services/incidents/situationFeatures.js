import { bearingDeg } from '../../../domain/geo.js';
import { feature, pointFeature } from '../../../domain/geojson.js';
import { inkOf } from '../../../domain/situation/inks.js';
import { captionOf, captionPointOf } from '../../../domain/situation/measures.js';
import { oncePerRecord } from '../../../domain/situation/oncePerRecord.js';
import { shapeOf, verticesOf } from '../../../domain/situation/shapes.js';
import { signOf } from '../../../domain/situation/signs.js';
import { syncStateOf } from '../sync/syncState.js';

function badgeOf(item, point) {
  const state = syncStateOf(item);
  if (state === 'synced') return undefined;
  return pointFeature(point, {
    id: item.id,
    part: 'badge',
    image: state === 'local' && !item.rejected ? 'state-local' : 'state-conflict',
  });
}

function symbolFeatures(item) {
  const { id, label, rotationDeg } = item;
  const image = `sign-${signOf(item.symbolCode)}`;
  return {
    mark: pointFeature(item, {
      id,
      part: rotationDeg ? 'turned' : 'upright',
      image,
      turn: rotationDeg,
    }),
    badge: badgeOf(item, item),
    caption: label ? pointFeature(item, { id, caption: label }) : undefined,
  };
}

function arrowhead({ id }, points, ink, light) {
  const image = `arrow-${ink.name === 'other' ? 'black' : ink.name}-${light}`;
  return pointFeature(points.at(-1), {
    id,
    part: 'turned',
    image,
    turn: bearingDeg(...points.slice(-2)),
  });
}

function drawingFeatures(item, format, light) {
  const [part, points, ink] = [shapeOf(item), verticesOf(item), inkOf(item.color)];
  const look = { id: item.id, part, color: ink[light] };
  const caption = captionOf(item, format);
  return {
    shape: part === 'text' ? undefined : feature(item.geometry, look),
    mark: part === 'arrow' ? arrowhead(item, points, ink, light) : undefined,
    badge: badgeOf(item, points[0]),
    caption: caption ? pointFeature(captionPointOf(item), { ...look, caption }) : undefined,
  };
}

/** Gives the function that turns an item into its map features `{ shape, mark, badge, caption }`. */
export const createFeatureMaker = ({ format, night }) =>
  oncePerRecord((item) =>
    shapeOf(item) === 'symbol'
      ? symbolFeatures(item)
      : drawingFeatures(item, format, night ? 'night' : 'day'),
  );
