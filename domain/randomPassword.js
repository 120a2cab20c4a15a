// 32 characters, none of which is mistaken for another on a slip of paper.
const CHARACTERS = 'abcdefghijkmnpqrstuvwxyz23456789';

/** Twelve characters in groups of four, from the first twelve of some random `bytes`. */
export function passwordFrom(bytes) {
  const signs = Array.from(bytes.slice(0, 12), (byte) => CHARACTERS[byte % 32]).join('');
  return signs.match(/.{4}/g).join('-');
}
