import { isOtherMark } from '../placeTypes.js';
import { entriesNamed } from '../terms.js';
import { isInside } from './wording.js';

/**
 * Every town, street, district, place and object that the text names in full, as
 * `{ kind, source, entry, first, last }`. `source` is the book or the index of objects.
 */
export function findNames({ books = [], objects = [] }, { words, runs }) {
  const names = [];
  function look(source, terms, kindOf) {
    const seen = new Set();
    for (const { text, first, last } of runs) {
      for (const entry of entriesNamed(terms, text)) {
        const key = `${entry} ${first} ${last}`;
        const kind = !seen.has(key) && kindOf(entry, words.slice(first, last + 1));
        if (kind) names.push({ kind, source, entry, first, last, text });
        seen.add(key);
      }
    }
  }
  for (const book of books) {
    const { streets, places } = book;
    look(book, book.townTerms, () => 'town');
    look(
      book,
      book.streetTerms,
      (street, own) =>
        (own[0].part === own.at(-1).part || /[,:(]| - /.test(streets.name[street])) && 'street',
    );
    look(book, book.placeTerms, (place, own) => {
      if (places.type[place] === 'district') return 'district';
      return (
        !isOtherMark(
          places,
          place,
          own.map(({ text }) => text),
        ) && 'place'
      );
    });
  }
  for (const index of objects) look(index, index.names, () => 'object');

  // "Old Mill Road" does not name Mill Road, and "Basement" after an address names no bar.
  const isHidden = (name) =>
    names.some((other) => ['street', 'town'].includes(other.kind) && isInside(name, other)) ||
    (name.first > 0 && words.slice(name.first, name.last + 1).every(({ detail }) => detail));
  return names.filter((name) => !isHidden(name));
}
