import { Problem } from '../../../domain/Problem.js';
import { hasRole } from '../../../domain/roles.js';
import { repeatable } from '../../../domain/schemas/accounts.js';
import { authenticate } from '../services/accounts/sessions.js';
import { authenticateKey } from '../services/keys.js';

const bearerOf = (req) => /^Bearer +(\S+)$/i.exec(req.headers.authorization)?.[1] ?? '';

/** Lets in accounts with at least this role. */
export const allow = (role) => async (req, _res, next) => {
  req.account = await authenticate(req.app.locals.context, bearerOf(req));
  req.user = req.account.user;
  if (!hasRole(req.user, role)) throw new Problem('forbidden', `This needs the ${role} role`);
  next();
};

/** Lets in any account, also on a device that missed the answer to its own change of password. */
export async function allowOwner(req, _res, next) {
  req.changeId = repeatable.parse(req.query).changeId;
  req.account = await authenticate(req.app.locals.context, bearerOf(req), req.changeId);
  next();
}

/** For a handler that judges the token itself. */
export function anyToken(req, _res, next) {
  req.token = bearerOf(req);
  next();
}

/** Lets in other systems that hold a key of this kind. */
export const allowKey = (kind) => async (req, _res, next) => {
  req.user = await authenticateKey(req.app.locals.context, kind, bearerOf(req));
  next();
};

export const anyone = (_req, _res, next) => next();
