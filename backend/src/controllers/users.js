import { newUser, userChange } from '../../../domain/schemas/accounts.js';
import { listUsers } from '../models/users.js';
import { addUser, changeUser } from '../services/users.js';
import { pathId } from './pathId.js';

export async function list(req, res) {
  res.json({ users: await listUsers(req.app.locals.context.db, req.user.orgId) });
}

export async function add(req, res) {
  res.status(201).json(await addUser(req.app.locals.context, req.user, newUser.parse(req.body)));
}

export async function change(req, res) {
  const fields = userChange.parse(req.body);
  res.json(await changeUser(req.app.locals.context, req.user, pathId(req), fields));
}
