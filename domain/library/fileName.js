import { cutMiddle } from '../text.js';

const LONGEST_NAME = 61;

/** A name that every file system takes. It keeps the title's end, where plans name their floor. */
export function fileNameOf(title, extension) {
  const plain = title.replace(/[\s\p{Cc}/\\:*?"<>|%#]+/gu, ' ').replace(/^[. ]+/, '');
  return `${cutMiddle(plain, LONGEST_NAME).trim() || 'Cordon'}.${extension}`;
}
