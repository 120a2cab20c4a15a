import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { COLLECTIONS } from '../collections.js';
import { Problem } from '../Problem.js';
import { id as recordId } from '../schemas/fields.js';
import { serverTimeOf } from './clock.js';
import { linksOf } from './content.js';
import { mergeEdit, recoverEdit } from './merge.js';
import { readEdit } from './readEdit.js';
import { authors } from './wire.js';

/** The records that the edits of a push change or link to, as `{ collection, id }`. */
export const recordsNamedBy = ({ edits }) =>
  edits
    .flatMap(({ collection, sent }) => [
      { collection, id: sent?.id },
      ...linksOf(collection, sent ?? {}),
    ])
    .map(({ collection, id }) => ({ collection, id: recordId.safeParse(id).data }))
    .filter(({ id }) => id);

/** The conflict copies that a further edit of these rows may replace. */
export const copiesNamedBy = (rows) =>
  rows.flatMap(({ collection, lineage }) =>
    (lineage.receipts ?? []).flatMap(({ copy }) => (copy ? { collection, id: copy.id } : [])),
  );

/** Nothing can prove the authors of a returned record, so it also names who vouches for them. */
function authorsOfReturned({ actor }, sent, current) {
  const { data } = authors.safeParse({ ...sent, ...pick(current, 'createdBy') });
  return { ...(data && { updatedByName: undefined, ...data }), returnedBy: actor.id };
}

function stateAfter(commit, { collection, sent }, edit, serverTime) {
  const { id, deleted, fields, conflictOf, wasDelete, recovered } = edit;
  const current = commit.find(collection, id)?.record;
  const timeOf = (deviceTime) => serverTime(deviceTime ?? edit.updatedAt);
  const state = commit.draft(current, {
    ...fields,
    ...(recovered && authorsOfReturned(commit, sent, current)),
    id,
    deleted,
    updatedAt: serverTime(edit.updatedAt),
    createdAt: current?.createdAt ?? timeOf(edit.createdAt),
  });
  Object.assign(state, COLLECTIONS[collection].serverFields?.(state, current, timeOf));
  if (recovered && conflictOf) return { ...state, conflictOf, wasDelete };
  return recovered || conflictOf === null ? omit(state, 'conflictOf', 'wasDelete') : state;
}

/**
 * Merges a parsed push into a commit that holds the records it names, and returns one result for
 * each edit. `digest` hashes a text.
 */
export function applyPush(commit, { deviceId, sentAt, edits }, digest) {
  const { actor, nowMs } = commit;

  // A script may not number its edits. A repeat is then recognized by its content.
  function senderOf({ editId, baseVersion, updatedAt, deleted, fields }, sent) {
    if (deviceId !== undefined && editId !== undefined) return [actor.id, deviceId];
    const given = Object.entries(fields).filter(([field]) => field in sent);
    return [actor.id, baseVersion, updatedAt, deleted, given];
  }

  function merge(collection, sent) {
    const read = readEdit(commit, collection, sent);
    const { baseVersion, earlier, editId = 0, recovered } = read;
    const serverTime = serverTimeOf({ nowMs, sentAt: recovered ? undefined : sentAt });
    const state = stateAfter(commit, { collection, sent }, read, serverTime);
    const madeOn = [...earlier, baseVersion].filter((one) => one > 0 && one <= baseVersion);
    const edit = { collection, state, baseVersion, madeOn, editId };
    if (recovered) return recoverEdit(commit, edit);
    return mergeEdit(commit, { ...edit, sender: digest(JSON.stringify(senderOf(read, sent))) });
  }

  return edits.map(({ collection, sent }) => {
    const id = typeof sent?.id === 'string' ? sent.id : null;
    try {
      const { status, version, won } = merge(collection, sent);
      return { collection, id, status, version, won };
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      const version = commit.find(collection, id)?.record.version ?? 0;
      const { code: reason, message } = error;
      return { collection, id, status: 'rejected', version, reason, message };
    }
  });
}
