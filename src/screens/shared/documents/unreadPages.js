import sumBy from 'lodash/sumBy.js';

const RANGES_NAMED = 4;

/** Names the pages of a document that the server could not read in full, or gives null. */
export function describeUnreadPages({ unreadPages }, t) {
  if (!unreadPages?.length) return null;
  const names = unreadPages.map(([from, to]) => (from === to ? from : `${from}–${to}`));
  if (names.length > RANGES_NAMED) names.splice(RANGES_NAMED, Infinity, '…');
  const count = sumBy(unreadPages, ([from, to]) => to - from + 1);
  return t('info.state.unreadPages', { count, pages: names.join(', ') });
}
