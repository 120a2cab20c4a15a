import range from 'lodash/range.js';
import { bisect } from '../../../domain/bisect.js';
import { METRES_PER_DEGREE } from '../../../domain/geo.js';
import { indexPoints, nearest } from '../../../domain/nearest.js';
import { groupInSteps } from '../pacing.js';

// One index of a whole city would hold a phone's thread for many frames. So each band of latitudes
// has its own, and a view or a search mostly needs only one of them.

const BAND_POINTS = 4000;
const SAMPLES_A_BAND = 50;

/** The latitudes that divide `points` into bands of about equal count. */
function cutsOf(points) {
  const sample = range(0, points.length, BAND_POINTS / SAMPLES_A_BAND).map((at) => points[at].lat);
  const cuts = sample.sort((a, b) => a - b).filter((_, at) => at > 0 && at % SAMPLES_A_BAND === 0);
  return [...new Set(cuts)];
}

/** Yields between its steps, and returns the index: `inBox(box)` and `nearest(from, count, withinM)`. */
export function* indexInBands(points) {
  const cuts = cutsOf(points);
  const groups = yield* groupInSteps(points, (point) => bisect(cuts, point.lat));
  const bands = [];
  for (let band = 0; band <= cuts.length; band++) {
    if (band > 0) yield;
    const members = groups.get(band) ?? [];
    bands.push({ members, index: indexPoints(members) });
  }

  return {
    inBox: ([west, south, east, north]) =>
      [].concat(
        ...bands
          .slice(bisect(cuts, south), bisect(cuts, north) + 1)
          .map(({ members, index }) =>
            index.range(west, south, east, north).map((at) => members[at]),
          ),
      ),

    nearest(from, count, withinM = Infinity) {
      let found = [];
      const reachM = () => found[count - 1]?.distanceM ?? withinM;
      const isInReach = (cut) => Math.abs(cut - from.lat) * METRES_PER_DEGREE <= reachM();
      function search({ members, index }) {
        const all = found.concat(nearest(members, from, count, reachM(), index));
        found = all.sort((a, b) => a.distanceM - b.distanceM).slice(0, count);
      }
      const own = bisect(cuts, from.lat);
      search(bands[own]);
      for (let cut = own; cut < cuts.length && isInReach(cuts[cut]); cut++) search(bands[cut + 1]);
      for (let cut = own - 1; cut >= 0 && isInReach(cuts[cut]); cut--) search(bands[cut]);
      return found;
    },
  };
}
