import { Problem } from '../Problem.js';
import { ADDRESS_INDEX_VERSION } from './buildAddressIndex.js';
import { STEPS_PER_DEGREE } from './houses.js';

/** An address book is a parsed address index. */
export function openAddressBook(json) {
  const book = JSON.parse(json);
  if (book.version !== ADDRESS_INDEX_VERSION) {
    throw new Problem('address_index_version', `Address index version ${book.version} is unknown`);
  }
  return book;
}

/** A street of a book as a search result, or one of its houses. */
export function addressResult({ streets, towns }, street, house) {
  const name = streets.name[street];
  const title = house ? `${name} ${house.number}` : name;
  const town = towns[streets.town[street]] ?? '';
  const postcode = house?.postcode ? streets.postcodes[street].split(';')[+house.postcode + 1] : '';
  const locality = `${postcode} ${town === title ? '' : town}`.trim();
  return {
    kind: house ? 'address' : 'street',
    title,
    locality,
    label: locality ? `${title}, ${locality}` : title,
    lat: (streets.north[street] + (house?.north ?? 0)) / STEPS_PER_DEGREE,
    lon: (streets.east[street] + (house?.east ?? 0)) / STEPS_PER_DEGREE,
  };
}
