import mapValues from 'lodash/mapValues.js';
import uniqBy from 'lodash/uniqBy.js';
import { bboxContains, growBbox } from '../geo.js';
import { planList } from './listPlan.js';
import { createPositionReader } from './positionReader.js';
import { ROW_FILLERS } from './rowFillers.js';
import { isBlankRow } from './sheetTable.js';

const SLICE_ROWS = 2000;
const LOW_FLOW_LPM = 200;
const NEAR_REGION_M = 30_000;
const SETTLED_WORLD = [-180, -60, 180, 80];

/** A test of whether a position is near one of the regions or, without any, where people live. */
function createHomeTest(regions) {
  const boxes = regions.length
    ? regions.map(({ bbox }) => growBbox(bbox, NEAR_REGION_M))
    : [SETTLED_WORLD];
  return (point) => boxes.some((box) => bboxContains(box, point));
}

/** A test of whether an item came before. Only those that share a latitude are compared in full. */
function createRepeatTest() {
  const firstByLat = new Map();
  const others = new Set();
  return (item) => {
    const first = firstByLat.get(item.lat);
    if (!first) {
      firstByLat.set(item.lat, item);
      return false;
    }
    const key = JSON.stringify(item);
    const repeats = others.has(key) || key === JSON.stringify(first);
    others.add(key);
    return repeats;
  };
}

const wordsSeen = ({ cache }) =>
  uniqBy(
    [...cache].map(([cell = '', value]) => ({ word: cell.trim(), value })),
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

  function addRow(cells) {
    if (cells.length > width && !isBlankRow(cells.slice(width))) return 'extra_cells';
    const item = readPosition(cells);
    if (typeof item === 'string') return isBlankRow(cells) ? null : item;
    const home = isHome(item);
    if (!home && isHome({ lat: item.lon, lon: item.lat })) return 'position_swapped';
    const reason = fill(item, cells);
    if (reason) return reason;
    if (isRepeat(item)) return 'repeated';
    if (!home && regions.length) warn('far_away');
    items.push(item);
    return null;
  }

  while (at < rows.length) {
    for (const end = Math.min(rows.length, at + SLICE_ROWS); at < end; at++) {
      const code = addRow(rows[at]);
      if (code) problems.push({ line: lines[at], code });
    }
    yield at / rows.length;
  }
  if (!plan.flowUnitStated && plan.columns.flowLpm != null && flowsAreLow(items))
    warnings.flow_low = [];
  return { plan, items, problems, warnings, words: mapValues(words, wordsSeen) };
}
