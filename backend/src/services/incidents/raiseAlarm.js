import pickBy from 'lodash/pickBy.js';
import {
  firstAlarmEdit,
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

const fingerprintOf = ({ externalId, keyword, title, address, lat, lon, message }) =>
  JSON.stringify(
    externalId
      ? [externalId]
      : [
          plain(keyword),
          plain(address),
          lat,
          lon,
          address || lat ? '' : sha256(`${title} ${message}`),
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

/** Makes an incident of a dispatch system's alarm, or brings the one that it repeats up to date. */
export async function raiseAlarm(context, sender, alarm) {
  const { orgId } = sender;
  const fingerprint = fingerprintOf(alarm);
  const position = await placeAlarm(context, orgId, alarm);

  return changeRecords(context, sender, async (batch) => {
    const earlier = await earlierOf(batch.db, orgId, fingerprint, alarm);
    const news = pickBy(alarm, (value, field) => value && value !== earlier?.alarm[field]);
    const edit = earlier
      ? repeatedAlarmEdit(earlier, alarm.externalId ? news : {}, position)
      : firstAlarmEdit(alarm, position);
    const [{ record: incident }] = await batch.merge('incidents', [edit]);
    const incidentId = incident.id;
    if (news.message) await batch.save('notes', [{ incidentId, text: news.message }]);
    await putAlarm(batch.db, orgId, fingerprint, {
      incidentId,
      alarm: { ...earlier?.alarm, ...news, firstVersion: edit.baseVersion ?? incident.version },
    });
    return { incidentId, placed: isPlaced(incident), repeated: Boolean(earlier) };
  });
}
