import { credentials, passwordChange } from '../../../domain/schemas/accounts.js';
import { openSession, replacePassword, sessionOf } from '../services/accounts/sessions.js';

export async function signIn(req, res) {
  res.json(await openSession(req.app.locals.context, credentials.parse(req.body), req.ip));
}

export async function renewSession(req, res) {
  res.json(await sessionOf(req.app.locals.context, req.account));
}

export async function setOwnPassword(req, res) {
  const change = passwordChange.parse(req.body);
  res.json(await replacePassword(req.app.locals.context, req.account, change, req.ip));
}
