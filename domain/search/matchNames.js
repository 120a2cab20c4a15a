import { eachPrefixed, eachPrefixedWithTypo } from './terms.js';

/**
 * Which of a query's words each name accounts for, by the name's number. All fields are masks:
 * `sure` has the words that match as typed, `main` the longest run of them, and `whole` the run
 * that is the whole name. `typo` is the longest other run that matches with a typo, and
 * `typoWhole` is that again if it is the whole name.
 */
export function matchNames({ terms, starts, postings }, query) {
  const matches = new Map();
  let mask = 0;

  function noteSure(term, wholeTerm) {
    for (let at = starts[term], end = starts[term + 1]; at < end; at++) {
      const entry = postings[at] >> 1;
      const whole = wholeTerm && postings[at] & 1 ? mask : 0;
      const match = matches.get(entry);
      if (!match) matches.set(entry, { sure: mask, main: mask, whole, typo: 0, typoWhole: 0 });
      else {
        match.sure |= mask;
        match.whole ||= whole;
      }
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

  for (const run of query.runs) {
    mask = run.mask;
    eachPrefixed(terms, run.text, noteSure);
  }
  for (const run of query.runs) {
    mask = run.mask;
    if (run.mayHaveTypo) eachPrefixedWithTypo(terms, run.text, noteTypo);
  }
  return matches;
}

export const NO_MATCH = { sure: 0, main: 0, whole: 0, typo: 0, typoWhole: 0 };
