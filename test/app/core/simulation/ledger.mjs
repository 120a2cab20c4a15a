import assert from 'node:assert/strict';
import {
  derivedOf,
  differingParts,
  disputedParts,
  PARTS,
} from '../../../../domain/sync/content.js';
import { createLibraryLedger } from './libraryLedger.mjs';

const describe = ({ collection, id, part, record }) => [collection, id, part.valuesIn(record)];

/** Notes what everybody sets and what they see before they do, and judges the outcome by that alone. */
export function createLedger() {
  const [claims, overwritten, contested, keptBeside] = [[], [], [], []];
  const library = createLibraryLedger();
  const isSame = (part, ...both) => part.isSame(...both.map(library.underOneName));
  const about = (id, part) => (each) => each.id === id && each.part === part;

  /** `author` has seen these `parts` of `record`, which stands for the record `id`, and given them up. */
  function giveUp(author, id, record, parts) {
    for (const part of parts) {
      // Its own values too, which a form that was opened before them does not show.
      const own = claims.filter(about(id, part)).filter((claim) => claim.author === author);
      for (const given of [{ record }, ...own.filter(({ replaced }) => !replaced)])
        overwritten.push({ id, part, record: given.record, author, order: claims.length });
      for (const claim of own) claim.replaced = true;
    }
  }

  // A value that is not unique may be set again by somebody who has not heard that it was given up.
  // What the server has ended is another matter: it ends only what was set before.
  const wasGivenUp = (claim, order) =>
    claim.replaced ||
    overwritten
      .filter(about(claim.id, claim.part))
      .filter((each) => each.order > order || (!each.byServer && each.author !== claim.author))
      .some(({ record }) => isSame(claim.part, record, claim.record));

  function isKept({ collection, id, part, record, seen }, pulled) {
    // To go along with a renamed folder is no edit. The move is, and has a claim of its own.
    if (seen && !part.isSame(seen, record) && isSame(part, seen, record)) return true;
    // A copy that is kept beside its record takes along what lost while the review was under way.
    const ids = [
      id,
      ...keptBeside.filter(({ conflictOf }) => conflictOf === id).map((copy) => copy.id),
    ];
    const isIn = (stored) => {
      if (!stored.conflictOf) return ids.includes(stored.id) && isSame(part, stored, record);
      if (!ids.includes(stored.conflictOf)) return stored.id === id && isSame(part, stored, record);
      const side = { ...stored, deleted: stored.wasDelete };
      return disputedParts(collection, stored).includes(part) && isSame(part, side, record);
    };
    const counts = (stored) => !stored.deleted || (stored.id === id && part.name === 'deleted');
    return pulled[collection].filter(counts).some(isIn);
  }

  return {
    giveUp,
    /** The server has put an end to this value of a part. */
    end: (id, part, record) =>
      overwritten.push({ id, part, record, byServer: true, order: claims.length }),
    library,
    keepBeside: (copy) => keptBeside.push(copy),

    /** `author` has turned the record that they saw, if any, into `after`. */
    note(author, collection, seen, after, parts = differingParts(collection, seen ?? {}, after)) {
      const { id } = after;
      if (collection === 'folderMoves') library.noteMove(after, seen);
      if (seen)
        giveUp(author, id, seen, after.deleted && !seen.deleted ? PARTS[collection] : parts);
      claims.push(...parts.map((part) => ({ author, collection, id, part, record: after, seen })));
    },

    /** A list has changed these `parts` of a place, which held other values than it last gave. */
    contest: (id, parts) => contested.push(...parts.map((part) => ({ id, part }))),

    /** Every field that anyone set stands, was knowingly overwritten, or is in a conflict copy. */
    assertNothingLost(pulled, isExcused) {
      const lost = claims.filter(
        (claim, order) => !isKept(claim, pulled) && !wasGivenUp(claim, order) && !isExcused(claim),
      );
      assert.deepEqual(lost.map(describe), []);
    },

    /** Only two authors of one field, a list and a person, or a delete make a conflict. */
    assertNoNeedlessCopy(collection, copy) {
      const edits = claims.filter(({ id, seen }) => id === copy.conflictOf && seen);
      const parts = disputedParts(collection, copy);
      if (parts.every((part) => contested.some(about(copy.conflictOf, part)))) return;
      const deletes = parts.some(({ name }) => name === 'deleted');
      const leads = (part) => parts.some(({ name }) => part.followers.includes(name));
      const rivals = edits.filter(({ part }) => deletes || parts.includes(part) || leads(part));
      assert.ok(new Set(rivals.map(({ author }) => author)).size > 1, `${copy.conflictFields}`);
    },
  };
}

export const assertDerived = (collection, record) =>
  assert.deepEqual({ ...record, ...derivedOf(collection, record) }, record);
