import { distanceM } from '../geo.js';
import { readDispatch } from './dispatch/readDispatch.js';
import { findPosition } from './findPosition.js';
import { SAME_HOUSE_M } from './houses.js';
import { createRepeatCheck } from './repeats.js';
import { searchPlaces } from './searchPlaces.js';

const MOST_CANDIDATES = 8;
const SAME_SPOT_M = 60;

/** The one place that all `sure` results mean, if there is one. */
function agreed(sure) {
  const [first] = sure;
  const withinM = first?.kind === 'address' ? SAME_HOUSE_M : SAME_SPOT_M;
  return first && sure.every((other) => distanceM(first, other) <= withinM) ? first : null;
}

/**
 * Places dispatch's words, from the same `indexes` and `origin` as `searchPlaces`. A guess would
 * send a crew to the wrong door, so `place` is null unless the words name one spot in full; the
 * `candidates` are then for a person to choose from. Both are search results. `object` is the
 * record that the words name by its name, number or address, or null.
 */
export function placeText(indexes, text, origin) {
  const position = findPosition(text, indexes.grid, origin);
  if (position) return { place: position, object: null, candidates: [] };

  const { sure, doubtful } = readDispatch(indexes, text);
  const place = agreed(sure);
  if (place) {
    const objects = sure.filter(({ record }) => record);
    return { place, object: objects.length === 1 ? objects[0].record : null, candidates: [] };
  }
  const isRepeat = createRepeatCheck();
  const candidates = (
    sure.length ? sure : withSimilar(doubtful, searchPlaces(indexes, text, origin))
  )
    .filter((result) => result.kind !== 'hydrant' && !isRepeat(result))
    .slice(0, Math.max(MOST_CANDIDATES, Math.min(sure.length, 3 * MOST_CANDIDATES)));
  return { place: null, object: null, candidates };
}

/** Adds what search finds with a typo or a name cut short, which may use more of the words. */
function withSimilar(doubtful, found) {
  const complete = found.filter(({ unused }) => !unused);
  return [
    ...doubtful.filter(({ unused }) => !unused),
    ...complete,
    ...(doubtful.length ? doubtful : found),
  ];
}
