export const MAX_REACH_M = 10_000;
export const LEAST_WIND_MS = 0.5;

const MAX_SIGMA_Z_M = 5000;
// The fit has no meaning this close, but a contour needs some size to be drawn.
const LEAST_REACH_M = 1;
const HALVINGS = 24;

// The Pasquill–Gifford curves for open country, as fitted in the US EPA's ISC3 model.
// Each row of `z` is [up to this many km, a, b].
// prettier-ignore
const FITS = {
  A: { c: 24.167, d: 2.5334, z: [
    [0.1, 122.8, 0.9447], [0.15, 158.08, 1.0542], [0.2, 170.22, 1.0932], [0.25, 179.52, 1.1262],
    [0.3, 217.41, 1.2644], [0.4, 258.89, 1.4094], [0.5, 346.75, 1.7283], [Infinity, 453.85, 2.1166],
  ] },
  B: { c: 18.333, d: 1.8096, z: [
    [0.2, 90.673, 0.93198], [0.4, 98.483, 0.98332], [Infinity, 109.3, 1.0971],
  ] },
  C: { c: 12.5, d: 1.0857, z: [[Infinity, 61.141, 0.91465]] },
  D: { c: 8.333, d: 0.72382, z: [
    [0.3, 34.459, 0.86974], [1, 32.093, 0.81066], [3, 32.093, 0.64403], [Infinity, 33.504, 0.60486],
  ] },
  E: { c: 6.25, d: 0.54287, z: [
    [0.1, 24.26, 0.8366], [0.3, 23.331, 0.81956], [1, 21.628, 0.7566], [2, 21.628, 0.63077],
    [4, 22.534, 0.57154], [Infinity, 24.703, 0.50527],
  ] },
  F: { c: 4.1667, d: 0.36191, z: [
    [0.2, 15.209, 0.81558], [0.7, 14.457, 0.78407], [1, 13.953, 0.68465], [2, 13.953, 0.63227],
    [3, 14.823, 0.54503], [7, 16.187, 0.4649], [Infinity, 17.836, 0.41507],
  ] },
};

export const STABILITY_CLASSES = Object.keys(FITS);

/** The plume's spread across the wind, in metres, `xM` downwind. */
export function sigmaY(stability, xM) {
  const { c, d } = FITS[stability];
  const km = xM / 1000;
  return 465.11628 * km * Math.tan(0.017453293 * (c - d * Math.log(km)));
}

/** The plume's spread upward, in metres, `xM` downwind. */
export function sigmaZ(stability, xM) {
  const km = xM / 1000;
  const fit = FITS[stability].z.find((row) => km <= row[0]);
  return Math.min(fit[1] * km ** fit[2], MAX_SIGMA_Z_M);
}

/** C(x, 0) = Q / (π·u·σy·σz), at ground level. */
function centrelineMgM3({ rateGs, windSpeedMs, stability }, xM) {
  const wind = Math.max(windSpeedMs, LEAST_WIND_MS);
  return (rateGs * 1000) / (Math.PI * wind * sigmaY(stability, xM) * sigmaZ(stability, xM));
}

/** C(x, y) = C(x, 0)·exp(−y² / 2σy²), and nothing upwind. */
export const concentrationMgM3 = (release, xM, yM) =>
  xM < LEAST_REACH_M
    ? 0
    : centrelineMgM3(release, xM) * Math.exp(-((yM / sigmaY(release.stability, xM)) ** 2) / 2);

/** How far downwind the concentration stays above `thresholdMgM3`, up to 10 km. */
export function reachM(release, thresholdMgM3) {
  let [near, far] = [LEAST_REACH_M, MAX_REACH_M];
  for (let step = 0; step < HALVINGS; step++) {
    const middle = Math.sqrt(near * far);
    if (centrelineMgM3(release, middle) >= thresholdMgM3) near = middle;
    else far = middle;
  }
  return far;
}

/** The y at which C(x, y) falls to `thresholdMgM3`. */
export function halfWidthM(release, thresholdMgM3, xM) {
  const excess = Math.log(centrelineMgM3(release, xM) / thresholdMgM3);
  return excess > 0 ? sigmaY(release.stability, xM) * Math.sqrt(2 * excess) : 0;
}
