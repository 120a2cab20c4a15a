import { eachPrefixed, eachPrefixedWithTypo } from './terms.js';

function longestWord({ words }, among) {
  let longest = -1;
  for (let at = 0; at < words.length; at++)
    if ((among >> at) & 1 && (longest < 0 || words[at].length > words[longest].length))
      longest = at;
  return longest < 0 ? 0 : 1 << longest;
}

/**
 * Which of a query's words each name accounts for, by the name's number. All fields are masks:
 * `sure` has the words that match as typed, `main` the longest run of them, and `whole` the run
 * that is the whole name. `typo` is the longest other run that matches with a typo, and
 * `typoWhole` is that again if it is the whole name. `elsewhere` are the words that something
 * other than the name may account for; unless the query is lenient, a name must have the rest.
 */
export function matchNames({ terms, starts, postings }, query, elsewhere = query.all) {
  const matches = new Map();
  let mask = 0;
  let known = 0;
  let closed = false;

  function noteSure(term, wholeTerm) {
    known |= mask;
    for (let at = starts[term], end = starts[term + 1]; at < end; at++) {
      const entry = postings[at] >> 1;
      const whole = wholeTerm && postings[at] & 1 ? mask : 0;
      const match = matches.get(entry);
      if (match) {
        match.sure |= mask;
        match.whole ||= whole;
      } else if (!closed)
        matches.set(entry, { sure: mask, main: mask, whole, typo: 0, typoWhole: 0 });
    }
  }

  function noteTypo(term, wholeTerm) {
    for (let at = starts[term], end = starts[term + 1]; at < end; at++) {
      const entry = postings[at] >> 1;
      const typoWhole = wholeTerm && postings[at] & 1 ? mask : 0;
      const match = matches.get(entry);
      if (!match) matches.set(entry, { sure: 0, main: 0, whole: 0, typo: mask, typoWhole });
      else if (match.typo === mask) match.typoWhole ||= typoWhole;
      else if (!match.typo && mask & ~match.sure) {
        match.typo = mask;
        match.typoWhole = typoWhole;
      }
    }
  }

  const { runs, lenient } = query;
  const needed = lenient ? 0 : longestWord(query, query.all & ~elsewhere);
  for (let at = 0; at < runs.length; at++) {
    mask = runs[at].mask;
    if (!needed || mask & needed) eachPrefixed(terms, runs[at].text, noteSure);
  }
  if (needed && matches.size) {
    // Short words begin hundreds of names, so they are looked up only if a match still lacks them.
    let lacking = 0;
    matches.forEach(({ sure, whole }) => (lacking |= ~sure & ~(whole && query.numeric)));
    closed = true;
    for (let at = 0; at < runs.length; at++) {
      mask = runs[at].mask;
      if (!(mask & needed) && mask & lacking) eachPrefixed(terms, runs[at].text, noteSure);
    }
  }
  // A word that begins no name holds the typo. If each begins one, only all of them together tell.
  const own = query.longWords & ~elsewhere;
  const unknown = own & ~known;
  query.typoRuns.forEach((run) => {
    mask = run.mask;
    if (unknown ? mask & unknown : !(own & ~mask)) eachPrefixedWithTypo(terms, run.text, noteTypo);
  });
  return matches;
}

export const NO_MATCH = { sure: 0, main: 0, whole: 0, typo: 0, typoWhole: 0 };

/** The match `of` each town of a book, and the `words` and `wholeWords` that name any town. */
export function matchTowns(book, query) {
  const matches = matchNames(book.townTerms, query);
  const towns = { of: (town) => matches.get(Math.abs(town)) ?? NO_MATCH, words: 0, wholeWords: 0 };
  matches.forEach(({ sure, whole }) => {
    towns.words |= sure;
    towns.wholeWords |= whole;
  });
  return towns;
}
