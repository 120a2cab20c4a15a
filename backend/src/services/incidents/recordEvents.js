import { eventsOf } from '../../../../domain/situation/events.js';
import { findUser } from '../../models/users.js';

/** A record that is returned after a restore can be new here, yet last edited by somebody else. */
async function asCreatorOf(db, { orgId, createdBy, createdAt }) {
  const creator = await findUser(db, orgId, createdBy);
  return { actorId: createdBy, actorName: creator?.displayName ?? '', at: createdAt };
}

/** Writes each change to its incident's log, in the transaction that made the change. */
export async function recordEvents(batch, changes) {
  const events = [];
  for (const { collection, before, after, signed } of changes) {
    const [first, ...rest] = eventsOf(collection, before, { ...after, ...signed });
    if (!first) continue;
    const byAnother = !before && !after.conflictOf && after.createdBy !== after.updatedBy;
    events.push({ ...first, ...(byAnother && (await asCreatorOf(batch.db, after))) }, ...rest);
  }
  return batch.save('events', events);
}
