import maxBy from 'lodash/maxBy.js';
import Papa from 'papaparse';
import { NEEDS_APOSTROPHE } from './fields.js';
import { checkTableSize } from './limits.js';
import { refusal } from './messages.js';
import { headedTable, HEADER_WITHIN_LINES, scoreAsHeader } from './sheetTable.js';

const DELIMITERS = [',', ';', '\t', '|'];
const EMPTY_ROW_CHARS = `${DELIMITERS.join('')} \n`;
const SLICE_CHARS = 200_000;

function findHeader(text, countNamed) {
  const splits = (line, delimiter) => line.includes(delimiter) || countNamed?.([line]) > 0;
  const lines = text.slice(0, SLICE_CHARS).split('\n', HEADER_WITHIN_LINES);
  const readings = lines.flatMap((line, above) =>
    DELIMITERS.filter((delimiter) => splits(line, delimiter) && !/^sep=/i.test(line)).map(
      (delimiter) => {
        const [cells] = Papa.parse(line, { delimiter }).data;
        return { above, delimiter, score: scoreAsHeader(cells, countNamed) };
      },
    ),
  );
  const { above = 0, delimiter = ',' } = maxBy(readings, 'score') ?? {};
  const offset = lines.slice(0, above).reduce((sum, line) => sum + line.length + 1, 0);
  return { delimiter, offset, line: above + 1 };
}

const withoutApostrophe = (cell) =>
  cell[0] === "'" && NEEDS_APOSTROPHE.test(cell) ? cell.slice(1) : cell;

/** Parses from `start` to a line end that is outside quotes. */
function parseSlice(text, start, delimiter) {
  for (let size = SLICE_CHARS; ; size *= 2) {
    const lineEnd = text.indexOf('\n', start + size);
    const slice = text.slice(start, lineEnd < 0 ? undefined : lineEnd);
    const transform = slice.includes("'") && withoutApostrophe;
    const { data, errors } = Papa.parse(slice, { delimiter, newline: '\n', transform });
    if (lineEnd < 0 || !errors.some(({ code }) => code === 'MissingQuotes'))
      return { slice, data, errors };
  }
}

/** A sheet whose columns were formatted to the bottom is saved with a million empty rows. */
function withoutEmptyEnd(text) {
  let end = text.length;
  while (end > 0 && EMPTY_ROW_CHARS.includes(text[end - 1])) end--;
  const lineEnd = text.indexOf('\n', end);
  return lineEnd < 0 ? text : text.slice(0, lineEnd);
}

/** Yields its progress, and returns `{ headers, rows, lines }` with each row's line in the file. */
export function* csvTable(original, countNamed) {
  const text = withoutEmptyEnd(original.replace(/\r\n?/g, '\n'));
  const header = findHeader(text, countNamed);
  const rows = [];
  const lines = [];
  let { line, offset } = header;
  while (offset < text.length) {
    const { slice, data, errors } = parseSlice(text, offset, header.delimiter);
    const spansLines = slice.includes('"') && slice.split('\n').length > data.length;
    const first = rows.length;
    for (const cells of data) {
      // A row that grew cell by cell holds spare room, which a copy of it does not.
      rows.push(cells.slice());
      lines.push(line);
      line += spansLines ? cells.join('').split('\n').length : 1;
    }
    // A stray quote joins the following lines into one cell, which would silently drop their rows.
    const open = errors.find(
      ({ code, row }) => code === 'MissingQuotes' || data[row].join('').includes('\n'),
    );
    if (open) throw refusal('list_open_quote', { line: lines[first + open.row] });
    checkTableSize(rows.length - 2, 0);
    offset += slice.length + 1;
    yield Math.min(1, offset / text.length);
  }
  return headedTable(rows, lines);
}
