import { junctionsBetween, townOfStreet } from '../addressBook.js';
import { JOINING_SIGN, JOINING_WORDS, OPENING_WORDS } from '../findJunctions.js';
import { entriesNamed } from '../terms.js';

// "5th & Market" leaves these out, and the two streets' meeting tells which are meant.
const SIDES = ['', 'north', 'south', 'east', 'west'];
const ENDINGS = ['', 'street', 'avenue', 'road', 'drive', 'lane', 'boulevard'];

/** The streets that the longest of `runs` names, and that run's `first` and `last` word. */
function longestStreet(book, runs) {
  let best = null;
  for (const { text, first, last } of runs) {
    const streets = SIDES.flatMap((side) =>
      ENDINGS.flatMap((ending) => entriesNamed(book.streetTerms, side + text + ending)),
    );
    if (!streets.length || (best && last - first < best.last - best.first)) continue;
    if (!best || last - first > best.last - best.first)
      best = { first, last, streets: [], inFull: [] };
    best.streets.push(...streets);
    best.inFull.push(...entriesNamed(book.streetTerms, text));
  }
  return best;
}

/** Each place where one street's name may end, and the next may begin. */
const jointsOf = (words) =>
  words.flatMap(({ text, gap }, at) => {
    if (at && JOINING_WORDS.includes(text)) return { end: at - 1, start: at + 1 };
    return at && JOINING_SIGN.test(gap) ? { end: at - 1, start: at } : [];
  });

/** The readings of a text as the meeting of two streets. */
export function readJunctions({ words, runs }, books) {
  const inOnePart = ({ first, last }) => words[first].part === words[last].part;
  return jointsOf(words).flatMap(({ end, start }) =>
    books.flatMap((book) => {
      const one = longestStreet(
        book,
        runs.filter((run) => run.last === end && inOnePart(run)),
      );
      const other =
        one &&
        longestStreet(
          book,
          runs.filter((run) => run.first === start && inOnePart(run)),
        );
      if (!other) return [];
      let { first } = one;
      while (OPENING_WORDS.includes(words[first - 1]?.text)) first--;
      const inFull = junctionsBetween(book, one.inFull, other.inFull);
      const met = inFull.length ? inFull : junctionsBetween(book, one.streets, other.streets);
      // A junction's town is only that of its neighbours, so a town that has both streets will do.
      const [ones, others] = [one, other].map(({ streets }) =>
        streets.map((street) => townOfStreet(book, street)),
      );
      const shared = met.length === 1 ? ones.filter((town) => others.includes(town)) : [];
      return met.map(({ result, one: street }) => ({
        result,
        complete: !one.inFull.some((named) => other.inFull.includes(named)),
        first,
        last: other.last,
        towns: [townOfStreet(book, street), ...(book.streets.houses[street] ? [] : shared)],
      }));
    }),
  );
}
