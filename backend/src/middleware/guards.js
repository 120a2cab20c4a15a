import { Problem } from '../../../domain/Problem.js';
import { hasRole } from '../../../domain/roles.js';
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

/** Lets in other systems that hold a key of this kind. */
export const allowKey = (kind) => async (req, _res, next) => {
  req.user = await authenticateKey(req.app.locals.context, kind, bearerOf(req));
  next();
};

export const anyone = (_req, _res, next) => next();
