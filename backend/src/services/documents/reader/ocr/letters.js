import { BLOCK } from './blocks.js';

const LEAST_CONTRAST = 70;
const INK_SHARE = 0.58;
const LETTER_PIXELS = { least: 8, most: 220 };
const MOST_RUNS = 1_500_000;

/** The grey below which a pixel of this block is ink. */
const inkLimitOf = ({ darkest, contrast }) =>
  contrast < LEAST_CONTRAST ? 0 : Math.round(darkest + INK_SHARE * contrast);

/** Each row's runs of ink. Those that touch have the same `rootOf(run)`. */
function runsIn({ data, width, height }, blocks) {
  const [rows, lefts, rights] = [0, 1, 2].map(() => new Uint16Array(MOST_RUNS));
  const parents = new Uint32Array(MOST_RUNS);
  function rootOf(run) {
    while (parents[run] !== run) run = parents[run] = parents[parents[run]];
    return run;
  }
  let count = 0;
  let limits;
  const hasRoom = () => count + width < MOST_RUNS;
  for (let y = 0, above = 0; y < height && hasRoom(); y++) {
    if (y % BLOCK === 0) limits = blocks[y / BLOCK].map(inkLimitOf);
    const [first, row] = [count, y * width];
    for (let x = 0; x < width; x++) {
      while (limits[(x / BLOCK) | 0] === 0) x += BLOCK - (x % BLOCK);
      const left = x;
      while (x < width && data[row + x] < limits[(x / BLOCK) | 0]) x++;
      if (x === left) continue;
      [rows[count], lefts[count], rights[count], parents[count]] = [y, left, x, count];
      while (above < first && rights[above] < left) above++;
      for (let run = above; run < first && lefts[run] <= x; run++) {
        parents[rootOf(count)] = rootOf(run);
      }
      count++;
    }
    above = first;
  }
  return { count, rows, lefts, rights, rootOf, isWhole: hasRoom() };
}

/**
 * The `letters` of a grey picture: its blots of ink that have the size of one. Each has its `box`,
 * its middle `x` and `y`, its `size`, its `runs` as triples of row, left and right, and that
 * `picture`. Unless the search `isWhole`, it has ended early in a picture with too many specks.
 */
export function findLetters(picture, blocks) {
  const { count, rows, lefts, rights, rootOf, isWhole } = runsIn(picture, blocks);
  const counts = new Uint32Array(count);
  for (let run = 0; run < count; run++) counts[rootOf(run)] += rights[run] - lefts[run];
  const blots = new Map();
  for (let run = 0; run < count; run++) {
    const [root, y, left, right] = [rootOf(run), rows[run], lefts[run], rights[run]];
    const ink = counts[root];
    if (ink < LETTER_PIXELS.least || ink > LETTER_PIXELS.most ** 2 / 2) continue;
    if (!blots.has(root)) blots.set(root, { box: [left, y, right, y], runs: [], ink });
    const { box, runs } = blots.get(root);
    [box[0], box[2], box[3]] = [Math.min(box[0], left), Math.max(box[2], right), y + 1];
    runs.push(y, left, right);
  }
  const letters = [...blots.values()].flatMap((blot) => {
    const [x0, y0, x1, y1] = blot.box;
    const size = Math.max(x1 - x0, y1 - y0);
    if (size < LETTER_PIXELS.least || size > LETTER_PIXELS.most) return [];
    return { ...blot, picture, size, x: (x0 + x1) / 2, y: (y0 + y1) / 2 };
  });
  return { letters, isWhole };
}
