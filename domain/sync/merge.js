import union from 'lodash/union.js';
import { sameContent } from './content.js';

const MOST_RECEIPTS = 100;

/** Whether whoever saw `version` of a record saw what it holds now. */
const isCurrent = ({ record, lineage }, version) =>
  (version >= (lineage.sameSince ?? record.version) && version <= record.version) ||
  version === lineage.recoveredFrom;

const copyOf = (loser, id) => ({
  ...loser,
  id,
  conflictOf: loser.conflictOf ?? loser.id,
  deleted: false,
  wasDelete: loser.deleted,
});

/** The copy that holds the losing edit which this one continues, unless somebody has dealt with it. */
function untouchedCopy(commit, { collection, baseVersion }, receipt) {
  if (receipt?.copy?.baseVersion !== baseVersion) return null;
  const { record } = commit.find(collection, receipt.copy.id);
  return record.version === receipt.copy.version ? record : null;
}

function keepNewerAndCopyOther(commit, edit, current, receipt) {
  const { collection, state, baseVersion, madeOn } = edit;
  const ownCopy = untouchedCopy(commit, edit, receipt);
  if (state.updatedAt <= current.updatedAt) {
    const { id, version } = commit.write(collection, copyOf(state, ownCopy?.id ?? commit.newId()));
    const copy = { id, version, baseVersion };
    return { status: 'conflict', won: false, version: current.version, copy };
  }
  if (ownCopy) commit.write(collection, { ...ownCopy, deleted: true });
  commit.write(collection, copyOf(current, commit.newId()));
  const { version } = commit.write(collection, state, madeOn);
  return { status: 'conflict', won: true, version };
}

function decide(commit, edit, receipt) {
  const { collection, state, madeOn } = edit;
  const row = commit.find(collection, state.id);
  if (row && sameContent(collection, row.record, state)) {
    return { status: 'applied', version: row.record.version };
  }
  // A sender knows what it wrote itself, even if the reply with that version never reached it.
  const known = receipt && !receipt.copy ? [...madeOn, receipt.version] : madeOn;
  if (!row || known.some((version) => isCurrent(row, version))) {
    return { status: 'applied', version: commit.write(collection, state, madeOn).version };
  }
  return keepNewerAndCopyOther(commit, edit, row.record, receipt);
}

/**
 * The merge rule. An edit made on the current content is applied. Of two edits of one version the
 * newer `updatedAt` wins, and the other is kept as a copy. A repeat, or a straggler that a later
 * edit of the same sender has overtaken, changes nothing.
 *
 * `state` is the record as the edit leaves it, and `madeOn` its base version with those before it.
 */
export function mergeEdit(commit, edit) {
  const { collection, state, sender, editId } = edit;
  const receipts = commit.find(collection, state.id)?.lineage.receipts ?? [];
  const receipt = receipts.find((kept) => kept.sender === sender);
  if (receipt && editId <= receipt.editId) return receipt;

  const outcome = { ...decide(commit, edit, receipt), sender, editId };
  commit.annotate(collection, state.id, {
    receipts: [...receipts.filter((kept) => kept !== receipt), outcome].slice(-MOST_RECEIPTS),
  });
  return outcome;
}

/**
 * Takes back version `baseVersion` of a record, which a restore from a dump has lost. Devices may
 * each return a different one, in any order: a version that the record has already passed through
 * changes nothing, and any other is merged like an edit.
 */
export function recoverEdit(commit, edit) {
  const { collection, state, baseVersion, madeOn } = edit;
  const { record, lineage } = commit.find(collection, state.id) ?? {};
  if (record && union([record.version], record.earlier, lineage.returned).includes(baseVersion)) {
    return { status: 'applied', version: record.version };
  }
  const outcome = decide(commit, edit);
  commit.annotate(collection, state.id, {
    returned: union(lineage?.returned, madeOn).slice(-MOST_RECEIPTS),
    ...(!outcome.copy && { recoveredFrom: baseVersion }),
  });
  return outcome;
}
