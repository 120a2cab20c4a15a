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

/** The server's results go below the device's own, so that no row moves under a finger. */
export function withOnlineResults(local, online) {
  const isNew = (result) => !local.some((known) => isSameAddress(known, result));
  return online.length ? [...local, ...online.filter(isNew)].slice(0, MAX_RESULTS) : local;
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
