import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { deflateRawSync, inflateRawSync } from 'node:zlib';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG = { authTagLength: 16 };

/** Values that others carry for this server, and can neither read, change nor use for another purpose. */
export function createSeals(secret) {
  const keyFor = (purpose) => Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
  return {
    seal(purpose, value) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(CIPHER, keyFor(purpose), iv, TAG);
      const body = [cipher.update(deflateRawSync(JSON.stringify(value))), cipher.final()];
      return Buffer.concat([iv, ...body, cipher.getAuthTag()]).toString('base64url');
    },

    /** Null for a text that this server did not seal for that purpose. */
    unseal(purpose, text) {
      try {
        const bytes = Buffer.from(text, 'base64url');
        const cipher = createDecipheriv(CIPHER, keyFor(purpose), bytes.subarray(0, IV_BYTES), TAG);
        cipher.setAuthTag(bytes.subarray(-TAG.authTagLength));
        const body = [cipher.update(bytes.subarray(IV_BYTES, -TAG.authTagLength)), cipher.final()];
        return JSON.parse(inflateRawSync(Buffer.concat(body)));
      } catch {
        return null;
      }
    },
  };
}
