import difference from 'lodash/difference.js';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import map from 'lodash/map.js';
import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';
import union from 'lodash/union.js';
import { COLLECTIONS } from '../collections.js';
import {
  carriedBy,
  derivedOf,
  differingParts,
  disputedParts,
  partOf,
  SIGNATURE,
} from './content.js';
import { continuedCopy, dismissBuried, writeCopy } from './copies.js';
import { confirmed } from './lineage.js';
import { refuseInvalid } from './readEdit.js';
import { compareParts, newestOf } from './rivals.js';

const MOST_RECEIPTS = 100;

const partsOf = (compared) => map(compared, 'part');

/** Sorts the parts that an edit changes into those `taken`, `lost`, and the `same` already. */
function judge(compared, { collection, signature }, current) {
  const changes = compared.filter(({ changed }) => changed);
  const [news, same] = partition(changes, 'differs');
  const existence = news.find(({ part }) => part === partOf(collection, 'deleted'));
  if (current.conflictOf && existence?.rival) {
    // A copy that was dismissed in ignorance stays, and needs no copy of its own.
    return { changes, same, lost: [], taken: current.deleted ? news : [], beaten: [] };
  }
  const loses = ({ rival }) => Boolean(rival) && signature.updatedAt <= rival.updatedAt;
  const [lost, taken] = existence && loses(existence) ? [news, []] : partition(news, loses);

  const deletes = taken.includes(existence) && existence.values.deleted;
  const buried = compared
    .filter((each) => deletes && each.unseen && !taken.includes(each))
    .map((each) => ({ ...each, rival: existence.rival }));
  const beaten = [...taken.filter(({ rival }) => rival), ...buried];
  return { changes, same, lost, taken, beaten, revives: taken.includes(existence) && !deletes };
}

/** Two edits can each be valid, and not fit together. */
function checkMerged(collection, current, state) {
  const { schema } = COLLECTIONS[collection];
  if (!schema || state.deleted || differingParts(collection, current, state).length === 0) return;
  const { error } = schema.safeParse(state);
  if (error) refuseInvalid(error);
}

/** Writes `state` over `current`. An edit that `isStale` was made without knowing all of that. */
function writeMerged(commit, edit, { current, state, isStale }) {
  const { collection, fields, signature } = edit;
  const { schema, derived } = COLLECTIONS[collection];
  if (schema && differingParts(collection, current, state).length === 0) {
    // Fields of the server's own neither conflict with a person's edit nor count as one.
    const own = difference(Object.keys(fields), isStale ? Object.keys(derived) : []);
    if (own.every((field) => isEqual(state[field] ?? null, current[field] ?? null))) return current;
    return commit.write(collection, { ...current, ...pick(state, own) });
  }
  if (!schema && isEqual(pick(current, Object.keys(fields)), fields)) return current;

  const merged = {
    ...state,
    ...derivedOf(collection, state),
    ...(!isStale && pick(fields, Object.keys(derived))),
    ...(isStale && current.updatedAt > signature.updatedAt
      ? {}
      : { returnedBy: undefined, ...signature }),
  };
  return commit.write(collection, merged, edit);
}

function create(commit, edit) {
  const { collection, fields, signature, creation } = edit;
  const made = { createdBy: signature.updatedBy, createdAt: signature.updatedAt, ...creation };
  const state = { deleted: false, ...made, ...signature, ...fields, orgId: commit.actor.orgId };
  return { status: 'applied', version: commit.write(collection, state, edit).version };
}

function settle(commit, edit, receipt) {
  const { collection, fields, signature, baseVersion } = edit;
  const row = commit.find(collection, fields.id);
  if (!row) return create(commit, edit);

  const current = row.record;
  const compared = compareParts(row, edit, commit.digest);
  const { changes, same, lost, taken, beaten, revives } = judge(compared, edit, current);
  const mine = Object.assign({ ...current, ...fields }, ...map(changes, 'values'));
  const unseen = partsOf(compared.filter((each) => each.unseen || each.rival));

  // A sender's losing edits of one record share a copy. What lost only to a delete comes back.
  const ownCopy = continuedCopy(commit, edit, receipt, partsOf(changes));
  const givesUp = changes.some(({ values }) => values.deleted);
  const disputed = ownCopy ? disputedParts(collection, ownCopy) : [];
  const existence = partOf(collection, 'deleted');
  const wasRestored = !current.deleted && disputed.includes(existence) && !ownCopy.wasDelete;
  const settled = [...partsOf(changes), ...(wasRestored ? [existence] : [])];
  const earlier = givesUp ? [] : difference(disputed, settled);
  const revived = revives || wasRestored ? difference(earlier, unseen) : [];
  const stillLost = difference(earlier, revived);

  const untouched = partsOf(compared.filter((each) => each.differs && !taken.includes(each)));
  const state = { ...mine, ...carriedBy(current, untouched), ...carriedBy(ownCopy, revived) };
  const isStale = unseen.length > 0;
  // Before any copy is written or dismissed, since a refused edit must change nothing.
  if (isStale) checkMerged(collection, current, state);
  const keep = (loser) => writeCopy(commit, collection, { state, ...loser });

  let copy = stillLost.length > 0 ? ownCopy : null;
  if (lost.length > 0 || (copy && stillLost.length < disputed.length)) {
    const loser = { ...mine, ...carriedBy(ownCopy, stillLost) };
    copy = keep({ loser, parts: [...partsOf(lost), ...stillLost], signature, id: ownCopy?.id });
  } else if (ownCopy && !copy) {
    commit.write(collection, { ...ownCopy, ...signature, deleted: true });
  }
  const theirs = Object.values(groupBy(beaten, 'rival.updatedBy')).map((ofOne) => {
    const rival = pick(newestOf(map(ofOne, 'rival')), SIGNATURE);
    const parts = union(partsOf(ofOne), state.deleted ? [existence] : []);
    return keep({ loser: current, parts, signature: rival });
  });
  if (revives) dismissBuried(commit, edit, receipt, state);

  if (same.length > 0) {
    const writes = confirmed(row.lineage, partsOf(same), edit);
    commit.annotate(collection, fields.id, { writes });
  }
  const { version } = writeMerged(commit, edit, { current, state, isStale });
  return {
    version,
    ...(lost.length + beaten.length > 0
      ? { status: 'conflict', won: lost.length === 0 }
      : { status: 'applied' }),
    ...(copy && { copy: { id: copy.id, version: copy.version, baseVersion } }),
    ...(state.deleted && { buried: map(theirs, 'id') }),
  };
}

