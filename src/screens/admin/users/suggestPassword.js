// 32 characters, none of which is mistaken for another on a slip of paper.
const CHARACTERS = 'abcdefghijkmnpqrstuvwxyz23456789';

/** Twelve random characters in groups of four, taken from the random bytes of a version 4 UUID. */
export function suggestPassword(uuid) {
  const [first, second, , , last] = uuid.split('-');
  const signs = (first + second + last).replace(/../g, (hex) => CHARACTERS[parseInt(hex, 16) % 32]);
  return signs.match(/.{4}/g).join('-');
}
