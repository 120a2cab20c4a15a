import { isRepeated } from './listChange.js';
import { matchList } from './matchList.js';

/** What an import or its undo removes bears the time of that import. */
const isDeletedByHand = ({ updatedAt, fromList }) => updatedAt > fromList?.at;

/**
 * Of the `rows` that have no place, finds those that only repeat what a list said of a place which
 * a person has deleted since. Yields its progress, and returns a map from each such row to that
 * place. A row with an id comes from an export, which is how an admin brings a place back.
 */
export function* findDeletedByHand(collection, rows, deleted) {
  const places = new Map(deleted.filter(isDeletedByHand).map((place) => [place.id, place]));
  const { ids } = yield* matchList(rows, [...places.values()]);
  const found = new Map();
  ids.forEach((id, at) => {
    const [row, place] = [rows[at], places.get(id)];
    if (!row.id && isRepeated(collection, place, row)) found.set(row, place);
  });
  return found;
}
