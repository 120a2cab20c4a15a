import { COLLECTION_NAMES } from '../../../../domain/collections.js';
import { PAGE_LIMITS } from '../../../../domain/sync/streams.js';
import { toCursor } from '../../../../domain/sync/wire.js';
import { findLostVersions } from '../../models/commits.js';
import { readPage } from '../../models/records.js';
import { listKeptStreams, readStreams } from '../../models/streams.js';
import { markSynced } from '../../models/users.js';
import { overviewOf, pageOf } from './streams.js';

const PAGE = { mostRecords: PAGE_LIMITS.records, mostBytes: PAGE_LIMITS.bytes };
const LAST_SYNC_PRECISION_MS = 60_000;

function replyText(envelope, page) {
  const lists = COLLECTION_NAMES.map(
    (name) => `"${name}":${page.find(({ collection }) => collection === name)?.json ?? '[]'}`,
  );
  return `${JSON.stringify(envelope).slice(0, -1)},${lists}}`;
}

async function pageOfEverything(db, orgId, { head, since, reset }) {
  const from = reset ? 0 : since;
  const page = from < head ? await readPage(db, orgId, { since: from, ...PAGE }) : [];
  const reached =
    page.length > 0 ? Math.max(...page.map(({ last }) => last)) : Math.max(from, head);
  const more = page.some(({ newest }) => newest > reached);
  return replyText({ cursor: toCursor(reached), more, ...reset }, page);
}

async function findRestore(db, orgId, { head, since, seen }) {
  if (since === head && seen.every((version) => version <= head)) return null;
  const doubtful = [since, ...seen].filter((version) => version !== 0 && version !== head);
  const lost = await findLostVersions(db, orgId, doubtful);
  if (lost.length === 0) return null;
  return { reset: true, keptVersion: Math.min(...lost.map(({ kept }) => kept)) };
}

/**
 * The answer to a pull, as JSON text. The account already holds the organization's last version,
 * so a device that is up to date costs no further query.
 */
export async function answerPull({ db }, { user, head }, query) {
  if (Date.now() - user.lastSyncAt > LAST_SYNC_PRECISION_MS) await markSynced(db, [user.id]);

  const { orgId } = user;
  const asked = { ...query, head };
  const reset = await findRestore(db, orgId, asked);
  if (!query.overview && !query.streams) return pageOfEverything(db, orgId, { ...asked, reset });
  if (reset) return JSON.stringify({ cursor: toCursor(head), ...reset });
  if (query.streams) return pageOf((page) => readStreams(db, orgId, page), asked);
  return overviewOf((kept) => listKeptStreams(db, orgId, kept), asked);
}
