const HALF_A_NAME = 30;

/** A name that every file system takes. It keeps the title's end, where plans name their floor. */
export function fileNameOf(title, extension) {
  const letters = [...title.replace(/[\s\p{Cc}/\\:*?"<>|%#]+/gu, ' ').replace(/^[. ]+/, '')];
  const surplus = letters.length - 2 * HALF_A_NAME;
  if (surplus > 0) letters.splice(HALF_A_NAME, surplus, '…');
  return `${letters.join('').trim() || 'Cordon'}.${extension}`;
}
