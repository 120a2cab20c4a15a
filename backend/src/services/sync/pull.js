import { COLLECTION_NAMES } from '../../../../domain/collections.js';
import { toCursor } from '../../../../domain/sync/wire.js';
import { findLostVersions } from '../../models/commits.js';
import { readPage } from '../../models/records.js';
import { markSynced } from '../../models/users.js';

const PAGE = { mostRecords: 5000, mostBytes: 1_500_000 };
const LAST_SYNC_PRECISION_MS = 60_000;

function replyText(envelope, page) {
  const lists = COLLECTION_NAMES.map(
    (name) => `"${name}":${page.find(({ collection }) => collection === name)?.json ?? '[]'}`,
  );
  return `${JSON.stringify(envelope).slice(0, -1)},${lists}}`;
}

/**
 * The next page after version `since`, as JSON text. The account already holds the organization's
 * last version, so a device that is up to date costs no further query.
 */
export async function pullPage({ db }, { user, head }, { since, seen }) {
  if (Date.now() - user.lastSyncAt > LAST_SYNC_PRECISION_MS) await markSynced(db, [user.id]);

  const doubtful = [since, seen].filter((version) => version !== 0 && version !== head);
  const upToDate = since === head && seen <= head;
  const lost = upToDate ? [] : await findLostVersions(db, user.orgId, doubtful);
  const reset = lost.length > 0 && {
    reset: true,
    keptVersion: Math.min(...lost.map(({ kept }) => kept)),
  };

  const from = reset ? 0 : since;
  const page = from < head ? await readPage(db, user.orgId, { since: from, ...PAGE }) : [];
  const reached =
    page.length > 0 ? Math.max(...page.map(({ last }) => last)) : Math.max(from, head);
  const more = page.some(({ newest }) => newest > reached);
  return replyText({ cursor: toCursor(reached), more, ...reset }, page);
}
