import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import { bboxOf, flatRulerAt } from '../geo.js';
import { rowsBy } from './addressTable.js';
import { nameKey } from './words.js';

// The widest gap within one street: where both sides name the same town, and where one names none.
const SAME_TOWN_M = 3000;
const NO_TOWN_M = 1000;

const gapM = ({ box, measure }, { lat, lon }) =>
  measure(Math.max(0, box[1] - lat, lat - box[3]), Math.max(0, box[0] - lon, lon - box[2]));

function addToNearestStreet(streets, address) {
  const { lat, lon, town } = address;
  let [home, least] = [null, Infinity];
  for (const street of streets) {
    if (town && street.town !== town) continue;
    const gap = gapM(street, address);
    if (gap < least) {
      home = street;
      least = gap;
    }
  }
  if (least > (town ? SAME_TOWN_M : NO_TOWN_M)) {
    streets.push({
      town: town || '',
      box: [lon, lat, lon, lat],
      measure: flatRulerAt(lat),
      addresses: [address],
    });
    return;
  }
  const { box } = home;
  box[0] = Math.min(box[0], lon);
  box[1] = Math.min(box[1], lat);
  box[2] = Math.max(box[2], lon);
  box[3] = Math.max(box[3], lat);
  home.addresses.push(address);
}

function splitByPlace(addresses, name) {
  const [west, south, east, north] = bboxOf(addresses);
  const along = east - west > north - south ? 'lon' : 'lat';
  addresses.sort((a, b) => a[along] - b[along]);
  const streets = [];
  for (const address of addresses) if (address.town) addToNearestStreet(streets, address);
  for (const address of addresses) if (!address.town) addToNearestStreet(streets, address);
  return streets.map((street) => ({ ...street, name }));
}

/** Yields `{ name, town, addresses }` for each street. Every village has its own Church Street. */
export function* groupStreets(addresses) {
  const byName = rowsBy(addresses, ({ street }) => street);
  for (const names of Object.values(groupBy([...byName.keys()].filter(Boolean), nameKey))) {
    const rows = [].concat(...names.map((name) => byName.get(name)));
    yield* splitByPlace(
      rows.map((row) => addresses.at(row)),
      maxBy(names, 'length'),
    );
  }
}
