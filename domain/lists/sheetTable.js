import maxBy from 'lodash/maxBy.js';
import { countFieldNames } from './columnNames.js';
import { checkTableSize } from './limits.js';
import { flowUnitIn } from './numbers.js';

export const HEADER_WITHIN_LINES = 25;
const UNIT = /^\s*([([].*[)\]]|°.?|deg(rees)?|grad|[kcm]?m|%|-|bar|psi|wgs ?84)\s*$/i;

export const isBlankRow = (cells) => cells.join('').trim() === '';

/**
 * The header is the early row that names the most fields or, failing that, has the most words.
 * `countNamed(cells)` knows the fields of a table that is no list of places, and may have only one.
 */
export function scoreAsHeader(cells, countNamed) {
  checkTableSize(0, cells.length);
  const words = cells.filter((cell) => Number.isNaN(Number(cell)));
  const named = (countNamed ?? countFieldNames)(words);
  return (countNamed || named > 1 ? named * 1000 : 0) + words.length;
}

const isUnitRow = (cells) =>
  !cells.some((cell) => /\d[.,]\d|\d{3}/.test(cell)) &&
  cells.some((cell) => UNIT.test(cell) || flowUnitIn(cell));

/** Rows that start with their header, as a table. A row of units below it joins the header. */
export function headedTable(rows, lines) {
  const [names = [], second = []] = rows;
  const units = isUnitRow(second) ? second : [];
  const headers = names.map((name, at) =>
    units[at]?.trim() ? `${name.trim()} (${units[at].trim()})` : name.trim(),
  );
  const body = units.length ? 2 : 1;
  return { headers, rows: rows.slice(body), lines: lines.slice(body) };
}

/** A spreadsheet's cells as a table, whose lines are the sheet's row numbers. */
export function sheetTable(cells, countNamed) {
  const score = (row) => scoreAsHeader(row, countNamed);
  const above = cells.indexOf(maxBy(cells.slice(0, HEADER_WITHIN_LINES), score));
  const rows = cells.slice(above);
  checkTableSize(rows.length - 2, 0);
  return headedTable(
    rows,
    rows.map((_, at) => above + at + 1),
  );
}
