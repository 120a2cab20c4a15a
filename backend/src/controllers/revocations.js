import { revocations } from '../../../domain/schemas/accounts.js';
import { listRevocations, repeatRevocations } from '../services/revocations.js';

export async function list(req, res) {
  res.json(await listRevocations(req.app.locals.context, req.user.orgId));
}

export async function repeat(req, res) {
  await repeatRevocations(req.app.locals.context, req.user, revocations.parse(req.body));
  await list(req, res);
}
