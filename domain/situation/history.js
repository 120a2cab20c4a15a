const MOST_STEPS = 200;

export const NO_HISTORY = { undo: [], redo: [] };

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
