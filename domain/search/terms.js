import { bisect } from '../bisect.js';
import { spellingsOf } from './words.js';

// A term is a name from one of its words to its end, without spaces: "Old Mill Road" gives
// "oldmillroad", "millroad" and "road". Sorted, the terms that begin alike stand together, so the
// list works as a trie that needs no building when it is loaded.

const PAST_ALL = '\uffff';
const MAX_WORDS = 12;

/**
 * Indexes names as plain JSON. The postings of `terms[i]` run from `starts[i]` to `starts[i + 1]`;
 * each is twice a name's number, plus one if the term is the whole name. An entry with several
 * names gives them as a list.
 */
export function indexTerms(names) {
  const byTerm = new Map();
  names.forEach((name, entry) => {
    for (const words of Array.isArray(name) ? name.flatMap(spellingsOf) : spellingsOf(name)) {
      let term = words.slice(MAX_WORDS).join('');
      for (let first = Math.min(words.length, MAX_WORDS) - 1; first >= 0; first--) {
        term = words[first] + term;
        const posting = 2 * entry + (first === 0 ? 1 : 0);
        const known = byTerm.get(term);
        if (!known) byTerm.set(term, [posting]);
        else if (known[known.length - 1] !== posting) known.push(posting);
      }
    }
  });
  const index = { terms: [...byTerm.keys()].sort(), starts: [0], postings: [] };
  for (const term of index.terms) {
    for (const posting of byTerm.get(term)) index.postings.push(posting);
    index.starts.push(index.postings.length);
  }
  return index;
}

/** The entries whose whole name is `text`. */
export function entriesNamed({ terms, starts, postings }, text) {
  const term = bisect(terms, text);
  if (terms[term] !== text) return [];
  const named = postings.slice(starts[term], starts[term + 1]).filter((posting) => posting & 1);
  return [...new Set(named)].map((posting) => posting >> 1);
}

/** The entries with a term that begins with `text`. */
export function entriesPrefixed({ terms, starts, postings }, text) {
  const [from, to] = [bisect(terms, text), bisect(terms, text + PAST_ALL)];
  return [...new Set(postings.slice(starts[from], starts[to]).map((posting) => posting >> 1))];
}

/** Calls `visit(termNumber, whole)` for each term that begins with `text`. */
export function eachPrefixed(terms, text, visit, from = 0, to = terms.length) {
  for (let at = bisect(terms, text, from, to); at < to && terms[at].startsWith(text); at++) {
    visit(at, terms[at].length === text.length);
  }
}

/** The same for a `text` with one letter too many, too few, wrong, or swapped with the next. */
export function eachPrefixedWithTypo(terms, text, visit) {
  let from = 0;
  let to = terms.length;
  for (let at = 0; at < text.length && from < to; at++) {
    const head = text.slice(0, at);
    const typed = text[at];
    const tail = text.slice(at + 1);
    eachPrefixed(terms, head + tail, visit, from, to);
    if (!tail) return;
    eachPrefixed(terms, head + tail[0] + typed + tail.slice(1), visit, from, to);

    // Only the letters that really follow `head` in some term are tried.
    let branch = terms[from].length === at ? from + 1 : from;
    while (branch < to) {
      const stem = terms[branch].slice(0, at + 1);
      const end = bisect(terms, stem + PAST_ALL, branch, to);
      eachPrefixed(terms, stem + tail, visit, branch, end);
      eachPrefixed(terms, stem + typed + tail, visit, branch, end);
      branch = end;
    }
    from = bisect(terms, head + typed, from, to);
    to = bisect(terms, head + typed + PAST_ALL, from, to);
  }
}
