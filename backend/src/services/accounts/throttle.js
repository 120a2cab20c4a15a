import RateLimiterPostgres from 'rate-limiter-flexible/lib/RateLimiterPostgres.js';
import { Problem } from '../../../../domain/Problem.js';
import { sha256 } from '../digest.js';

const WINDOW_S = 15 * 60;
const TRIES = { fromOneAddress: 10, fromNoisyAddress: 3, fromAnywhere: 50 };
const NOISY_AFTER_FAILURES = 100;

function refuseBeyond(allowed, { consumedPoints, msBeforeNext }) {
  if (consumedPoints <= allowed) return;
  throw new Problem('too_many_attempts', 'Too many attempts. Try again later.', {
    retryAfterS: Math.ceil(msBeforeNext / 1000),
  });
}

/**
 * Returns `throttled(login, address, check)`, which resolves to what `check` does unless that login
 * was guessed at too often. An address with many failures gets fewer tries for each login, but is
 * never shut out: a whole station may be behind it. The counts live in the database, and a try is
 * counted before its check, so neither more servers nor parallel requests gain any.
 */
export function createThrottle(db) {
  const counts = new RateLimiterPostgres({
    storeClient: db,
    storeType: 'pool',
    tableName: 'sign_in_attempts',
    tableCreated: true,
    keyPrefix: '',
    points: TRIES.fromAnywhere,
    duration: WINDOW_S,
  });

  return async (login, address, check) => {
    // Hashed, because people type passwords into the wrong field.
    const keys = {
      pair: sha256(`pair ${address} ${login}`),
      login: sha256(`login ${login}`),
      address: sha256(`address ${address}`),
    };
    const noisy = (await counts.get(keys.address))?.consumedPoints >= NOISY_AFTER_FAILURES;
    const allowed = noisy ? TRIES.fromNoisyAddress : TRIES.fromOneAddress;
    refuseBeyond(allowed, await counts.penalty(keys.pair));
    refuseBeyond(TRIES.fromAnywhere, await counts.penalty(keys.login));

    const passed = await check();
    if (passed) await Promise.all([counts.delete(keys.pair), counts.reward(keys.login)]);
    else await counts.penalty(keys.address);
    return passed;
  };
}
