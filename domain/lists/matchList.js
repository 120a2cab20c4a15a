import { around } from 'geokdbush';
import minBy from 'lodash/minBy.js';
import { distanceM } from '../geo.js';
import { indexPoints } from '../nearest.js';

// Two exports of one survey differ by rounding and datum, which stays under this.
export const SAME_SPOT_M = 3;
export const FURTHEST_MOVE_M = 50;
// A label that more places share, such as "Barn", tells nothing about which one is meant.
const MOST_NAMESAKES = 20;
const IDENTITY = ['lat', 'lon', 'ref', 'name'];

const labelOf = (place) => place.ref || place.name || '';

// Several objects can share one building, so another name there is another object.
const fitsName = (item, place) => !item.name || item.name === place.name;

const isTwin = (item, place) =>
  item.lat === place.lat && item.lon === place.lon && fitsName(item, place);

/** A place that somebody has moved or renamed is also found as its list knows it. */
function asListed(place) {
  const { values = {} } = place.fromList ?? {};
  const differs = IDENTITY.some((field) => field in values && values[field] !== place[field]);
  return differs ? { ...place, ...values } : [];
}

/** Gives the places that have a row's label, unless another row has it too. */
function createLabelSearch(items, places) {
  const found = new Map();
  for (const item of items) found.set(labelOf(item), found.has(labelOf(item)) ? null : []);
  found.delete('');
  for (const place of places) {
    const others = found.get(labelOf(place));
    if (others) found.set(labelOf(place), others.length < MOST_NAMESAKES && others.concat(place));
  }
  return (item) => found.get(labelOf(item)) || [];
}

function createSpotSearch(stored) {
  const index = indexPoints(stored);
  // A geocoder can put thousands of rows on one spot. Checking the name first keeps that linear.
  const names = new Set(stored.map(({ name }) => name));
  return ({ lon, lat, name }, accept) =>
    (!name || names.has(name)) &&
    stored[around(index, lon, lat, 1, SAME_SPOT_M / 1000, (at) => accept(stored[at]))[0]];
}

/**
 * Pairs rows with stored places, the surest evidence first, and no place twice. Yields its progress,
 * and returns `ids`, with the id of each row's place, and `distant`, which maps the index of a row
 * without a place to the id of a namesake that is too far away to be taken for it.
 */
export function* matchList(items, stored) {
  const ids = new Array(items.length);
  const distant = new Map();
  if (!stored.length) return { ids, distant };

  const taken = new Set();
  const isFree = ({ id }) => !taken.has(id);
  function* pairBy(find, pair = (at, id) => (ids[at] = id)) {
    for (let at = 0; at < items.length; at++) {
      const place = !ids[at] && find(items[at]);
      if (place && isFree(place)) {
        taken.add(place.id);
        pair(at, place.id);
      }
      if (at % 1000 === 0) yield taken.size / items.length;
    }
  }

  if (items.some(({ id }) => id)) {
    const byId = new Map(stored.map((place) => [place.id, place]));
    // A row copied in a spreadsheet repeats an id, so the row still at that place is matched first.
    yield* pairBy((item) => {
      const place = byId.get(item.id);
      return place && fitsName(item, place) && distanceM(item, place) <= SAME_SPOT_M && place;
    });
    yield* pairBy((item) => byId.get(item.id));
  }

  const places = stored.concat(stored.flatMap(asListed));
  const namesakesOf = createLabelSearch(items, places);
  const namesakeWithin = (metres) => (item) => {
    const place = minBy(namesakesOf(item).filter(isFree), (each) => distanceM(item, each));
    return place && distanceM(item, place) <= metres && place;
  };
  yield* pairBy(namesakeWithin(SAME_SPOT_M));
  const atSpot = createSpotSearch(places.filter(isFree));
  yield* pairBy((item) => atSpot(item, (place) => isFree(place) && isTwin(item, place)));
  yield* pairBy((item) => atSpot(item, (place) => isFree(place) && fitsName(item, place)));
  yield* pairBy(namesakeWithin(FURTHEST_MOVE_M));
  yield* pairBy(namesakeWithin(Infinity), (at, id) => distant.set(at, id));
  return { ids, distant };
}