/** An edit that names no version and no time was made just now, on the current record. */
const completed = (
  commit,
  { baseVersion, madeOn, updatedAt = commit.now, signature, ...edit },
) => ({
  baseVersion: baseVersion ?? Number.MAX_SAFE_INTEGER,
  madeOn: madeOn ?? [],
  signature: { updatedAt, ...commit.author, ...signature },
  ...edit,
});

/**
 * The merge rule, for every write of a record. Changes of different parts all stand. Of two changes
 * of one part, or a delete and an edit, the newer stands and the other is kept as a copy.
 *
 * An edit is `{ collection, fields }`, where the fields are valid and include the `id`, and any of:
 * - `baseVersion`: the version that its author saw, and `madeOn`, that with the ones before it
 * - `was`: the values that its author saw in those fields
 * - `updatedAt`: when it was made, on the server's clock
 * - `sender`: a name for its source, whose own edits never conflict with each other
 * - `editId`: a number that rises with each edit of that sender. A repeat then changes nothing, and
 *   neither does a straggler that a later edit has overtaken.
 * - `isNoRepeat`: in place of an `editId`, if the caller has ruled both out
 * - `rivals`: for a delete, changes outside the record that it must be newer than too
 *
 * An edit without `deleted: false` leaves a deleted record deleted. Gives `{ status, won, version }`.
 */
export function mergeEdit(commit, given) {
  const edit = completed(commit, given);
  const { collection, fields, sender, editId } = edit;
  if (editId === undefined && !edit.isNoRepeat) return settle(commit, edit);

  const receipts = commit.find(collection, fields.id)?.lineage.receipts ?? [];
  const receipt = receipts.find((kept) => kept.sender === sender);
  if (receipt && editId <= receipt.editId) return receipt;

  const outcome = { ...settle(commit, edit, receipt), sender, editId: editId ?? receipt?.editId };
  commit.annotate(collection, fields.id, {
    receipts: [...receipts.filter((kept) => kept !== receipt), outcome].slice(-MOST_RECEIPTS),
  });
  return outcome;
}

/** An older app returns only the fields that it knows. Another return of that version adds the rest. */
function fillIn(commit, { collection, fields, baseVersion }, named) {
  const { record, lineage } = commit.find(collection, fields.id);
  const { lastReturned: first, writes } = lineage;
  if (first?.version !== baseVersion) return;
  const added = difference(named, first.named ?? named);
  const whole = { ...record, ...fields };
  const lacked = differingParts(collection, record, whole).filter(
    (part) =>
      part.fields.some((field) => added.includes(field)) &&
      !(writes?.[part.name]?.at(-1).version > first.became),
  );
  const state = { ...record, ...carriedBy(whole, lacked) };
  if (lacked.length > 0) commit.restate(collection, { ...state, ...derivedOf(collection, state) });
}

/**
 * Takes back version `baseVersion` of a record, which a restore from a dump has lost. Devices may
 * each return a different one, in any order: a version that the record has already passed through
 * changes nothing, and any other is merged like an edit. `named` are the fields that were sent.
 */
export function recoverEdit(commit, edit, named) {
  const { collection, fields, baseVersion, madeOn } = edit;
  const { record, lineage } = commit.find(collection, fields.id) ?? {};
  if (record && union([record.version], record.earlier, lineage.returned).includes(baseVersion)) {
    fillIn(commit, edit, named);
    return { status: 'applied', version: commit.find(collection, fields.id).record.version };
  }
  const returning = completed(commit, { ...edit, returned: baseVersion });
  const outcome = settle(commit, returning);
  commit.annotate(collection, fields.id, {
    lastReturned: {
      ...pick(returning.signature, SIGNATURE),
      version: baseVersion,
      named,
      became: outcome.version,
    },
    returned: union(lineage?.returned, madeOn).slice(-MOST_RECEIPTS),
  });
  return outcome;
}
