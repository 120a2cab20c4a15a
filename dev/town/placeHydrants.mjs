import sortBy from 'lodash/sortBy.js';
import { bboxContains, destination, distanceM } from '../../domain/geo.js';
import { nearestAmong, rounded, stepsAlong } from './shapes.mjs';

const MAINS = /^(primary|secondary|tertiary)$/;
const STREETS = /^(primary|secondary|tertiary|residential|unclassified|living_street|service)$/;
const SPACING_M = 135;
const KERB_M = 7;
const SUCTION_REACH_M = 70;

function spacedOut(spots) {
  const kept = [];
  // Comparing latitudes first spares nearly every distance.
  const crowds = (a, b) => Math.abs(a.lat - b.lat) < 0.002 && distanceM(a, b) < SPACING_M;
  for (const spot of spots) if (!kept.findLast((other) => crowds(spot, other))) kept.push(spot);
  return kept;
}

function describe({ onMain, atWater }, n) {
  const status = n % 17 === 2 ? 'defect' : n % 29 === 11 ? 'unknown' : 'ok';
  if (atWater) return { kind: 'open_water', flowLpm: null, status: 'ok' };
  if (n % 31 === 3) return { kind: 'cistern', flowLpm: null, status };
  const flowLpm = (onMain ? 1200 : 600) + 200 * (n % 4);
  return {
    kind: n % 3 === 0 ? 'pillar' : 'underground',
    flowLpm,
    status,
    diameterMm: onMain ? 150 : 100,
    pressureBar: 3.5 + (n % 5) / 2,
    inspectedOn: `2026-0${4 + (n % 6)}-${10 + (n % 19)}`,
    notes: status === 'defect' ? 'Spindle is stuck. The waterworks has been told.' : null,
  };
}

/** Invented hydrants beside the streets within `boxes`, numbered from the center outward. */
export function placeHydrants(shapes, center, boxes) {
  const isWater = ({ tags }) => tags.natural === 'water' || /^river/.test(tags.waterway);
  const nearestBank = nearestAmong(shapes.filter(isWater).flatMap((s) => stepsAlong(s.points, 30)));
  const streets = shapes.filter(
    ({ tags }) => STREETS.test(tags.highway) && !tags.bridge && !tags.tunnel,
  );
  const spots = sortBy(streets, ({ tags }) => tags.highway === 'service')
    .flatMap(({ points, tags }) =>
      stepsAlong(points, SPACING_M / 3).map((step) => ({
        ...destination(step, KERB_M, step.course + 90),
        onMain: MAINS.test(tags.highway),
      })),
    )
    .filter((spot) => boxes.some((box) => bboxContains(box, spot)));

  return sortBy(spacedOut(spots), (spot) => distanceM(spot, center)).map((spot, n) => {
    const bank = n % 2 === 0 && nearestBank(spot, SUCTION_REACH_M);
    return {
      ...rounded(bank || spot),
      ...describe({ ...spot, atWater: Boolean(bank) }, n),
      ref: `H-${1001 + n}`,
    };
  });
}
