import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';
import { COLLECTIONS, isCollection } from '../collections.js';
import { Problem } from '../Problem.js';
import { id as recordId } from '../schemas/fields.js';
import { serverTimeOf } from './clock.js';
import { linksOf } from './content.js';
import { LIBRARY_RULES } from './libraryRules.js';
import { mergeEdit, recoverEdit } from './merge.js';
import { readEdit } from './readEdit.js';
import { authors } from './wire.js';

const DEFERRED = { status: 'deferred' };

const keyOf = ({ collection, id }) => `${collection}/${id}`;

/** The records that the edits of a push change or link to, as `{ collection, id }`. */
export const recordsNamedBy = ({ edits }) =>
  edits
    .filter(({ collection }) => isCollection(collection))
    .flatMap(({ collection, sent }) => [
      { collection, id: sent?.id },
      { collection, id: sent?.conflictOf },
      ...linksOf(collection, sent ?? {}),
    ])
    .filter(({ id }) => id)
    .map(({ collection, id }) => ({ collection, id: recordId.safeParse(id).data }))
    .filter(({ id }) => id);

/** The collections of which a push needs every row. */
export const collectionsNeededBy = ({ edits }) =>
  uniq(edits.flatMap(({ collection }) => LIBRARY_RULES[collection]?.needs ?? []));

/** The name under which the merge rule knows a source of the actor's edits. */
export const senderOf = ({ actor, digest }, marks) => digest(JSON.stringify([actor.id, ...marks]));

/** Nothing can prove the authors of a returned record, so it also names who vouches for them. */
function authorsOfReturned({ actor }, sent, current) {
  const { data } = authors.safeParse({ ...sent, ...pick(current, 'createdBy') });
  return { ...(data && { updatedByName: undefined, ...data }), returnedBy: actor.id };
}

/** A copy can be kept as a record of its own, and can go back to being that copy. */
function copyMarks(read, current) {
  const { recovered, conflictOf } = read;
  if (recovered) {
    return conflictOf
      ? pick(read, 'conflictOf', 'conflictFields', 'wasDelete')
      : { conflictOf: null };
  }
  const original = current?.conflictOf ?? current?.keptFrom;
  if (!original || ![null, original].includes(conflictOf)) return {};
  return { conflictOf, ...(conflictOf === null && { keptFrom: original }) };
}

/** A pushed edit as the merge rule takes it. */
function editOf(commit, collection, sent, read, sentAt) {
  const { id, deleted, baseVersion, earlier, was, recovered } = read;
  const current = commit.find(collection, id)?.record;
  const serverTime = serverTimeOf({ nowMs: commit.nowMs, sentAt: recovered ? undefined : sentAt });
  const timeOf = (deviceTime) => serverTime(deviceTime ?? read.updatedAt);
  const { createdAt, ...fields } = { ...read.fields, ...copyMarks(read, current), id, deleted };
  const { createdBy, ...signature } = recovered ? authorsOfReturned(commit, sent, current) : {};
  const own = COLLECTIONS[collection].serverFields?.({ ...current, ...fields }, current, timeOf);
  return {
    collection,
    fields: { ...fields, ...own },
    was,
    baseVersion,
    madeOn: [...earlier, baseVersion].filter((one) => one > 0 && one <= baseVersion),
    updatedAt: timeOf(),
    signature,
    creation: { createdAt: timeOf(read.createdAt), ...(createdBy !== undefined && { createdBy }) },
  };
}

/**
 * The version in a result may hold others' edits too. A sender who builds a whole record on it, with
 * no pull in between, has seen only the last of `earlier`, and does not mean to undo the rest.
 */
function onPulledVersion(row, read, sender) {
  const { was, recovered, baseVersion, earlier } = read;
  const pulled = Math.max(0, ...earlier);
  if (was || recovered || pulled === 0 || pulled >= baseVersion) return read;
  const writes = Object.values(row?.lineage.writes ?? {}).flat();
  const isOwn = writes.some((write) => write.version === baseVersion && write.sender === sender);
  return isOwn ? { ...read, baseVersion: pulled } : read;
}

/**
 * Whether a restore has lost an edit that the sender thinks was taken. Were this later one taken
 * now, the lost one would count as a repeat when it comes again.
 */
const skipsAnEdit = (row, { afterEditId }, sender) =>
  afterEditId !== undefined &&
  !row?.lineage.receipts?.some((kept) => kept.sender === sender && kept.editId >= afterEditId);

/**
 * Merges a parsed push into a commit that holds the records it names. Gives each edit's result.
 * The edits of `busy` records, which an import holds, are left for their sender to push again.
 */
export function applyPush(commit, { deviceId, sentAt, edits }, busy = []) {
  const busyKeys = new Set(busy.map(keyOf));
  const refusals = new Map();

  // A script may not number its edits. A repeat is then recognized by its content.
  function marksOf({ editId, baseVersion, updatedAt, deleted, fields }, sent) {
    if (deviceId !== undefined && editId !== undefined) return [deviceId];
    const given = Object.entries(fields).filter(([field]) => field in sent);
    return [baseVersion, updatedAt, deleted, given];
  }

  function merge(collection, sent, key) {
    if (busyKeys.has(key)) return DEFERRED;
    // It builds on the refused edit, and once it was taken, that one would count as a repeat.
    if (sent?.was && refusals.has(key)) throw refusals.get(key);
    const read = readEdit(commit, collection, sent);
    const { amend, after } = LIBRARY_RULES[collection] ?? {};
    const sender = senderOf(commit, marksOf(read, sent));
    const row = commit.find(collection, read.id);
    if (skipsAnEdit(row, read, sender)) return DEFERRED;
    const given = editOf(commit, collection, sent, onPulledVersion(row, read, sender), sentAt);
    const edit = amend?.(commit, given, sent) ?? given;
    const before = row?.record;
    const outcome = read.recovered
      ? recoverEdit(
          commit,
          edit,
          Object.keys(read.fields).filter((field) => field in sent),
        )
      : mergeEdit(commit, { ...edit, sender, editId: read.editId ?? 0 });
    const { record } = commit.find(collection, read.id);
    if (record !== before) after?.(commit, before, record);
    return outcome;
  }

  return edits.map(({ collection, sent }) => {
    const id = typeof sent?.id === 'string' ? sent.id : null;
    const key = keyOf({ collection, id });
    try {
      const { status, version, won } = merge(collection, sent, key);
      return { collection, id, status, version, won };
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      refusals.set(key, error);
      const version = commit.find(collection, id)?.record.version ?? 0;
      const { code: reason, message } = error;
      return { collection, id, status: 'rejected', version, reason, message };
    }
  });
}
