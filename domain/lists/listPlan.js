import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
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

/** The columns that could hold `field`: by name, and then by what is in them. */
function findColumns(field, table) {
  const { headers } = table;
  const named = columnsNamed(field, headers).map(({ column }) => column);
  if (field === 'ref')
    return named.filter((at) => headers[at] === 'ref' || tellsRowsApart(sampleOf(table, at)));
  if (field === 'flowLpm') return named.filter((at) => !namesVolume(headers[at]));
  if (field !== 'kind' && field !== 'status') return named;
  return sortBy(named, (at) => !uniq(sampleOf(table, at)).some((cell) => meaningOf(field, cell)));
}

/** How a table will be read: what was found in it, with the admin's `choices` laid over that. */
export function planList(table, { collection, choices, isHome }) {
  const fields = [
    'id',
    ...LIST_FIELDS[collection],
    ...(collection === 'objects' ? ADDRESS_PARTS : []),
  ];
  const { missing, ...position } = planPosition(table, choices, isHome);
  const columns = {
    ...Object.fromEntries(fields.map((field) => [field, findColumns(field, table)[0] ?? null])),
    ...position.columns,
  };

  if (collection === 'objects' && columns.name === null) missing.push('name');
  if (collection === 'hydrants' && columns.kind === null && !choices.kind) missing.push('kind');
  const statedUnit = choices.flowUnit ?? flowUnitIn(table.headers[columns.flowLpm] ?? '');
  return {
    warnings: [],
    ...position,
    columns,
    missing,
    // OpenStreetMap tags a hydrant's kind in one column, and a cistern or pond in another.
    spareKindColumn: table.headers.indexOf('emergency'),
    flowUnit: statedUnit ?? 'lpm',
    flowUnitStated: Boolean(statedUnit),
    question: missing.length
      ? refusal('list_missing_column', { columns: missing.join(', ') })
      : position.question,
  };
}
