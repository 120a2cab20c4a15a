import { rosterQuery } from '../../../domain/roster/fields.js';
import { newUser, repeatable, userChange } from '../../../domain/schemas/accounts.js';
import { sortByName } from '../../../domain/text.js';
import { listUsers } from '../models/users.js';
import { importRoster } from '../services/roster/importRoster.js';
import { addUser, changeUser } from '../services/users.js';
import { pathId } from './pathId.js';

export async function list(req, res) {
  const users = await listUsers(req.app.locals.context.db, req.user.orgId);
  res.json({ users: sortByName(users, ({ displayName }) => displayName) });
}

export async function add(req, res) {
  const fields = { ...newUser.parse(req.body), ...repeatable.parse(req.query) };
  res.status(201).json(await addUser(req.app.locals.context, req.user, fields));
}

export async function change(req, res) {
  const fields = { ...userChange.parse(req.body), ...repeatable.parse(req.query) };
  res.json(await changeUser(req.app.locals.context, req.user, pathId(req), fields));
}

export async function addRoster(req, res) {
  const options = rosterQuery.parse(req.query);
  res.json(await importRoster(req.app.locals.context, req.account, req.body, options));
}
