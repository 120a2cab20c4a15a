import { formatPoint } from '../../../domain/coordinates.js';
import { bboxCenter } from '../../../domain/geo.js';
import { openAddressBook } from '../../../domain/search/addressBook.js';
import { nearestAddress } from '../../../domain/search/nearestAddress.js';
import { searchPlaces } from '../../../domain/search/searchPlaces.js';
import { MB } from '../../../domain/units.js';
import { findExtract } from '../models/mapData.js';
import { createBlobCache } from './blobCache.js';
import { withoutCountry } from './withoutCountry.js';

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
