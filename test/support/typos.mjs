const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** One slip in `text`, chosen by three whole numbers: a letter dropped, added, changed or swapped. */
export function withTypo(text, [place, kind, letter]) {
  const places = [...text.matchAll(/[a-z](?=[a-z])/gi)].map((match) => match.index);
  if (!places.length) return text;
  const at = places[place % places.length];
  const [head, here, next, tail] = [text.slice(0, at), text[at], text[at + 1], text.slice(at + 2)];
  const wrong = LETTERS[letter % LETTERS.length];
  return head + [next, here + wrong + next, wrong + next, next + here][kind % 4] + tail;
}
