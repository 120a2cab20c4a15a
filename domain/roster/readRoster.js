import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import { judgeFile, refuseUnlessList } from '../library/fileTypes.js';
import { readTable } from '../lists/readTable.js';
import { isBlankRow } from '../lists/sheetTable.js';
import { Problem } from '../Problem.js';
import { userProfile } from '../schemas/accounts.js';
import { NO_COLUMN, ROSTER_FIELDS, ROSTER_ROWS } from './fields.js';
import { columnsOf, countNamedColumns, roleOf, spellName } from './words.js';

// Apart from the two joiners, which some scripts need.
const INVISIBLE = /(?!\u200c|\u200d)\p{Cf}/gu;
const NOTHING = /^([-–—?/.]+|#?n\/?a|null|none|keine?)$/i;
const TOTAL = /^((grand )?total|sum|summe|gesamt|anzahl)[\s\d:]*$/i;

const profile = userProfile.partial({ username: true });

const tidy = (cell = '') => String(cell).replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();
const optional = (cell) => (NOTHING.test(cell) ? '' : cell);

// Beside a column of surnames, "Name" holds either the first name or the whole one.
const wholeName = ({ firstName, name }) =>
  firstName.endsWith(` ${name}`) ? firstName : `${firstName} ${name}`.trim();

function personIn(cells, columns) {
  const typed = mapValues(columns, (at) => tidy(cells[at]));
  const displayName = wholeName(typed);
  if (!spellName(displayName) || TOTAL.test(displayName)) return { fault: 'name_missing' };
  const person = {
    displayName,
    username: optional(typed.username) || undefined,
    email: optional(typed.email).replace(/^mailto:/i, ''),
    role: roleOf(optional(typed.role)),
  };
  const { data, error } = profile.safeParse(person);
  if (data) return data;
  const [field] = error.issues[0].path;
  const fault = field === 'displayName' ? 'name_too_long' : `${field}_invalid`;
  return { fault, displayName: displayName.slice(0, 100) };
}

/** The `people` of a roster, each with its `line` and either a profile or a `fault`. */
export async function readRoster({ bytes, filename, sheet, ...chosen }) {
  if (filename)
    refuseUnlessList(judgeFile({ name: filename, sizeBytes: bytes.length, head: bytes }));
  const table = await readTable(bytes, { sheet, countNamed: countNamedColumns });
  const { headers, rows, lines } = table;
  const columns = mapValues({ ...columnsOf(headers), ...pick(chosen, ROSTER_FIELDS) }, (at) =>
    at < headers.length ? at : NO_COLUMN,
  );
  const textOf = (cells) => cells.map(tidy).join('\n').trim().toLowerCase();
  const filled = rows.flatMap((cells, at) => (isBlankRow(cells) ? [] : { cells, line: lines[at] }));
  if (filled.length > ROSTER_ROWS) {
    const message = `A roster can have up to ${ROSTER_ROWS} rows. Split the file.`;
    throw new Problem('roster_too_large', message, { rows: ROSTER_ROWS });
  }

  function read(cells) {
    // A typed list of names has no quotes around "Müller, Jan".
    if (headers.length === 1) return personIn([cells.filter(Boolean).join(',')], columns);
    if (!isBlankRow(cells.slice(headers.length))) return { fault: 'extra_cells' };
    return personIn(cells, columns);
  }
  const people = filled
    .map(({ cells, line }) => ({ line, row: textOf(cells), ...read(cells) }))
    .filter(({ row }) => row !== textOf(headers));
  return { ...pick(table, 'sheet', 'sheets', 'needsSheet'), headers, columns, people };
}
