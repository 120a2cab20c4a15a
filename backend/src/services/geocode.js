import once from 'lodash/once.js';
import { formatPoint } from '../../../domain/coordinates.js';
import { bboxCenter } from '../../../domain/geo.js';
import { openAddressBook } from '../../../domain/search/addressBook.js';
import { nearestAddress } from '../../../domain/search/nearestAddress.js';
import { searchPlaces } from '../../../domain/search/searchPlaces.js';
import { MB } from '../../../domain/units.js';
import { findExtract } from '../models/mapData.js';
import { createBlobCache } from './blobCache.js';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const LANGUAGES = ['en', 'de', 'fr', 'nl'];
const BEFORE_POSTCODE = /\b[A-Z]{1,2}-(?=\d{4,5} \p{L})/u;

const countryNames = once(() => {
  const codes = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));
  const names = LANGUAGES.flatMap((language) => {
    const regions = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
    return codes.flatMap((code) => regions.of(code)?.toLowerCase() ?? []);
  });
  return new Set([...names, 'usa', 'uk']);
});

/**
 * An address as other systems write it, "Weg 3, D-79199 Au, Germany", without its country, of which
 * the map data knows nothing. Right after the street, "Luxembourg" or "Lebanon" is a town.
 */
function withoutCountry(address) {
  const parts = address.replace(BEFORE_POSTCODE, '').split(',');
  const named = parts.length > 2 && countryNames().has(parts.at(-1).trim().toLowerCase());
  return (named ? parts.slice(0, -1) : parts).join(',');
}

const readBook = createBlobCache((bytes) => openAddressBook(bytes.toString()), 256 * MB);

/**
 * Searches the organization's map data as a device does. `exact` marks a house whose street and
 * number were given in full and without a typo.
 */
export async function geocode(context, orgId, text, origin) {
  const extract = await findExtract(context.db, orgId);
  if (!extract) return [];
  const book = await readBook(context, orgId, extract.addresses);
  const near = origin ?? bboxCenter(extract.bbox);
  return searchPlaces({ books: [book] }, withoutCountry(text), near).map((result) =>
    result.kind === 'coordinates'
      ? {
          ...result,
          label: formatPoint(result),
          exact: true,
          nearest: nearestAddress([book], result),
        }
      : result,
  );
}
