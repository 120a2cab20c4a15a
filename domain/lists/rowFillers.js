import memoize from 'lodash/memoize.js';
import { id as idSchema, storable } from '../schemas/fields.js';
import { PLACE_LIMITS } from '../schemas/places.js';
import { isAscii } from '../text.js';
import { ADDRESS_PARTS } from './fields.js';
import { readFlow } from './numbers.js';
import { meaningOf } from './words.js';

const readText = (cell = '') => (isAscii(cell) ? cell : storable(cell)).trim();

/** Lists repeat a few values many times, so each different cell is read once. */
const readOnce = (read) =>
  Object.assign(
    memoize((cell = '') => read(cell)),
    { cache: new Map() },
  );

/** Gives a word's meaning, '' for an empty cell, and null for a word that has none. */
function wordReader(field, choices) {
  const taught = new Map(Object.entries(choices.words?.[field] ?? {}));
  return readOnce(
    (cell) => cell.trim() && (taught.get(cell.trim()) ?? meaningOf(field, cell) ?? null),
  );
}

function fillText(item, field, text) {
  if (text) item[field] = text;
  return text.length <= PLACE_LIMITS[field];
}

function fillIdentity(item, cells, { id, ref }) {
  if (id !== null && cells[id]) {
    const { data } = idSchema.safeParse(readText(cells[id]));
    if (data) item.id = data;
  }
  return ref === null || fillText(item, 'ref', readText(cells[ref]));
}

function hydrantFiller({ columns, flowUnit, spareKindColumn }, choices, warn) {
  const words = { kind: wordReader('kind', choices), status: wordReader('status', choices) };
  const { kind: kindOf, status: statusOf } = words;
  const spareKindOf = readOnce((cell) => meaningOf('kind', cell) ?? null);
  const flowOf = readOnce((cell) => readFlow(cell, flowUnit));
  const { kind: kindAt, status: statusAt, flowLpm: flowAt } = columns;
  function fill(item, cells) {
    const kind = kindAt === null ? '' : kindOf(cells[kindAt]);
    item.kind = kind || spareKindOf(cells[spareKindColumn]);
    if (!item.kind) Object.assign(item, { kind: choices.kind, kindIsGiven: true });
    if (!item.kind) return kind === null ? 'kind_unknown' : 'kind_missing';
    if (!fillIdentity(item, cells, columns)) return 'text_too_long';
    const status = statusAt === null ? '' : statusOf(cells[statusAt]);
    if (status) item.status = status;
    else if (status === null) warn('status_unknown');
    const flow = flowAt === null ? null : flowOf(cells[flowAt]);
    if (flow) item.flowLpm = flow;
    else if (flow !== null) warn('flow_unreadable');
    return null;
  }
  return { fill, words };
}

function addressOf(textOf) {
  const [street, place, number, postcode, town] = ADDRESS_PARTS.map(textOf);
  const given = textOf('address');
  const hasLocality = (town && given.endsWith(town)) || (postcode && given.includes(postcode));
  const first = given || `${street || place} ${number}`.trim();
  return [first, !hasLocality && `${postcode} ${town}`.trim()].filter(Boolean).join(', ');
}

function objectFiller({ columns }, choices, warn) {
  const words = { type: wordReader('type', choices) };
  function fill(item, cells) {
    const textOf = (field) => readText(cells[columns[field]]);
    const fits =
      fillIdentity(item, cells, columns) &&
      fillText(item, 'name', textOf('name')) &&
      fillText(item, 'address', addressOf(textOf)) &&
      fillText(item, 'notes', textOf('notes'));
    if (!fits) return 'text_too_long';
    const type = words.type(cells[columns.type]);
    if (type) item.type = type;
    if (!item.name) warn('name_missing');
    return null;
  }
  return { fill, words };
}

/**
 * `fill(item, cells)` adds the fields that a row holds, and none that it lacks, and returns the
 * reason to skip the row, if any. `words` are the readers of the worded columns.
 */
export const ROW_FILLERS = { hydrants: hydrantFiller, objects: objectFiller };
