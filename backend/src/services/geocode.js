import { LRUCache } from 'lru-cache';
import { formatPoint } from '../../../domain/coordinates.js';
import { bboxCenter } from '../../../domain/geo.js';
import { openAddressBook } from '../../../domain/search/addressBook.js';
import { nearestAddress } from '../../../domain/search/nearestAddress.js';
import { searchPlaces } from '../../../domain/search/searchPlaces.js';
import { MB } from '../../../domain/units.js';
import { findExtract } from '../models/mapData.js';
import { readBlob } from './blobs.js';

// By blob key, so new map data is served at once.
const books = new LRUCache({
  maxSize: 256 * MB,
  ignoreFetchAbort: true,
  sizeCalculation: ({ sizeBytes }) => sizeBytes,
  async fetchMethod(_key, _stale, { context: read }) {
    const bytes = await read();
    return { book: openAddressBook(bytes.toString()), sizeBytes: bytes.length };
  },
});

/**
 * Searches the organization's map data as a device does. `exact` marks a house whose street and
 * number were given in full and without a typo.
 */
export async function geocode(context, orgId, text, origin) {
  const extract = await findExtract(context.db, orgId);
  if (!extract) return [];
  const { book } = await books.fetch(extract.addresses.key, {
    context: () => readBlob(context, orgId, extract.addresses),
  });
  return searchPlaces({ books: [book] }, text, origin ?? bboxCenter(extract.bbox)).map((result) =>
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
