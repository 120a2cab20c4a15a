const BLOCK = 64;
const LEAST_CONTRAST = 70;
const INK_SHARE = 0.58;
const LETTER_PIXELS = { least: 8, most: 220 };
const MOST_RUNS = 1_500_000;

/** For each block in a row of blocks, the grey below which a pixel is ink. */
function inkLimits({ data, width, height }, top) {
  const limits = [];
  for (let left = 0; left < width; left += BLOCK) {
    let [darkest, lightest] = [255, 0];
    for (let y = top, bottom = Math.min(top + BLOCK, height); y < bottom; y++) {
      for (let i = y * width + left, end = i + Math.min(BLOCK, width - left); i < end; i++) {
        if (data[i] < darkest) darkest = data[i];
        if (data[i] > lightest) lightest = data[i];
      }
    }
    const contrast = lightest - darkest;
    limits.push(contrast < LEAST_CONTRAST ? 0 : Math.round(darkest + INK_SHARE * contrast));
  }
  return limits;
}

/** Each row's runs of ink. Those that touch have the same `rootOf(run)`. */
function runsIn(picture) {
  const { data, width, height } = picture;
  const [rows, lefts, rights] = [0, 1, 2].map(() => new Uint16Array(MOST_RUNS));
  const parents = new Uint32Array(MOST_RUNS);
  function rootOf(run) {
    while (parents[run] !== run) run = parents[run] = parents[parents[run]];
    return run;
  }
  let count = 0;
  let limits;
  for (let y = 0, above = 0; y < height && count + width < MOST_RUNS; y++) {
    if (y % BLOCK === 0) limits = inkLimits(picture, y);
    const [first, row] = [count, y * width];
    for (let x = 0; x < width; x++) {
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
  return { count, rows, lefts, rights, rootOf };
}

/**
 * The blots of ink in a grey picture that have the size of a letter, each with its `box`, its
 * middle `x` and `y`, its `size`, and its `runs` as triples of row, left and right.
 */
export function findLetters(picture) {
  const { count, rows, lefts, rights, rootOf } = runsIn(picture);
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
  return [...blots.values()].flatMap((blot) => {
    const [x0, y0, x1, y1] = blot.box;
    const size = Math.max(x1 - x0, y1 - y0);
    if (size < LETTER_PIXELS.least || size > LETTER_PIXELS.most) return [];
    return { ...blot, size, x: (x0 + x1) / 2, y: (y0 + y1) / 2 };
  });
}
