import pickBy from 'lodash/pickBy.js';
import { isPlaced } from '../../../../domain/situation/incident.js';
import { findAlarm, putAlarm } from '../../models/alarms.js';
import { findRecord } from '../../models/records.js';
import { sha256 } from '../digest.js';
import { changeRecords } from '../records.js';
import { placeAlarm } from './placeAlarm.js';

// How long an alarm counts as a repeat. Dispatch reuses numbers, and one address can burn twice.
const NUMBERED_MINUTES = 24 * 60;
const UNNUMBERED_MINUTES = 60;

const plain = (text = '') =>
  text
    .toLowerCase()
    .replace(/[\s,.]+/g, ' ')
    .trim();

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

/** What a repeat changes: only what dispatch now says differently, so a commander's corrections stand. */
function amendments({ incident, alarm: before }, news, position) {
  const moved =
    news.lat || news.lon || plain(news.address ?? before.address) !== plain(before.address);
  const namedByKeyword = incident.title === before.keyword;
  return {
    id: incident.id,
    title: news.title ?? (namedByKeyword ? news.keyword : undefined),
    keyword: news.keyword,
    address: news.address,
    ...((moved || !isPlaced(incident)) && position),
  };
}

/** Makes an incident of a dispatch system's alarm, or brings the one that it repeats up to date. */
export async function raiseAlarm(context, sender, alarm) {
  const { orgId } = sender;
  const { keyword, title, address = '' } = alarm;
  const fingerprint = fingerprintOf(alarm);
  const position = await placeAlarm(context, orgId, alarm);

  return changeRecords(context, sender, async (batch) => {
    const earlier = await earlierOf(batch.db, orgId, fingerprint, alarm);
    const news = pickBy(alarm, (value, field) => value && value !== earlier?.alarm[field]);
    const fields = earlier
      ? amendments(earlier, alarm.externalId ? news : {}, position)
      : {
          title: title || keyword,
          keyword,
          address,
          ...position,
          status: 'active',
          closedAt: null,
          alarmed: true,
        };
    const [incident] = await batch.save('incidents', [fields]);
    const incidentId = incident.id;
    if (news.message) await batch.save('notes', [{ incidentId, text: news.message }]);
    await putAlarm(batch.db, orgId, fingerprint, {
      incidentId,
      alarm: { ...earlier?.alarm, ...news },
    });
    return { incidentId, placed: isPlaced(incident), repeated: Boolean(earlier) };
  });
}
