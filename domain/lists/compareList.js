import isEmpty from 'lodash/isEmpty.js';
import { bboxContains, bboxOf, distanceM } from '../geo.js';
import { findDeletedByHand } from './deletedByHand.js';
import { listChange, removalOf } from './listChange.js';
import { matchList, SAME_SPOT_M } from './matchList.js';

/**
 * What importing `items` does to the `stored` and `deleted` places. The admin's `decisions` are:
 * - `overwrite`: the list also replaces what people have set, and adds what they have deleted
 * - `moves`: for a place's id, or for `all`, whether it moves to a distant row of its name or number
 * - `remove`: which of the absent places go, 'absent' or 'absentInArea'
 *
 * Yields its progress. Returns the `added` rows and the `changes` to send, and for the preview the
 * count of `unchanged` rows, the places that are `absent`, `absentInArea` and `removed`, and as
 * `{ place, values }` those `changed`, `moved`, `kept` as people set them, and `distant`.
 */
export function* compareList(collection, items, stored, decisions = {}, deleted = []) {
  const { overwrite, moves, remove } = decisions;
  const matched = yield* matchList(items, stored);
  const unlisted = new Map(stored.map((place) => [place.id, place]));
  const found = { added: [], changed: [], moved: [], kept: [], distant: [], unchanged: 0 };
  const changes = [];

  function placeOf(at) {
    const place = unlisted.get(matched.distant.get(at));
    if (!place) return unlisted.get(matched.ids[at]);
    const isMoved = moves?.[place.id] ?? moves?.all;
    found.distant.push({ place, values: items[at], isMoved });
    return isMoved && place;
  }

  function compare(place, row) {
    const { change, kept } = listChange(collection, place, row, { overwrite });
    const values = change?.set;
    unlisted.delete(place.id);
    if (change) changes.push(change);
    if (kept) found.kept.push({ place, values: kept });
    if (isEmpty(values)) found.unchanged++;
    else if (distanceM(place, { ...place, ...values }) > SAME_SPOT_M)
      found.moved.push({ place, values });
    else found.changed.push({ place, values });
  }

  for (const [at, row] of items.entries()) {
    const place = placeOf(at);
    if (place) compare(place, row);
    else found.added.push(row);
    if (at % 1000 === 0) yield at / items.length;
  }

  const gone = yield* findDeletedByHand(collection, found.added, deleted);
  for (const place of gone.values()) found.kept.push({ place, values: {} });
  if (!overwrite) found.added = found.added.filter((row) => !gone.has(row));

  const absent = items.length > 0 ? [...unlisted.values()] : [];
  const area = absent.length > 0 && bboxOf(items);
  const missing = { absent, absentInArea: absent.filter((place) => bboxContains(area, place)) };
  const removed = missing[remove] ?? [];
  return { ...found, ...missing, removed, changes: changes.concat(removed.map(removalOf)) };
}
