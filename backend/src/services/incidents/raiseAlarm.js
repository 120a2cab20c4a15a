import uniq from 'lodash/uniq.js';
import { MOST_CHARACTERS } from '../../../../domain/schemas/incidents.js';
import {
  announcementOf,
  clip,
  firstAlarmEdit,
  newsIn,
  plain,
  repeatedAlarmEdit,
} from '../../../../domain/situation/alarmEdit.js';
import { isPlaced } from '../../../../domain/situation/incident.js';
import { findAlarm, putAlarm } from '../../models/alarms.js';
import { findRecord } from '../../models/records.js';
import { sha256 } from '../digest.js';
import { changeRecords } from '../records.js';
import { placeAlarm } from './placeAlarm.js';

// How long an alarm counts as a repeat. Dispatch reuses numbers, and one address can burn twice.
const NUMBERED_MINUTES = 24 * 60;
const UNNUMBERED_MINUTES = 60;
const MOST_NOTES = 32;

const fingerprintOf = ({ externalId, keyword, title, address, lat, lon, message, drill }) =>
  JSON.stringify(
    externalId
      ? [externalId]
      : [
          plain(keyword),
          plain(address),
          lat,
          lon,
          address || lat ? '' : sha256(`${title} ${message}`),
          ...(drill ? ['drill'] : []),
        ],
  );

async function earlierOf(db, orgId, fingerprint, { externalId }) {
  const earlier = await findAlarm(
    db,
    orgId,
    fingerprint,
    externalId ? NUMBERED_MINUTES : UNNUMBERED_MINUTES,
  );
  const incident = earlier && (await findRecord(db, orgId, 'incidents', earlier.incidentId));
  if (!incident || incident.deleted) return null;
  // Without a number, the same call after the close is a fire that has flared up again.
  return externalId || incident.status === 'active' ? { ...earlier, incident } : null;
}

/** A text in pieces that each fit a note. */
function piecesOf(text, most = MOST_NOTES) {
  if (!text || most === 0) return [];
  const piece = clip(text, MOST_CHARACTERS.note);
  return [piece.trim(), ...piecesOf(text.slice(piece.length).trim(), most - 1)];
}

/** Makes an incident of a dispatch system's alarm, or brings the one that it repeats up to date. */
export async function raiseAlarm(context, sender, alarm) {
  const { orgId } = sender;
  const fingerprint = fingerprintOf(alarm);
  const position = await placeAlarm(context, orgId, alarm);

  return changeRecords(context, sender, async (batch) => {
    const earlier = await earlierOf(batch.db, orgId, fingerprint, alarm);
    const news = newsIn(alarm, earlier?.alarm);
    // Without a number, a repeat can differ in keyword and address only by their spelling.
    const changes = alarm.externalId ? news : { message: news.message, priority: news.priority };
    const edit = earlier
      ? repeatedAlarmEdit(earlier, changes, position)
      : firstAlarmEdit(alarm, position);
    const [{ record: incident }] = await batch.merge('incidents', [edit]);
    const incidentId = incident.id;
    const announcement = earlier && announcementOf(earlier, incident, changes, position);
    if (announcement) await batch.save('incidents', [{ ...announcement, id: incidentId }]);
    const texts = uniq([news.message, news.rest]).flatMap((text) => piecesOf(text));
    await batch.save(
      'notes',
      texts.map((text) => ({ incidentId, text })),
    );
    await putAlarm(batch.db, orgId, fingerprint, {
      incidentId,
      alarm: {
        ...earlier?.alarm,
        ...news,
        ...(isPlaced(position) && { position }),
        firstVersion: edit.baseVersion ?? incident.version,
      },
    });
    const placed = isPlaced(incident) && !{ ...incident, ...announcement }.inDoubt;
    return { incidentId, placed, repeated: Boolean(earlier) };
  });
}
