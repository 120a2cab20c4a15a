import { around } from 'geokdbush';
import { distanceM } from '../geo.js';
import { indexPoints } from '../nearest.js';

// Two exports of one survey differ by rounding and datum, which stays under this.
const SAME_SPOT_M = 3;
const MOVED_M = 50;

const DEFAULTS = {
  hydrants: () => ({
    flowLpm: null,
    status: 'unknown',
    ref: '',
    diameterMm: null,
    pressureBar: null,
    inspectedOn: null,
    notes: null,
  }),
  objects: ({ address, lat, lon }) => ({
    name: address?.slice(0, 200) ?? `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
    type: 'other',
    address: '',
    notes: '',
    documentIds: [],
    ref: '',
  }),
};

const labelOf = (place) => place.ref || place.name || '';

// Several objects can share one building, so another name there is another object.
const fitsName = (item, place) => !item.name || item.name === place.name;

const isTwin = (item, place) =>
  item.lat === place.lat && item.lon === place.lon && fitsName(item, place);

/** The places by label, without the labels that several share. */
function byUniqueLabel(places) {
  const found = new Map();
  for (const place of places) found.set(labelOf(place), found.has(labelOf(place)) ? null : place);
  found.delete('');
  return found;
}

function createSpotSearch(stored) {
  const index = indexPoints(stored);
  // A geocoder can put thousands of rows on one spot. Checking the name first keeps that linear.
  const names = new Set(stored.map(({ name }) => name));
  return ({ lon, lat, name }, accept) =>
    (!name || names.has(name)) &&
    stored[around(index, lon, lat, 1, SAME_SPOT_M / 1000, (at) => accept(stored[at]))[0]];
}

/** Pairs rows with stored places, the surest evidence first, and no place twice. */
function* pairUp(items, stored) {
  const pairs = new Map();
  if (!stored.length) return pairs;
  const taken = new Set();
  const isFree = (place) => !taken.has(place);
  function* pairBy(find) {
    for (const [at, item] of items.entries()) {
      const place = pairs.has(item) ? null : find(item);
      if (place && isFree(place)) taken.add(pairs.set(item, place).get(item));
      if (at % 1000 === 0) yield pairs.size / items.length;
    }
  }
  const byId = new Map(stored.map((place) => [place.id, place]));
  const [storedByLabel, itemsByLabel] = [stored, items].map(byUniqueLabel);
  const namesake = (item) => itemsByLabel.get(labelOf(item)) && storedByLabel.get(labelOf(item));
  const namesakeWithin = (metres) => (item) => {
    const place = namesake(item);
    return place && distanceM(item, place) <= metres ? place : null;
  };

  // A row copied in a spreadsheet repeats an id, so the row still at that place is matched first.
  yield* pairBy((item) => {
    const place = byId.get(item.id);
    return place && fitsName(item, place) && distanceM(item, place) <= SAME_SPOT_M && place;
  });
  yield* pairBy((item) => byId.get(item.id));
  yield* pairBy(namesakeWithin(SAME_SPOT_M));
  const atSpot = createSpotSearch(stored.filter(isFree));
  yield* pairBy((item) => atSpot(item, (place) => isFree(place) && isTwin(item, place)));
  yield* pairBy((item) => atSpot(item, (place) => isFree(place) && fitsName(item, place)));

  // Two waterworks may both count from 1. A label follows a place any distance only when most of
  // the list's labels are already where the list says.
  const labelled = items.filter(namesake);
  const inPlace = labelled.filter((item) => pairs.get(item) === namesake(item));
  yield* pairBy(namesakeWithin(2 * inPlace.length >= labelled.length ? Infinity : MOVED_M));
  return pairs;
}

/**
 * What importing `items` does to the `stored` places. Yields its progress, and returns `added`
 * (whole records) and `changed` (an id with the fields that the list holds).
 */
export function* mergeList(collection, items, stored, nextId) {
  const pairs = yield* pairUp(items, stored);
  const added = [];
  const changed = [];
  for (const [at, row] of items.entries()) {
    const place = pairs.get(row);
    const { kindIsGiven, ...item } = row;
    // A kind that the admin gave for the whole file must not undo a correction on the map.
    if (place && kindIsGiven) item.kind = place.kind;
    const differs = (field) => field !== 'id' && item[field] !== place[field];
    if (!place) added.push({ ...DEFAULTS[collection](item), ...item, id: nextId(item) });
    else if (Object.keys(item).some(differs)) changed.push({ ...item, id: place.id });
    if (at % 1000 === 0) yield 1;
  }
  return { added, changed };
}
