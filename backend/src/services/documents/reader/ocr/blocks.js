import range from 'lodash/range.js';

export const BLOCK = 64;

function blockAt({ data, width }, rows, box) {
  const [left, , right] = box;
  let [darkest, lightest] = [255, 0];
  for (const y of rows) {
    for (let i = y * width + left, end = y * width + right; i < end; i++) {
      if (data[i] < darkest) darkest = data[i];
      if (data[i] > lightest) lightest = data[i];
    }
  }
  return { box, darkest, contrast: lightest - darkest };
}

/** A grey picture as rows of square blocks, each with its `box`, `darkest` grey and `contrast`. */
export function blocksOf(picture) {
  const { data, width, height } = picture;
  const rowAt = (y) => data.subarray(y * width, (y + 1) * width);
  return range(0, height, BLOCK).map((top) => {
    const bottom = Math.min(top + BLOCK, height);
    // Most rows of a drawn page only repeat the one above.
    const rows = range(top, bottom).filter((y) => y === top || !rowAt(y).equals(rowAt(y - 1)));
    return range(0, width, BLOCK).map((left) =>
      blockAt(picture, rows, [left, top, Math.min(left + BLOCK, width), bottom]),
    );
  });
}
