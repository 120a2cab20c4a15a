import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import { isOpen, STANDING, streamOf } from '../../domain/sync/streams.js';

const placeOf = ({ createdAt, id }) => createdAt + id;
const endOf = ({ closedAt, updatedAt }) => closedAt ?? updatedAt;

/** What backend/src/models/streams.js reads from PostgreSQL, read from an organization's `rows`. */
export function streamsOf(rows) {
  const byStream = groupBy(
    orderBy(rows, ({ record }) => record.version),
    (row) => streamOf(row.collection, row.record),
  );
  const latestOf = (stream) => byStream[stream]?.at(-1).record.version ?? 0;
  const incidents = rows
    .filter(({ collection, record }) => collection === 'incidents' && !record.conflictOf)
    .map(({ record }) => record);
  const incidentsThatAre = (status) =>
    orderBy(
      incidents.filter((one) => one.status === status && !one.deleted),
      placeOf,
      'desc',
    );

  return {
    listKeptStreams: ({ since, closedAfter, mostClosed }) =>
      [
        ...incidentsThatAre('active').map((one) => ({
          stream: one.id,
          incident: one.version > since ? one : null,
        })),
        { stream: STANDING },
        ...Object.keys(byStream)
          .filter((id) => byStream[id].some(({ record }) => record.conflictOf && !record.deleted))
          .map((stream) => ({ stream })),
        ...orderBy(incidents, endOf, 'desc')
          .filter((one) => !isOpen(one) && endOf(one) > closedAfter)
          .slice(0, mostClosed)
          .map(({ id }) => ({ stream: id })),
      ].map((kept) => ({ ...kept, latest: latestOf(kept.stream) })),

    readStreams({ streams, mostBytes }) {
      const page = [];
      let bytes = 0;
      for (const [stream, since] of streams) {
        const latest = latestOf(stream);
        page.push({ stream, latest });
        for (const { collection, record } of byStream[stream] ?? []) {
          if (bytes >= mostBytes) break;
          if (record.version <= since) continue;
          const json = JSON.stringify(record);
          bytes += json.length;
          page.push({ stream, latest, collection, json, last: record.version });
        }
      }
      return page;
    },

    listClosedIncidents: ({ before = 'z', most }) =>
      incidentsThatAre('closed')
        .map((incident) => ({ incident, place: placeOf(incident) }))
        .filter(({ place }) => place < before)
        .slice(0, most),
  };
}
