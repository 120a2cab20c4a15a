import { randomBytes } from 'node:crypto';
import { Problem } from '../../../domain/Problem.js';
import { audit } from '../models/audit.js';
import { insertKey, markKeyRevoked, markKeyUsed } from '../models/keys.js';
import { sha256 } from './digest.js';

/** Only a hash is stored, so this is the one time that the secret can be seen. */
export const issueKey = (context, actor, { name, kind }) =>
  context.db.transaction(async (db) => {
    const secret = `cordon_${randomBytes(20).toString('hex')}`;
    const stored = { name, kind, secretHash: sha256(secret), ending: secret.slice(-4) };
    const key = await insertKey(db, actor.orgId, stored);
    await audit(db, actor, 'keys.issued', { name });
    return { ...key, secret };
  });

export const revokeKey = (context, actor, id) =>
  context.db.transaction(async (db) => {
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
