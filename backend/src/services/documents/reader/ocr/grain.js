/** Tells letters from the grain of a photograph, where gravel and leaves make blots of their size. */
import range from 'lodash/range.js';

const RIM = 2;
const SAMPLES = 200;

/** In grain, a quarter of the pixels spans a fifth of the contrast. On paper, a twelfth at most. */
const PLAIN_SHARE = 1 / 9;

/** A word can be read even on grain if it is far darker than all of it. */
const STRONG = { letters: 3, contrast: 80, groundShare: 1 / 4 };

/** The greys in and around `blots`, as their 5th, 10th and so on up to their 95th percentile. */
function greysAround(blots) {
  const { data, width, height } = blots[0].picture;
  const counts = new Uint32Array(256);
  for (const { box } of blots) {
    const [left, right] = [Math.max(0, box[0] - RIM), Math.min(width, box[2] + RIM)];
    for (let y = Math.max(0, box[1] - RIM); y < Math.min(height, box[3] + RIM); y++) {
      for (let x = left; x < right; x++) counts[data[y * width + x]]++;
    }
  }
  for (let grey = 1; grey < 256; grey++) counts[grey] += counts[grey - 1];
  return range(1, 20).map((step) => counts.findIndex((sum) => sum >= (step * counts[255]) / 20));
}

const contrastOf = (greys) => greys.at(-1) - greys[0];

/** Whether a quarter of the pixels has nearly one grey, which is not the ink's. */
function hasPlainGround(greys) {
  const contrast = contrastOf(greys);
  return greys.some(
    (grey, at) =>
      grey > greys[0] + contrast / 3 && greys[at + 5] - grey < PLAIN_SHARE * contrast - 1,
  );
}

export function standsOut(letters) {
  const greys = greysAround(letters);
  const [contrast, ofGround] = [greys, greys.slice(-8)].map(contrastOf);
  const isStrong = contrast >= STRONG.contrast && ofGround <= STRONG.groundShare * contrast;
  return hasPlainGround(greys) || (isStrong && letters.length >= STRONG.letters);
}

/** Whether three in four of a picture's `blots` have no plain ground. */
export function isGrainy(blots) {
  const sample = blots.filter((_, i) => i % Math.ceil(blots.length / SAMPLES) === 0);
  const plain = sample.filter((blot) => hasPlainGround(greysAround([blot])));
  return plain.length < sample.length / 4;
}
