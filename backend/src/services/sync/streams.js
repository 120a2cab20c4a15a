import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import { KEPT_CLOSED, PAGE_LIMITS } from '../../../../domain/sync/streams.js';
import { toCursor } from '../../../../domain/sync/wire.js';
import { sha256 } from '../digest.js';

// Any further ones come with their streams, so that the overview stays small.
const MOST_ALARMS = 10;
const SMALLEST_RECORD_BYTES = 200;

/**
 * Which streams a device should hold, and the open incidents that changed after `since`. `latest`
 * has each stream's last version; only the changed ones if the device's `roster` is still right.
 */
export async function overviewOf(listKeptStreams, { head, since, roster: known }) {
  const cursor = toCursor(head);
  if (since === head && known) return JSON.stringify({ cursor, roster: known });

  const closedAfter = new Date(Date.now() - KEPT_CLOSED.ms).toISOString();
  const kept = await listKeptStreams({ since, closedAfter, mostClosed: KEPT_CLOSED.count });
  const roster = sha256(kept.map(({ stream }) => stream).join()).slice(0, 16);
  const told = roster === known ? kept.filter(({ latest }) => latest > since) : kept;
  return JSON.stringify({
    cursor,
    roster,
    latest: Object.fromEntries(told.map(({ stream, latest }) => [stream, latest])),
    incidents: kept.flatMap(({ incident }) => incident ?? []).slice(0, MOST_ALARMS),
  });
}

/** About `bytes` of the next records of `streams`, and how far each has now been `reached`. */
export async function pageOf(readStreams, { head, streams, bytes = PAGE_LIMITS.bytes }) {
  const mostBytes = Math.min(bytes, PAGE_LIMITS.bytes);
  const mostRecords = Math.min(PAGE_LIMITS.records, Math.ceil(mostBytes / SMALLEST_RECORD_BYTES));
  const rows = await readStreams({ streams, mostRecords, mostBytes });

  const sinceOf = new Map(streams);
  const reached = mapValues(groupBy(rows, 'stream'), (parts, stream) => {
    const version = Math.max(sinceOf.get(stream), ...parts.map(({ last }) => last ?? 0));
    const more = version < parts[0].latest;
    return { version: more ? version : Math.max(version, head), more };
  });
  const filled = rows.filter(({ json }) => json);
  const lists = Object.entries(groupBy(filled, 'collection')).map(
    ([collection, parts]) => `,"${collection}":[${parts.map(({ json }) => json)}]`,
  );
  return `${JSON.stringify({ cursor: toCursor(head), reached }).slice(0, -1)}${lists.join('')}}`;
}
