import mapValues from 'lodash/mapValues.js';
import uniqBy from 'lodash/uniqBy.js';
import { isBlankRow } from './csvTable.js';
import { createHomeTest } from './homeArea.js';
import { planList } from './listPlan.js';
import { createPositionReader } from './positionReader.js';
import { createRepeatTest } from './repeats.js';
import { ROW_FILLERS } from './rowFillers.js';

const SLICE_ROWS = 2000;
const LOW_FLOW_LPM = 200;

const wordsSeen = ({ seen }) =>
  uniqBy(
    [...seen].map(([cell, value]) => ({ word: cell.trim(), value })),
    'word',
  ).filter(({ word }) => word);

const flowsAreLow = (items) =>
  !items.some((item) => item.flowLpm >= LOW_FLOW_LPM) && items.some((item) => item.flowLpm);

/**
 * Reads a table as hydrants or objects. Yields its progress from 0 to 1, and returns
 * `{ plan, items, problems: [{ line, code }], warnings: { [code]: lines }, words }`.
 * While `plan.question` is open, nothing may be imported.
 */
export function* checkList(table, { collection, regions = [], choices = {} }) {
  const isHome = createHomeTest(regions);
  const plan = planList(table, { collection, choices, isHome });
  const items = [];
  const problems = [];
  const warnings = Object.fromEntries(plan.warnings.map((code) => [code, []]));
  if (plan.question) return { plan, items, problems, warnings, words: {} };

  const { rows, lines } = table;
  const width = table.headers.length;
  let at = 0;
  const warn = (code) => (warnings[code] ??= []).push(lines[at]);
  const readPosition = createPositionReader(plan);
  const { fill, words } = ROW_FILLERS[collection](plan, choices, warn);
  const isRepeat = createRepeatTest();

  function take(cells) {
    if (cells.length > width && !isBlankRow(cells.slice(width))) return 'extra_cells';
    const item = readPosition(cells);
    if (typeof item === 'string') return isBlankRow(cells) ? null : item;
    const { lat, lon } = item;
    const home = isHome(lat, lon);
    if (!home && isHome(lon, lat)) return 'position_swapped';
    const reason = fill(item, cells);
    if (reason) return reason;
    if (isRepeat(item)) return 'repeated';
    if (!home && regions.length) warn('far_away');
    items.push(item);
    return null;
  }

  while (at < rows.length) {
    for (const end = Math.min(rows.length, at + SLICE_ROWS); at < end; at++) {
      const code = take(rows[at]);
      if (code) problems.push({ line: lines[at], code });
    }
    yield at / rows.length;
  }
  if (!plan.flowUnitStated && plan.columns.flowLpm != null && flowsAreLow(items))
    warnings.flow_low = [];
  return { plan, items, problems, warnings, words: mapValues(words, wordsSeen) };
}
