import { distanceM } from '../../geo.js';
import { addressResult, townOfStreet } from '../addressBook.js';
import { hasHouse, SAME_HOUSE_M, unpackHouses } from '../houses.js';
import { numbersBeside } from './houseNumbers.js';
import { isInside, overlap } from './wording.js';

/** "2000 block" is the houses from 2000 to 2099, and stands at the middle one. */
function blockOf(book, street, { plain }) {
  const low = Number(plain);
  const houses = unpackHouses(book.streets.houses[street]).filter(
    ({ key }) => Math.floor(parseInt(key, 10) / 100) * 100 === low,
  );
  if (!houses.length) return [];
  const middle = { ...houses[houses.length >> 1], number: `${low}–${low + 99}` };
  const result = addressResult(book, street, middle);
  const isNear = (house) =>
    distanceM(result, addressResult(book, street, house)) <= 2 * SAME_HOUSE_M;
  return [{ result, complete: houses.every(isNear) }];
}

function housesOf(book, street, { keys, plain }) {
  const packed = book.streets.houses[street];
  const key = keys.find((one) => hasHouse(packed, one));
  return unpackHouses(packed, `${key ?? plain}|`).map((house) => ({
    result: addressResult(book, street, house),
    complete: Boolean(key),
  }));
}

/** The readings of a text as a house, a block of houses, or only a street. */
export function readAddresses({ words }, names) {
  return names.flatMap((name) => {
    if (name.kind !== 'street') return [];
    const { source: book, entry: street, first, last } = name;
    const towns = [townOfStreet(book, street)];
    const numbers = numbersBeside(words, name).filter(
      (number) =>
        !names.some(
          (other) =>
            other.kind === 'street' &&
            !overlap(other, name) &&
            overlap(other, number) &&
            !isInside(other, number),
        ),
    );
    const houses = numbers.flatMap((number) =>
      (number.block ? blockOf : housesOf)(book, street, number).map((house) => ({
        ...house,
        first: number.first,
        last: number.last,
        name,
        towns,
        ownWords: house.result.locality,
      })),
    );
    const isTown = names.some((other) => other.kind === 'town' && overlap(name, other));
    if (houses.length || isTown) return houses;
    const result = addressResult(book, street);
    const [number] = numbers;
    if (number) result.unknownNumber = number.keys[1];
    return {
      result,
      complete: false,
      first: number?.first ?? first,
      last: number?.last ?? last,
      towns,
    };
  });
}
