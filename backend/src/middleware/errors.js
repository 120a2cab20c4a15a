import { statusOf } from '../../../domain/httpStatus.js';
import { Problem } from '../../../domain/Problem.js';
import { isConnectionLoss } from '../models/database.js';
import { problemOf } from '../services/problems.js';

const DISCARD_MS = 30_000;

export function unknownRoute() {
  throw new Problem('not_found', 'No such route');
}

function ownFault(error, req) {
  req.app.locals.context.log.error(`${req.method} ${req.route?.path} failed`, error);
  return isConnectionLoss(error)
    ? new Problem('unavailable', 'The database is out of reach. Try again in a moment.')
    : new Problem('server_error', 'The server failed. Its log has the cause.');
}

/** Reads a refused body to its end, as many clients read the reply only after sending all. */
function discardBody(req) {
  const timeout = setTimeout(() => req.destroy(), DISCARD_MS).unref();
  req.once('end', () => clearTimeout(timeout)).resume();
}

export function answerError(error, req, res, _next) {
  if (res.headersSent || res.destroyed) return void res.destroy();

  const problem = problemOf(error) ?? ownFault(error, req);
  const { status, ...details } = problem.details;
  if (details.retryAfterS) res.set('Retry-After', details.retryAfterS);
  if (!req.complete) discardBody(req);
  res
    .status(statusOf(problem))
    .type('json')
    .json({
      error: {
        code: problem.code,
        message: problem.message,
        ...(Object.keys(details).length > 0 && { details }),
      },
    });
}
