import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { Problem } from '../../../../domain/Problem.js';

const SECRET_MIN = 16;

export function createTokens({ jwtSecret = '' }) {
  if (jwtSecret.length < SECRET_MIN) {
    const fault = jwtSecret ? `has fewer than ${SECRET_MIN} characters` : 'is not set';
    throw new Problem('bad_setting', `JWT_SECRET ${fault}. Make one with: openssl rand -hex 32`);
  }
  const key = createSecretKey(jwtSecret, 'utf8');

  return {
    issue: ({ user, tokenStamp }) =>
      jwt.sign({ stamp: tokenStamp }, key, { subject: user.id, expiresIn: '30d' }),

    /** The claims of a token that this server signed, expired or not, or null. */
    read(token) {
      try {
        return jwt.verify(token, key, { algorithms: ['HS256'], ignoreExpiration: true });
      } catch {
        return null;
      }
    },
  };
}
