import once from 'lodash/once.js';
import { formatPoint } from '../../../domain/coordinates.js';
import { bboxCenter } from '../../../domain/geo.js';
import { settingsIn } from '../../../domain/kinds/orgSettings.js';
import { openAddressBook } from '../../../domain/search/addressBook.js';
import { indexObjects } from '../../../domain/search/findObjects.js';
import { nearestAddress } from '../../../domain/search/nearestAddress.js';
import { placeText } from '../../../domain/search/placeText.js';
import { searchPlaces } from '../../../domain/search/searchPlaces.js';
import { MB } from '../../../domain/units.js';
import { findExtract } from '../models/mapData.js';
import { listRecords } from '../models/records.js';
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

/** The organization's `books` and `grid`, and the `middle` of its map data or first region. */
async function openMapData(context, orgId) {
  const { db } = context;
  const extract = await findExtract(db, orgId);
  const { grid } = settingsIn(await listRecords(db, orgId, 'orgSettings'));
  const area = extract ?? (await listRecords(db, orgId, 'regions'))[0];
  return {
    books: extract ? [await readBook(context, orgId, extract.addresses)] : [],
    grid,
    middle: area ? bboxCenter(area.bbox) : { lat: 0, lon: 0 },
  };
}

/** Searches the organization's map data as a device does. */
export async function geocode(context, orgId, text, origin) {
  const { middle, ...indexes } = await openMapData(context, orgId);
  if (!indexes.books.length) return [];
  return searchPlaces(indexes, withoutCountry(text), origin ?? middle).map((result) =>
    result.kind === 'coordinates'
      ? {
          ...result,
          label: formatPoint(result),
          exact: true,
          nearest: nearestAddress(indexes.books, result),
        }
      : result,
  );
}

/** `placeText` on the organization's map data and objects: `{ place, object, candidates }`. */
export async function placeDispatchText(context, orgId, text) {
  const { middle, ...indexes } = await openMapData(context, orgId);
  const objects = [indexObjects(await listRecords(context.db, orgId, 'objects'))];
  return placeText({ ...indexes, objects }, text, middle);
}
