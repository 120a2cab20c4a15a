import { distanceM } from '../geo.js';
import { numberKey, wordsOf } from './words.js';

// A city has few streets and many numbers, so a street's houses stay one string until they are
// asked for: ";key|north|east|postcode|label" for each, in rising order. North and east are steps
// from the street's own point, the postcode is a place in the street's list, and the label is
// left out where it equals the key.

/** A step is about a metre. */
export const STEPS_PER_DEGREE = 100_000;
export const toSteps = (degrees) => Math.round(degrees * STEPS_PER_DEGREE);

/** Two points this close are one address, mapped as a building and as its entrance. */
export const SAME_HOUSE_M = 150;

const PLAIN = /^\d+[a-z]?$/;
const RANGE = /^(\d+) ?[-–] ?(\d+)$/;
const LONGEST_RANGE = 20;

/** "12;14" names two houses, and "12-16" also answers to 12, 14 and 16. */
export function labelsOf(number) {
  return number.split(/[;,|]/).flatMap((part) => {
    const label = part.trim();
    const [, low, high] = RANGE.exec(label)?.map(Number) ?? [];
    const span = high - low;
    if (!(span > 0 && span <= LONGEST_RANGE && span % 2 === 0)) return label;
    return [label, ...Array.from({ length: span / 2 + 1 }, (_, step) => String(low + 2 * step))];
  });
}

export function packHouses(addresses, origin, postcodes) {
  const [north, east] = [toSteps(origin.lat), toSteps(origin.lon)];
  const houses = new Map();
  function add(key, label, address, replaces) {
    const { lat, lon, postcode } = address;
    // A number that a street has in two places is kept twice, so that neither is taken for sure.
    let slot = key;
    while (houses.has(slot) && distanceM(houses.get(slot).address, address) > SAME_HOUSE_M)
      slot += '+';
    if (!replaces && houses.has(slot)) return;
    const text = `;${key}|${toSteps(lat) - north}|${toSteps(lon) - east}|${postcode ? postcodes.indexOf(postcode) : ''}`;
    houses.set(slot, {
      key,
      address,
      order: parseInt(key, 10) || 0,
      text: label === key ? text : `${text}|${label}`,
    });
  }
  for (const address of addresses) {
    if (PLAIN.test(address.number)) add(address.number, address.number, address, true);
    else {
      for (const label of labelsOf(address.number)) {
        const key = numberKey(wordsOf(label));
        if (key) add(key, label, address, false);
      }
    }
  }
  return [...houses.values()]
    .sort((a, b) => a.order - b.order || (a.key < b.key ? -1 : 1))
    .map((house) => house.text)
    .join('');
}

export const hasHouse = (packed, key) => packed.includes(`;${key}|`);

export function hasLongerHouse(packed, key) {
  const first = packed.indexOf(`;${key}`);
  return (
    first >= 0 && (packed[first + key.length + 1] !== '|' || packed.includes(`;${key}`, first + 1))
  );
}

/** Up to `most` houses whose keys begin with `start`. A closing "|" asks for that key alone. */
export function unpackHouses(packed, start = '', most = Infinity) {
  const houses = [];
  for (
    let at = packed.indexOf(`;${start}`);
    at >= 0 && houses.length < most;
    at = packed.indexOf(`;${start}`, at + 1)
  ) {
    const end = packed.indexOf(';', at + 1);
    const fields = packed.slice(at + 1, end < 0 ? undefined : end).split('|');
    houses.push({
      key: fields[0],
      north: +fields[1],
      east: +fields[2],
      postcode: fields[3],
      number: fields[4] ?? fields[0],
    });
  }
  return houses;
}
