import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';
import { COLLECTIONS } from '../../../../domain/collections.js';
import { id as recordId } from '../../../../domain/schemas/fields.js';
import { findTakenNumbers } from '../../models/records.js';

const NUMBERED = Object.keys(COLLECTIONS).filter((name) => COLLECTIONS[name].numbered);

const claim = z.object({
  id: recordId,
  number: z.int().min(1).max(9_999_999),
  conflictOf: z.null().optional(),
});

/** Lets the records that a push returns after a restore keep those of their numbers that are free. */
export async function keepNumbers({ db, actor, commit }, { edits }) {
  for (const collection of NUMBERED) {
    const claims = edits
      .filter((edit) => edit.collection === collection && edit.sent?.recovered)
      .flatMap(({ sent }) => claim.safeParse(sent).data ?? [])
      .filter(({ id }) => !commit.find(collection, id)?.record.number);
    if (claims.length === 0) continue;
    const numbers = claims.map(({ number }) => number);
    const taken = await findTakenNumbers(db, actor.orgId, collection, numbers);
    for (const { id, number } of uniqBy(claims, 'number')) {
      if (!taken.includes(number)) commit.reserveNumber(collection, id, number);
    }
  }
}
