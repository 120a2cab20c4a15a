import partition from 'lodash/partition.js';
import { MAX_RESULTS, recordResult } from '../../../domain/search/ranking.js';
import { isSameAddress } from '../../../domain/search/repeats.js';
import { COLLECTION_OF, pinPlace, recordPlace } from '../map/place.js';

export function placeOfResult(
  { kind, record, lat, lon, title, label, locality, unknownNumber },
  t,
) {
  if (record) return recordPlace(kind, record, t);
  return { ...pinPlace({ lat, lon }, title), address: label, locality, unknownNumber };
}

/**
 * The server's results go below the device's own, so that no row moves under a finger. Only those
 * that leave words unused make way.
 */
export function withOnlineResults(local, online) {
  const isNew = (result) => !local.some((known) => isSameAddress(known, result));
  if (!online.length) return local;
  const [complete, partial] = partition(
    [...local, ...online.filter(isNew)],
    ({ unused }) => !unused,
  );
  return [...complete, ...partial].slice(0, MAX_RESULTS);
}

/** A record is remembered by its id alone, so that it comes back as it is now, or not at all. */
export const toRecent = (result) =>
  result.record ? { kind: result.kind, id: result.record.id } : result;

export const recentResults = (recent, find) =>
  recent.flatMap((entry) => {
    if (!entry.id) return entry;
    const record = find(COLLECTION_OF[entry.kind], entry.id);
    return record && !record.deleted ? recordResult(entry.kind, record) : [];
  });
