import { parseCoordinates } from '../coordinates.js';
import { parseMapLink } from '../mapLink.js';
import { parseNationalGrid } from '../nationalGrid.js';

/** The position that a text gives as coordinates, in the organization's `grid` or as a map link. */
export function findPosition(text, grid, origin) {
  if (!/\d\D+\d|\d{6}/.test(text)) return null;
  const point =
    parseMapLink(text) ?? (grid && parseNationalGrid(text, grid, origin)) ?? parseCoordinates(text);
  return point && { kind: 'coordinates', ...point };
}
