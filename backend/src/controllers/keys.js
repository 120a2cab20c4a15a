import { newKey, repeatable } from '../../../domain/schemas/accounts.js';
import { sortByName } from '../../../domain/text.js';
import { listKeys } from '../models/keys.js';
import { issueKey, revokeKey } from '../services/keys.js';
import { pathId } from './pathId.js';

export async function list(req, res) {
  res.json({ keys: sortByName(await listKeys(req.app.locals.context.db, req.user.orgId)) });
}

export async function issue(req, res) {
  const fields = { ...newKey.parse(req.body), ...repeatable.parse(req.query) };
  res.status(201).json(await issueKey(req.app.locals.context, req.user, fields));
}

export async function revoke(req, res) {
  res.json(await revokeKey(req.app.locals.context, req.user, pathId(req)));
}
