import { randomUUID } from 'node:crypto';
import { Problem } from '../../../domain/Problem.js';
import { noteChange } from '../models/accessChanges.js';
import { audit } from '../models/audit.js';
import { markKeyRevoked, markKeyUsed, saveKey } from '../models/keys.js';
import { sha256 } from './digest.js';

/**
 * Only a hash is stored. The secret follows from the `changeId`, so a caller who missed the answer
 * gets the same key again, or a new one if that has been revoked.
 */
export const issueKey = (context, actor, { name, kind, changeId = randomUUID() }) =>
  context.db.transaction(async (db) => {
    for (let round = 0; ; round++) {
      const bytes = context.tokens.derive(`key ${actor.orgId} ${kind} ${changeId} ${round}`);
      const secret = `cordon_${bytes.toString('hex', 0, 20)}`;
      const stored = { name, kind, secretHash: sha256(secret), ending: secret.slice(-4) };
      const { isNew, ...key } = (await saveKey(db, actor.orgId, stored)) ?? {};
      if (!key.id) continue;
      if (isNew) {
        await noteChange(db, { orgId: actor.orgId, id: key.id }, ['key']);
        await audit(db, actor, 'keys.issued', { name });
      }
      return { ...key, secret };
    }
  });

export const revokeKey = (context, actor, id) =>
  context.db.transaction(async (db) => {
    await noteChange(db, { orgId: actor.orgId, id }, ['key']);
    const key = await markKeyRevoked(db, actor.orgId, id);
    if (!key) throw new Problem('not_found', 'No such key');
    await audit(db, actor, 'keys.revoked', { name: key.name });
    return key;
  });

/** The actor that a key of this kind stands for. */
export async function authenticateKey({ db }, kind, secret) {
  const key = await markKeyUsed(db, kind, sha256(secret));
  if (!key) throw new Problem('unauthorized', `This needs a valid ${kind} key`);
  return { id: null, orgId: key.orgId, displayName: key.name, keyId: key.id };
}
