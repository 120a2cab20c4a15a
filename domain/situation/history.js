import mapValues from 'lodash/mapValues.js';

const MOST_STEPS = 200;

export const NO_HISTORY = { undo: [], redo: [] };

/**
 * A step holds the fields to write for each direction. It names only those that it changed, so
 * taking it back leaves alone what another device did to the same item since.
 */
export const stepOf = (collection, record, change) => ({
  collection,
  id: record.id,
  undo: mapValues(change, (_, field) => record[field] ?? null),
  redo: change,
});

export const remember = (history, step) => ({
  undo: [...history.undo, step].slice(-MOST_STEPS),
  redo: [],
});

/** Takes the last step of `direction` ('undo' or 'redo') over to the other side. */
export function travel(history, direction) {
  const other = direction === 'undo' ? 'redo' : 'undo';
  return {
    [direction]: history[direction].slice(0, -1),
    [other]: [...history[other], ...history[direction].slice(-1)],
  };
}
