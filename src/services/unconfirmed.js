import { Problem } from '../../domain/Problem.js';

/** For the `catch` of a request that changes something: without an answer, it may have been done. */
export function asUnconfirmed(error) {
  throw ['offline', 'cancelled'].includes(error.code) ? new Problem('unconfirmed') : error;
}
