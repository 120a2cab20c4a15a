import { Problem } from '../Problem.js';
import { STEPS_PER_DEGREE } from './houses.js';

/** Devices refuse any other version, so what they can do without is added as optional keys. */
export const ADDRESS_INDEX_VERSION = 1;

/** An address book is a parsed address index. One written by 1.0 has no places or junctions. */
export function openAddressBook(json) {
  const book = JSON.parse(json);
  if (book.version !== ADDRESS_INDEX_VERSION) {
    throw new Problem('address_index_version', `Address index version ${book.version} is unknown`);
  }
  book.placeTerms ??= { terms: [], starts: [0], postings: [] };
  return book;
}

function resultAt(kind, title, town, postcode, north, east) {
  const place = town === title ? '' : town;
  const locality = postcode && place ? `${postcode} ${place}` : postcode || place;
  return {
    kind,
    title,
    locality,
    label: locality ? `${title}, ${locality}` : title,
    lat: north / STEPS_PER_DEGREE,
    lon: east / STEPS_PER_DEGREE,
    exact: false,
  };
}

export const townOfStreet = ({ streets, towns }, street) => towns[Math.abs(streets.town[street])];

/** A street of a book as a search result, or one of its houses. */
export function addressResult({ streets, towns }, street, house) {
  const name = streets.name[street];
  const town = towns[streets.town[street]] ?? '';
  const north = streets.north[street];
  const east = streets.east[street];
  if (!house) return resultAt('street', name, town, '', north, east);
  const title = streets.numberFirst?.[street]
    ? `${house.number} ${name}`
    : `${name} ${house.number}`;
  const postcode = house.postcode && streets.postcodes[street].split(';')[+house.postcode + 1];
  return resultAt('address', title, town, postcode, north + house.north, east + house.east);
}

export function placeResult({ places, towns }, place) {
  const { name, type, town, north, east, heading } = places;
  const result = resultAt('place', name[place], towns[town[place]], '', north[place], east[place]);
  result.type = type[place];
  if (heading[place] >= 0) result.headingDeg = heading[place];
  return result;
}

/** Where any street of `ones` meets any of `others`, as `{ one, other, result }`. */
export function junctionsBetween(book, ones, others) {
  const { name, junctions } = book.streets;
  const on = (street) => (junctions?.[street] ? junctions[street].split(',') : []);
  const reached = new Map();
  for (const one of ones)
    for (const at of on(one)) reached.set(at, [...(reached.get(at) ?? []), one]);
  return others.flatMap((other) =>
    on(other).flatMap((at) => {
      const one = reached.get(at)?.find((street) => name[street] !== name[other]);
      if (one === undefined) return [];
      const { north, east } = book.junctions;
      const title = `${name[one]} / ${name[other]}`;
      const town = townOfStreet(book, one);
      return { one, other, result: resultAt('junction', title, town, '', north[at], east[at]) };
    }),
  );
}
