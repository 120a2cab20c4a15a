import { carriedBy, derivedOf, disputedParts } from './content.js';

/** Writes the record `state` with the `parts` of the losing side as a conflict copy. */
export function writeCopy(commit, collection, { state, loser, parts, signature, id }) {
  const lost = { ...state, ...carriedBy(loser, parts) };
  const copy = {
    ...lost,
    ...derivedOf(collection, lost),
    ...signature,
    id: id ?? commit.newId(),
    deleted: false,
    conflictOf: state.conflictOf ?? state.id,
    conflictFields: parts.flatMap(({ fields }) => fields),
    wasDelete: lost.deleted,
    keptFrom: undefined,
  };
  return commit.write(collection, copy);
}

/** The conflict copies that a further edit of these rows may replace. */
export const copiesNamedBy = (rows) =>
  rows.flatMap(({ collection, lineage }) =>
    (lineage.receipts ?? [])
      .flatMap(({ copy, buried = [] }) => (copy ? [copy.id, ...buried] : buried))
      .map((id) => ({ collection, id })),
  );

/**
 * The copy that holds the losing edits which this one continues, unless somebody has dealt with it.
 * `parts` are those that the edit changes.
 */
export function continuedCopy(commit, { collection, baseVersion, was = {} }, receipt, parts) {
  if (receipt?.copy?.baseVersion !== baseVersion) return null;
  const copy = commit.find(collection, receipt.copy.id)?.record;
  if (copy?.version !== receipt.copy.version) return null;
  const isBuiltOn = (part) =>
    !parts.includes(part) || part.name === 'deleted' || part.isSame(copy, { ...copy, ...was });
  return disputedParts(collection, copy).every(isBuiltOn) ? copy : null;
}

/** A sender who takes a delete back leaves nothing to review of the edits that it had `buried`. */
export function dismissBuried(commit, { collection, signature }, receipt, state) {
  for (const id of receipt?.buried ?? []) {
    const copy = commit.find(collection, id).record;
    if (
      copy.conflictOf &&
      disputedParts(collection, copy).every((part) => part.isSame(copy, state))
    ) {
      commit.write(collection, { ...copy, ...signature, deleted: true });
    }
  }
}
