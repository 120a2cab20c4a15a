import { readDay } from '../days.js';
import { id as idSchema, storable } from '../schemas/fields.js';
import { PLACE_LIMITS } from '../schemas/places.js';
import { isAscii } from '../text.js';
import { ADDRESS_PARTS } from './fields.js';
import { readDiameter, readPressure } from './hydrantCells.js';
import { NOT_KNOWN, readFlow } from './numbers.js';
import { fillPreplan } from './preplanCells.js';
import { meaningOf } from './words.js';

const readText = (cell = '') => (isAscii(cell) ? cell : storable(cell)).trim();

/** Lists repeat a few values many times, so each different cell is read once. */
function readOnce(read) {
  const cache = new Map();
  function lookUp(cell = '') {
    let value = cache.get(cell);
    if (value === undefined) cache.set(cell, (value = read(cell)));
    return value;
  }
  return Object.assign(lookUp, { cache });
}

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

const amountOr = (warning, amount) => (Number.isNaN(amount) ? { warning } : { value: amount });

/** A hydrant's details. Each gives `{ value }`, or a `{ warning }`: none is worth losing the row. */
const DETAILS = {
  flowLpm: (cell, { flowUnit }) => amountOr('flow_unreadable', readFlow(cell, flowUnit)),
  diameterMm: (cell, { american }, header) =>
    amountOr('diameter_unreadable', readDiameter(cell, header, american)),
  pressureBar: (cell, { american }, header) =>
    amountOr('pressure_unreadable', readPressure(cell, header, american)),
  inspectedOn(cell, { dateOrder }) {
    if (NOT_KNOWN.test(cell.trim())) return {};
    const { day, problem } = readDay(cell, dateOrder);
    return { value: day, warning: problem && `date_${problem}` };
  },
  notes(cell) {
    const value = readText(cell);
    return value.length > PLACE_LIMITS.notes ? { warning: 'notes_too_long' } : { value };
  },
};

function hydrantFiller(plan, choices, warn) {
  const { columns, headers, spareKindColumn } = plan;
  const words = { kind: wordReader('kind', choices), status: wordReader('status', choices) };
  const { kind: kindOf, status: statusOf } = words;
  const spareKindOf = readOnce((cell) => meaningOf('kind', cell) ?? null);
  const details = Object.entries(DETAILS)
    .filter(([field]) => columns[field] !== null)
    .map(([field, read]) => {
      const column = columns[field];
      return { field, column, read: readOnce((cell) => read(cell, plan, headers[column])) };
    });
  const { kind: kindAt, status: statusAt } = columns;
  function fill(item, cells) {
    const kind = kindAt === null ? '' : kindOf(cells[kindAt]);
    item.kind = kind || spareKindOf(cells[spareKindColumn]);
    if (!item.kind) Object.assign(item, { kind: choices.kind, kindIsGiven: true });
    if (!item.kind) return kind === null ? 'kind_unknown' : 'kind_missing';
    if (!fillIdentity(item, cells, columns)) return 'text_too_long';
    const status = statusAt === null ? '' : statusOf(cells[statusAt]);
    if (status) item.status = status;
    else if (status === null) warn('status_unknown');
    for (const { field, column, read } of details) {
      const { value, warning } = read(cells[column]);
      if (value) item[field] = value;
      else if (warning) warn(warning);
    }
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
      fillText(item, 'notes', textOf('notes')) &&
      fillPreplan(item, textOf, warn);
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
