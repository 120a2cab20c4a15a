import { gapBetween } from '../../../domain/situation/handles.js';
import { strokePoints } from '../../../domain/situation/stroke.js';
import { centerPutting, clampZoom, coordinateAt } from '../../../domain/viewport.js';

const between = ([a, b]) => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
const spread = ([a, b]) => Math.max(1, gapBetween(a, b));

/**
 * Follows the fingers on the freehand surface: one draws, and two move and zoom the map.
 * `onTrail` gets the screen spots drawn so far, and `onStroke` the points of a finished stroke.
 */
export function createPen({ view, jumpTo, setFollowing }, { onTrail, onStroke }) {
  let trail = [];
  let hold = null;

  function setTrail(spots) {
    trail = spots;
    onTrail(trail);
  }

  function carryMap(fingers) {
    const zoom = clampZoom(hold.view.zoom + Math.log2(spread(fingers) / hold.spread));
    const onAnchor = { ...hold.view, zoom, center: hold.anchor };
    jumpTo({ center: centerPutting(onAnchor, between(fingers)), zoom });
  }

  return {
    down(fingers) {
      setFollowing(false);
      hold =
        fingers.length > 1
          ? {
              view: view(),
              anchor: coordinateAt(view(), between(fingers)),
              spread: spread(fingers),
            }
          : null;
      setTrail(hold ? [] : [...fingers]);
    },
    move(fingers) {
      if (!hold) setTrail([...trail, fingers[0]]);
      else if (fingers.length > 1) carryMap(fingers);
    },
    async lift() {
      const drawn = trail;
      const points = strokePoints(drawn, view());
      if (points) await onStroke(points);
      if (trail === drawn) setTrail([]);
    },
  };
}
