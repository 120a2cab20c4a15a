import { createHmac, createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { Problem } from '../../../../domain/Problem.js';
import { sha256 } from '../digest.js';
import { createSeals } from './seals.js';

const SECRET_MIN = 16;

export function createTokens({ jwtSecret = '' }) {
  if (jwtSecret.length < SECRET_MIN) {
    const fault = jwtSecret ? `has fewer than ${SECRET_MIN} characters` : 'is not set';
    throw new Problem('bad_setting', `JWT_SECRET ${fault}. Make one with: openssl rand -hex 32`);
  }
  const key = createSecretKey(jwtSecret, 'utf8');

  return {
    ...createSeals(key),

    issue: ({ user, tokenStamp, sessionId }) =>
      jwt.sign({ stamp: tokenStamp, sid: sessionId }, key, { subject: user.id, expiresIn: '30d' }),

    /** Bytes that only this server can work out from `text`. */
    derive: (text) => createHmac('sha256', key).update(`derived ${text}`).digest(),

    /** The claims of a token that this server signed, expired or not, or null. */
    read(token) {
      try {
        const claims = jwt.verify(token, key, { algorithms: ['HS256'], ignoreExpiration: true });
        // A token of release 1.0 names no sign-in, so it begins one.
        return { ...claims, sid: claims.sid ?? sha256(token) };
      } catch {
        return null;
      }
    },
  };
}
