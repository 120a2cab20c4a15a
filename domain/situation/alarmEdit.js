import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import { MOST_CHARACTERS } from '../schemas/incidents.js';
import { isPlaced } from './incident.js';
import { differs } from './log.js';
import { priorityOf } from './triage.js';

const DISPATCH = 'dispatch';
const HEADLINE_CHARACTERS = 60;

const defined = (fields) => pickBy(fields, (value) => value !== undefined);

/** The start of a text, without half a character at its end. */
export const clip = (text, most) => text.slice(0, most).replace(/[\ud800-\udbff]$/, '');

/** A dispatcher's text, without the differences of spelling that mean nothing. */
export const plain = (text = '') =>
  text
    .toLowerCase()
    .replace(/[\s,.]+/g, ' ')
    .trim();

/** What dispatch now says differently than `before`. */
export const newsIn = (alarm, before) =>
  pickBy(defined(alarm), (value, field) => value !== before?.[field]);

/** The edit that makes an incident of an alarm. `position` is `{ lat, lon, objectId }`. */
export const firstAlarmEdit = (
  { keyword = '', title, address = '', message = '', priority = null, drill = false },
  position,
) => ({
  sender: DISPATCH,
  fields: {
    title:
      title ||
      keyword ||
      clip(message.replace(/^[\s[\]{}]+/, '').split('\n')[0], HEADLINE_CHARACTERS).trim() ||
      'Alarm',
    keyword,
    address,
    message,
    priority,
    drill,
    ...position,
    status: 'active',
    closedAt: null,
    alarmed: true,
  },
});

const isReworded = (before, { address = before.address }) =>
  plain(address) !== plain(before.address);

/**
 * What a repeat changes: only the `news`, which dispatch now says differently, so a commander's
 * corrections of the rest stand. Dispatch never sees those, so it always edits the incident's
 * `firstVersion`, and a correction that it overrules is kept as a conflict copy.
 */
export function repeatedAlarmEdit({ incident, alarm: before }, news, position) {
  const moved =
    (news.lat || news.lon || isReworded(before, news)) && !isEqual(position, before.position);
  const namedByKeyword = incident.title === before.keyword || !(before.keyword || before.title);
  return {
    sender: DISPATCH,
    baseVersion: before.firstVersion ?? incident.earlier?.[0] ?? incident.version,
    fields: defined({
      id: incident.id,
      title: news.title ?? (namedByKeyword ? news.keyword : undefined),
      keyword: news.keyword,
      address: news.address,
      priority: news.priority,
      drill: news.drill,
      ...(isPlaced(position) && (moved || !isPlaced(incident)) && position),
    }),
  };
}

/** Some systems send the whole text again, and others only what is new. That goes on top. */
function withMessage(known = '', sent = '') {
  if (`\n${known}\n`.includes(`\n${sent}\n`) || !sent) return known;
  return sent.startsWith(known) ? sent : clip(`${sent}\n${known}`, MOST_CHARACTERS.message).trim();
}

/**
 * The fields that make devices ring for a repeat, or null if it changed nothing. `merged` is the
 * incident after `repeatedAlarmEdit`. A closed one opens again, so that crews can drive to it.
 */
export function announcementOf({ incident: before, alarm }, merged, news, position) {
  const message = withMessage(merged.message, news.message);
  const changed = Object.keys(
    pickBy({
      status: before.status === 'closed',
      drill: Boolean(before.drill) !== Boolean(merged.drill),
      keyword: differs(before, merged, 'keyword'),
      title: differs(before, merged, 'title') && merged.title !== merged.keyword,
      priority: priorityOf(before) !== priorityOf(merged),
      position: differs(before, merged, 'lat', 'lon'),
      address: isReworded(before, merged),
      message: message !== (before.message ?? ''),
    }),
  );
  const settled = isPlaced(position) && merged.inDoubt && { inDoubt: false };
  if (changed.length === 0) return settled || null;
  const doubted = isReworded(alarm, news) && !isPlaced(position) && isPlaced(merged);
  return {
    message,
    status: 'active',
    closedAt: null,
    ...(before.status === 'closed' && { assigned: false }),
    ...(doubted ? { inDoubt: true } : settled),
    update: { since: before.version, changed, formerKeyword: before.keyword },
  };
}
