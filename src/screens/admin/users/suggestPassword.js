import { hexToBytes } from '@noble/hashes/utils.js';
import { passwordFrom } from '../../../../domain/randomPassword.js';

/** A password from the parts of a version 4 UUID that are wholly random. */
export function suggestPassword(uuid) {
  const [first, second, , , last] = uuid.split('-');
  return passwordFrom(hexToBytes(first + second + last));
}
