import { parseAngle } from '../coordinates.js';
import { readNumber } from '../readNumber.js';
import { readPositionCell } from './positionCell.js';
import { projectorFor } from './projections.js';

// A spreadsheet takes 7.92 for a date, or 47.97553 for a number with thousands marks.
const MANGLED = /^\s*(\d+[./-]\d+[./-]\d+|\d+\.?[ -]?[a-zä]{3}\b|[a-zä]{3}[ -]\d+\s*$|#)/i;

const isBlank = (cell) => cell === undefined || (typeof cell === 'string' && cell.trim() === '');

function readAxis(cell) {
  if (isBlank(cell)) return NaN;
  const number = readNumber(cell);
  return Number.isNaN(number) ? (parseAngle(cell) ?? NaN) : number;
}

function whyUnreadable(latCell, lonCell) {
  if (isBlank(latCell)) return isBlank(lonCell) ? 'position_missing' : 'lat_missing';
  if (isBlank(lonCell)) return 'lon_missing';
  const mangled = [latCell, lonCell].some((cell) => typeof cell === 'string' && MANGLED.test(cell));
  return mangled ? 'position_mangled' : 'position_unreadable';
}

/** A function from a row's cells to a new `{ lat, lon }`, or to the reason that it has none. */
export function createPositionReader({ columns, swap, epsg }) {
  const { position } = columns;
  const inOneCell = position != null;
  const latAt = position ?? columns.lat;
  const lonAt = position ?? columns.lon;
  const project = epsg ? projectorFor(epsg) : null;
  return (cells) => {
    let x;
    let y;
    if (inOneCell) {
      [x, y] = readPositionCell(cells[position]);
    } else {
      x = +cells[lonAt] || readAxis(cells[lonAt]);
      y = +cells[latAt] || readAxis(cells[latAt]);
    }
    let lon = swap ? y : x;
    let lat = swap ? x : y;
    // Exports write a position that nobody surveyed as zero.
    if (lon === 0 && lat === 0) return 'position_missing';
    if (project && Number.isFinite(x + y)) [lon, lat] = project([lon, lat]);
    if (lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180) return { lat, lon };
    if (!Number.isFinite(x + y)) return whyUnreadable(cells[latAt], cells[lonAt]);
    return !project && Math.max(Math.abs(x), Math.abs(y)) > 1000
      ? 'position_mangled'
      : 'position_out_of_range';
  };
}
