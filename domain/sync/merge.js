import { sameContent } from './content.js';

const MOST_RECEIPTS = 100;

const contentVersion = ({ record, lineage }) => lineage.sameSince ?? record.version;

const copyOf = (loser, id) => ({
  ...loser,
  id,
  conflictOf: loser.conflictOf ?? loser.id,
  deleted: false,
  wasDelete: loser.deleted,
});

/** The copy that holds this sender's previous edit, unless somebody has dealt with it since. */
function untouchedCopy(ledger, collection, receipt) {
  const copy = receipt?.copy && ledger.find(collection, receipt.copy.id)?.record;
  return copy && copy.version === receipt.copy.version ? copy : null;
}

function settleConflict(ledger, { collection, state }, current, receipt, newId) {
  const earlier = untouchedCopy(ledger, collection, receipt);
  if (state.updatedAt <= current.updatedAt) {
    const { id, version } = ledger.write(collection, copyOf(state, earlier?.id ?? newId()));
    return { status: 'conflict', won: false, version: current.version, copy: { id, version } };
  }
  if (earlier) ledger.write(collection, { ...earlier, deleted: true });
  ledger.write(collection, copyOf(current, newId()));
  return { status: 'conflict', won: true, version: ledger.write(collection, state).version };
}

function decide(ledger, edit, row, receipt, newId) {
  const { collection, state, baseVersion } = edit;
  if (row && sameContent(collection, row.record, state)) {
    return { status: 'applied', version: row.record.version };
  }
  // A sender knows what it wrote itself, even if the reply with that version never reached it.
  const known = Math.max(baseVersion, receipt && !receipt.copy ? receipt.version : 0);
  if (!row || known >= contentVersion(row)) {
    return { status: 'applied', version: ledger.write(collection, state).version };
  }
  return settleConflict(ledger, edit, row.record, receipt, newId);
}

/**
 * The merge rule. An edit made on the current content is applied. Of two edits of one version the
 * newer `updatedAt` wins, and the other is kept as a copy. A repeat, or a straggler that a later
 * edit of the same sender has overtaken, changes nothing.
 */
export function mergeEdit(ledger, edit, newId) {
  const { collection, state, sender, editId } = edit;
  const row = ledger.find(collection, state.id);
  const receipts = row?.lineage.receipts ?? [];
  const receipt = receipts.find((kept) => kept.sender === sender);
  if (receipt && editId <= receipt.editId) return receipt;

  const outcome = { ...decide(ledger, edit, row, receipt, newId), sender, editId };
  ledger.annotate(collection, state.id, {
    receipts: [...receipts.filter((kept) => kept !== receipt), outcome].slice(-MOST_RECEIPTS),
  });
  return outcome;
}

/**
 * Takes back version `baseVersion` of a record, which a restore from a dump has lost. Devices may
 * each return a different lost version, in any order: the latest stands, with no conflict among
 * them. Only an edit made since the restore can conflict with it.
 */
export function recoverEdit(ledger, edit, isLost, newId) {
  const { collection, state, baseVersion } = edit;
  const row = ledger.find(collection, state.id);
  if (row && (!isLost(baseVersion) || baseVersion <= row.lineage.recovered)) {
    return { status: 'applied', version: row.record.version };
  }
  if (row && baseVersion < contentVersion(row)) {
    const outcome = mergeEdit(ledger, { ...edit, sender: '', editId: baseVersion }, newId);
    ledger.annotate(collection, state.id, { recovered: baseVersion });
    return outcome;
  }
  const lineage = { sameSince: baseVersion, recovered: baseVersion };
  return { status: 'applied', version: ledger.write(collection, state, lineage).version };
}
