import { passwordChange, signInRequest, someUsers } from '../../../domain/schemas/accounts.js';
import { wasSetBy } from '../services/accounts/passwords.js';
import {
  closeSession,
  listDisabled,
  openSession,
  replacePassword,
  sessionOf,
} from '../services/accounts/sessions.js';

export async function signIn(req, res) {
  res.json(await openSession(req.app.locals.context, signInRequest.parse(req.body), req.ip));
}

export async function signOut(req, res) {
  await closeSession(req.app.locals.context, req.token);
  res.json({ ended: true });
}

export async function showDisabled(req, res) {
  const { userIds } = someUsers.parse(req.body);
  res.json({ disabled: await listDisabled(req.app.locals.context, userIds) });
}

export async function renewSession({ app, account, changeId, backupOutdated }, res) {
  const session = { ...(await sessionOf(app.locals.context, account)), backupOutdated };
  res.json({ ...session, ...(changeId && { passwordChanged: wasSetBy(account, changeId) }) });
}

export async function setOwnPassword(req, res) {
  const change = { ...passwordChange.parse(req.body), changeId: req.changeId };
  res.json(await replacePassword(req.app.locals.context, req.account, change, req.ip));
}
