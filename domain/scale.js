import { FOOT_M, MILE_M } from './units.js';
import { metresPerPoint } from './viewport.js';

const MAX_WIDTH = 120;

function roundDown(value) {
  const power = 10 ** Math.floor(Math.log10(value));
  return power * ([5, 2].find((step) => step * power <= value) ?? 1);
}

/** The longest round distance that fits the scale, and its width in points. */
export function scaleFor(camera, units) {
  const mostM = MAX_WIDTH * metresPerPoint(camera);
  const usUnitM = mostM < MILE_M / 5 ? FOOT_M : MILE_M;
  const unitM = units === 'us' ? usUnitM : 1;
  const metres = unitM * Math.min(roundDown(mostM / unitM), unitM === FOOT_M ? 500 : Infinity);
  return { metres, width: (MAX_WIDTH * metres) / mostM };
}
