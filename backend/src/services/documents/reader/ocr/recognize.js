import Flatbush from 'flatbush';
import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';
import { holds, middleOf } from '../../../../../../domain/library/boxes.js';
import { foldForIndex, wordsIn } from '../../../../../../domain/library/words.js';
import { pageOf } from '../page.js';
import { readTile } from './readTile.js';
import { moveWords, weightOf } from './tesseract.js';

/** The largest picture that is read: an A0 plan at 250 dpi has 97 million. */
export const OCR_PIXELS = 100_000_000;

/** Tiles bound the memory. A word of up to two margins' length is whole in the tile of its middle. */
const TILE = { core: 2900, margin: 350, slack: 20 };

function spansOf(length) {
  const count = Math.max(1, Math.ceil((length - 2 * TILE.margin) / TILE.core));
  const core = (length - 2 * TILE.margin) / count;
  return times(count, (i) => {
    const [from, to] = [Math.round(i * core), Math.round((i + 1) * core) + 2 * TILE.margin];
    const inset = TILE.margin - TILE.slack;
    const owns = [i === 0 ? 0 : from + inset, i === count - 1 ? length : to - inset];
    return { from, length: to - from, owns };
  });
}

const tilesOf = ({ width, height }) =>
  spansOf(height).flatMap((row) =>
    spansOf(width).map((column) => ({
      part: { left: column.from, top: row.from, width: column.length, height: row.length },
      owned: [column.owns[0], row.owns[0], column.owns[1], row.owns[1]],
    })),
  );

const spellingOf = ({ text }) => wordsIn(foldForIndex(text)).join('');

/** Of the readings of one spot, the weightiest stays, unless the page's own text has it already. */
function withoutDoubles(lines, known) {
  const words = [...known, ...lines.flat()];
  if (words.length === 0) return [];
  const index = new Flatbush(words.length);
  for (const { box } of words) index.add(...box);
  index.finish();
  const [kept, printed] = [new Set(), new Set(known)];
  const rivalsOf = ({ box }) =>
    index
      .search(...box)
      .map((i) => words[i])
      .filter((other) => holds(other.box, middleOf(box)) || holds(box, middleOf(other.box)));
  for (const word of sortBy(lines.flat(), (each) => -weightOf(each))) {
    const beats = (rival) => kept.has(rival) && rival.reading !== word.reading;
    if (!rivalsOf(word).some(beats)) kept.add(word);
  }
  const isPrinted = (word) =>
    rivalsOf(word).some(
      (rival) => printed.has(rival) && spellingOf(rival).includes(spellingOf(word)),
    );
  return lines.map((line) => line.filter((word) => kept.has(word) && !isPrinted(word)));
}

/**
 * The words in a picture of this `size`, as `pageOf` gives them. `cut({ left, top, width, height })`
 * gives a part of it in grey. It is `drawn` if it holds only shapes, and no scan or photograph.
 * The `known` words are left out.
 */
export async function recognize(size, cut, { drawn = false, known = [] } = {}) {
  const lines = [];
  const tiles = tilesOf(size);
  let next;
  for (const [i, { owned, part }] of tiles.entries()) {
    const picture = await (next ?? cut(part));
    next = undefined;
    const meanwhile = () => (next = tiles[i + 1] && cut(tiles[i + 1].part));
    const toSheet = (x, y) => [x + part.left, y + part.top];
    for (const line of await readTile(picture, { drawn, meanwhile })) {
      lines.push(moveWords(line, toSheet).filter(({ box }) => holds(owned, middleOf(box))));
    }
  }
  return pageOf(withoutDoubles(lines, known), size);
}
