import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { openDetail } from '../../../../domain/detail/detailFile.js';
import { tileAt } from '../../../../domain/detail/grid.js';
import { openTile } from '../../../../domain/detail/tile.js';
import { bboxContains, bboxOf, bboxWithin, distanceM, growBbox } from '../../../../domain/geo.js';
import { fromPosition, toPosition } from '../../../../domain/geojson.js';
import { readerOf } from '../../../../domain/library/parts.js';
import { insideOf } from '../../../../domain/regions/ground.js';
import { lengthOf, metresAlong, pointAlong } from '../../../../domain/routing/lines.js';
import { flattenerAt } from './footprint.js';
import { seaTestOf } from './sea.js';
import { surveyOf } from './witnesses.js';

// Boxes are typed with few decimals, and a region's outline is thinned from its boundary.
const BOX_SLACK_M = 25;
const BOUNDARY_SLACK_M = 60;
// Distances to the nearest witness, as multiples of the extract's own spacing.
const BESIDE = 1.25;
const AMONG = 3;
const FAR = 6;
// An extract with something this near each corner of its box, as a share of the diagonal, fills it.
const CORNER_SHARE = 0.1;
const BESIDE_IN_FULL_BOX_M = 2000;
const LEAST_SETTLED_SHARE = 0.6;
// Tiles about 1.6 km across.
const LEVEL = 14;

const cornersOf = ([west, south, east, north]) =>
  [south, north].flatMap((lat) => [west, east].map((lon) => ({ lat, lon })));

const liesIn = (coordinates, point) =>
  booleanPointInPolygon(toPosition(point), { type: 'MultiPolygon', coordinates });

function gridOver(polygons, [west, south, east, north], across) {
  const steps = (from, to) => range(across).map((n) => from + ((n + 0.5) * (to - from)) / across);
  return steps(south, north)
    .flatMap((lat) => steps(west, east).map((lon) => ({ lat, lon })))
    .filter((point) => liesIn(polygons, point));
}

/** Points along a region's edge and all over it. */
function probesOf(region) {
  const polygons = insideOf([region]);
  const rings = polygons.flat().map((ring) => ring.map(fromPosition));
  const stepM = Math.max(100, sumBy(rings, lengthOf) / 2000);
  const along = rings.flatMap((ring) => {
    const metres = metresAlong(ring);
    return ring.concat(range(0, metres.at(-1), stepM).map((m) => pointAlong(ring, m, metres)));
  });
  return along.concat(gridOver(polygons, region.bbox, 40));
}

async function mappedTests(detail) {
  const file = await openDetail(readerOf(detail));
  const tileOf = memoize(async (key) => openTile(key, await file.read(key)));
  return {
    isMapped: (point) => file.sizeOf(tileAt(point, LEVEL)) > 0,
    async isLake(point) {
      const found = [];
      (await tileOf(tileAt(point, LEVEL)))(bboxOf([point]), found);
      return found.some(
        ({ feature }) =>
          feature.properties.kind === 'water' && booleanPointInPolygon(toPosition(point), feature),
      );
    },
  };
}

/**
 * Resolves to `reachesPast(region)`. A file names at most the box around it, and not the polygon
 * that it was cut by. So inside the box, ground counts as covered if it lies beside or among the
 * extract's witnesses, in an administrative area that the extract has whole, or under water.
 */
export async function openFootprint({ footprint, boundaries, detail }) {
  const { midLat, box, spacingM, witnesses, coast } = footprint;
  const flatten = flattenerAt(midLat);
  const { hasOneWithin, surround } = surveyOf(witnesses.concat(coast.flat()));
  const seaTest = once(() =>
    seaTestOf(coast, box && [box, box.slice(2)].map(fromPosition).flatMap(flatten)),
  );
  const { isMapped, isLake } = await mappedTests(detail);
  const isWithin = (point, metres) => hasOneWithin(flatten(point), metres);
  const isAtSea = (point) => seaTest()(flatten(point));

  function fillsBox() {
    const corners = cornersOf(box);
    const reachM = CORNER_SHARE * distanceM(corners[0], corners[3]);
    return corners.every((corner) => isWithin(corner, reachM) || isAtSea(corner));
  }
  const isFull = Boolean(box) && fillsBox();

  // The outline of a neighbour or an enclave can be whole, with nothing in it.
  const isSettled = memoize(({ polygons, bbox }) => {
    const probes = gridOver(polygons, bbox, 16);
    const settled = probes.filter((point) => isWithin(point, AMONG * spacingM));
    return settled.length >= LEAST_SETTLED_SHARE * probes.length;
  });
  const wholeAreas = sortBy(
    boundaries.filter(({ complete }) => complete),
    ({ level }) => -level,
  );
  const liesInWholeArea = (point) =>
    [point, ...cornersOf(bboxWithin(point, BOUNDARY_SLACK_M))].some((near) =>
      wholeAreas.some(
        (area) => bboxContains(area.bbox, near) && isSettled(area) && liesIn(area.polygons, near),
      ),
    );

  const isEnclosed = (point) =>
    (isMapped(point) || isWithin(point, FAR * spacingM)) && surround(flatten(point));
  const isCovered = (point) =>
    isWithin(point, BESIDE * spacingM) ||
    (isFull && isWithin(point, BESIDE_IN_FULL_BOX_M)) ||
    isAtSea(point) ||
    isEnclosed(point) ||
    liesInWholeArea(point) ||
    isLake(point);

  const limit = box && growBbox(box, BOX_SLACK_M);
  return async function reachesPast(region) {
    for (const point of probesOf(region))
      if ((limit && !bboxContains(limit, point)) || !(await isCovered(point))) return true;
    return false;
  };
}
