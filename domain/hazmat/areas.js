import { destination, oppositeDeg, RADIANS } from '../geo.js';
import { circleRing, polygonFeature, toPosition } from '../geojson.js';

// Orange would be taken for the edge of the downloaded map.
export const ZONE_COLORS = { isolate: '#f0283c', downwind: '#cf30c4' };

const FAR_CORNER = { share: Math.hypot(1, 0.5), offDeg: Math.atan(0.5) / RADIANS };
const CORNERS = [
  [0.5, 90],
  [FAR_CORNER.share, FAR_CORNER.offDeg],
  [FAR_CORNER.share, -FAR_CORNER.offDeg],
  [0.5, -90],
  [0.5, 90],
];

/** A square that starts at the spill and is centred on the wind's line, or a circle with no wind. */
function downwindRing(cordon) {
  const { downwindM, windDirDeg } = cordon;
  if (windDirDeg === null) return circleRing(cordon, downwindM);
  return CORNERS.map(([share, offDeg]) =>
    toPosition(destination(cordon, share * downwindM, oppositeDeg(windDirDeg) + offDeg)),
  );
}

/** The circle to isolate and, where there is one, the area to protect downwind, as Polygons. */
export function zonesOf(cordon) {
  const zone = (name, ring) => polygonFeature([ring], { zone: name, color: ZONE_COLORS[name] });
  const circle = zone('isolate', circleRing(cordon, cordon.isolateM));
  return cordon.downwindM ? [circle, zone('downwind', downwindRing(cordon))] : [circle];
}
