import pickBy from 'lodash/pickBy.js';
import { isPlaced } from './incident.js';

const DISPATCH = 'dispatch';

/** A dispatcher's text, without the differences of spelling that mean nothing. */
export const plain = (text = '') =>
  text
    .toLowerCase()
    .replace(/[\s,.]+/g, ' ')
    .trim();

/** The edit that makes an incident of an alarm. */
export const firstAlarmEdit = ({ keyword, title, address = '' }, position) => ({
  sender: DISPATCH,
  fields: {
    title: title || keyword,
    keyword,
    address,
    ...position,
    status: 'active',
    closedAt: null,
    alarmed: true,
  },
});

/**
 * What a repeat changes: only the `news`, which dispatch now says differently, so a commander's
 * corrections of the rest stand. Dispatch never sees those, so it always edits the incident's
 * `firstVersion`, and a correction that it overrules is kept as a conflict copy.
 */
export function repeatedAlarmEdit({ incident, alarm: before }, news, position) {
  const moved =
    news.lat || news.lon || plain(news.address ?? before.address) !== plain(before.address);
  const namedByKeyword = incident.title === before.keyword;
  const fields = {
    id: incident.id,
    title: news.title ?? (namedByKeyword ? news.keyword : undefined),
    keyword: news.keyword,
    address: news.address,
    ...((moved || !isPlaced(incident)) && position),
  };
  return {
    sender: DISPATCH,
    baseVersion: before.firstVersion ?? incident.earlier?.[0] ?? incident.version,
    fields: pickBy(fields, (value) => value !== undefined),
  };
}
