import { refusal } from './messages.js';

export const MAX_ROWS = 200_000;
const MAX_COLUMNS = 1000;

export function checkTableSize(rows, columns) {
  if (rows > MAX_ROWS || columns > MAX_COLUMNS) {
    throw refusal('list_too_large', { rows: MAX_ROWS, columns: MAX_COLUMNS });
  }
}
