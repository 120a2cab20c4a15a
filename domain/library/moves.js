/**
 * A move, `{ from, to }`, records that a folder was renamed or moved. Whatever still names the old
 * path follows it. A move onto itself says that an old name is in use again.
 */
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import { isWithin, joinPath, nameOf, parentOf } from './paths.js';

export const movedBy = (path, { from, to }) =>
  isWithin(path, from) ? to + path.slice(from.length) : path;

/** A path means the folder that last got this name, so only the moves after that count. */
const follow = (steps, path) =>
  steps.slice(steps.findLastIndex(({ to }) => isWithin(path, to)) + 1).reduce(movedBy, path);

// An unsent move has its device's time, and was made after all that the device holds.
const inOrder = (moves) => sortBy(moves, ({ version }) => !version, 'createdAt', 'version');

/** Gives the function that tells what a path is called after `moves`. */
export function presentPathIn(moves) {
  const steps = [];
  for (const move of inOrder(moves)) {
    // Its author may not have heard of the moves before it.
    const to = joinPath(follow(steps, parentOf(move.to)), nameOf(move.to));
    const from = move.from === move.to ? to : follow(steps, move.from);
    if (from === to || !isWithin(to, from)) steps.push({ from, to });
  }
  return memoize((path) => follow(steps, path));
}

/** The pairs `[older, newer]` of `moves` that take the folder `from` to different places. */
export function rivalMoves(moves, from) {
  const leaves = (move) => move.from === from && !isWithin(from, move.to);
  const about = inOrder(moves).filter((move) => leaves(move) || isWithin(from, move.to));
  return about
    .slice(1)
    .map((newer, at) => [about[at], newer])
    .filter((pair) => pair.every(leaves) && pair[0].to !== pair[1].to);
}
