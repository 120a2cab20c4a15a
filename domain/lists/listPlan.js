import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { orderShownBy } from '../days.js';
import { readNumber } from '../readNumber.js';
import { columnsNamed } from './columnNames.js';
import { ADDRESS_PARTS, LIST_FIELDS } from './fields.js';
import { refusal } from './messages.js';
import { flowUnitIn, namesVolume } from './numbers.js';
import { planPosition } from './positionPlan.js';
import { meaningOf } from './words.js';

const SAMPLE_ROWS = 200;

const sampleOf = ({ rows }, column) =>
  rows
    .slice(0, SAMPLE_ROWS)
    .map((cells) => cells[column])
    .filter(Boolean);

// GIS programs add an "Id" to a new layer, which nobody fills: it holds 0, or 0 and 1.
const tellsRowsApart = (cells) =>
  cells.length === 0 || 4 * uniq(cells.filter((cell) => cell !== '0')).length >= cells.length;

const holdsCodes = (cells) =>
  cells.length > 0 && cells.every((cell) => /^[A-Z]{0,3}[\d ./-]+$/.test(cell));

function findNumbers(table, named) {
  const { headers } = table;
  // Waypoints and placemarks have no column for a number but their name.
  const labels = table.sheets && table.geometryColumn === 0 ? [headers.indexOf('name')] : [];
  const isNumbered = (at) =>
    at >= 0 && sampleOf(table, at).every((cell) => /^\D{0,12}\d.{0,20}$/.test(cell));
  return [...named, ...labels.filter(isNumbered)].filter(
    (at) => headers[at] === 'ref' || tellsRowsApart(sampleOf(table, at)),
  );
}

/** The columns that could hold `field`: by name, and then by what is in them. */
function findColumns(field, table) {
  const { headers } = table;
  const named = columnsNamed(field, headers).map(({ column }) => column);
  const isCoded = (at) => holdsCodes(sampleOf(table, at));
  if (field === 'ref') return findNumbers(table, named);
  if (field === 'street' || field === 'town') return named.filter((at) => !isCoded(at));
  if (field === 'name' || field === 'type') return sortBy(named, isCoded);
  // Beside the nominal width, a waterworks lists measured ones and columns that it never filled.
  if (field === 'diameterMm')
    return sortBy(
      named,
      (at) => -sampleOf(table, at).filter((cell) => /^\D*[1-9]\d*\D*$/.test(cell)).length,
    );
  if (field === 'flowLpm') return named.filter((at) => !namesVolume(headers[at]));
  if (field !== 'kind' && field !== 'status') return named;
  return sortBy(named, (at) => !uniq(sampleOf(table, at)).some((cell) => meaningOf(field, cell)));
}

/** Whether a table lists hydrants or objects, for a file that was picked without saying so. */
export function collectionOf(table) {
  const cellsOf = (field) => sampleOf(table, findColumns(field, table)[0]);
  const mostly = (cells, fits) => 2 * cells.filter(fits).length > cells.length;
  const namesHydrant = (cell) => meaningOf('kind', cell) || /hydrant/i.test(cell);
  const names = cellsOf('name');
  const listsHydrants =
    !names.length ||
    holdsCodes(names) ||
    mostly(names, namesHydrant) ||
    mostly(cellsOf('kind'), namesHydrant) ||
    table.headers.some(flowUnitIn);
  return listsHydrants ? 'hydrants' : 'objects';
}

/** One date such as 31/05/2024 shows how the column's others are written. */
function dateOrderOf({ rows }, column) {
  if (column == null) return undefined;
  const orders = uniq(uniq(rows.map((cells) => cells[column] ?? '')).map(orderShownBy)).filter(
    Boolean,
  );
  return orders.length === 1 ? orders[0] : undefined;
}

function askFlowUnit({ rows, lines }, column) {
  const at = rows.findIndex(
    (cells) => readNumber(cells[column]?.split(/[-–](?=[\d\s.,]+$)/)[0] ?? '') > 0,
  );
  return at < 0
    ? undefined
    : refusal('list_needs_flow_unit', { line: lines[at], example: rows[at][column] });
}

/** How a table will be read: what was found in it, with the admin's `choices` laid over that. */
export function planList(table, { collection, choices, isHome }) {
  const fields = [
    'id',
    ...LIST_FIELDS[collection],
    ...(collection === 'objects' ? [...ADDRESS_PARTS, 'phone'] : []),
  ];
  const { missing, ...position } = planPosition(table, choices, isHome);
  const columns = {
    ...Object.fromEntries(fields.map((field) => [field, findColumns(field, table)[0] ?? null])),
    ...position.columns,
  };

  if (collection === 'objects' && columns.name === null) missing.push('name');
  if (collection === 'hydrants' && columns.kind === null && !choices.kind) missing.push('kind');
  const statedUnit = choices.flowUnit ?? flowUnitIn(table.headers[columns.flowLpm] ?? '');
  function openQuestion() {
    if (table.needsSheet) return refusal('list_needs_sheet', { sheets: table.sheets.join(', ') });
    if (missing.length) return refusal('list_missing_column', { columns: missing.join(', ') });
    const doubtsUnit = position.american && !statedUnit && columns.flowLpm != null;
    return position.question ?? (doubtsUnit ? askFlowUnit(table, columns.flowLpm) : undefined);
  }
  return {
    warnings: [],
    ...position,
    columns,
    headers: table.headers,
    missing,
    // OpenStreetMap tags a hydrant's kind in one column, and a cistern or pond in another.
    spareKindColumn: table.headers.indexOf('emergency'),
    flowUnit: statedUnit ?? 'lpm',
    flowUnitStated: Boolean(statedUnit),
    dateOrder: choices.dateOrder ?? dateOrderOf(table, columns.inspectedOn),
    question: openQuestion(),
  };
}
