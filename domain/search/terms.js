import { bisect } from '../bisect.js';
import { spellingsOf } from './words.js';

// A term is a name from one of its words to its end, without spaces: "Old Mill Road" gives
// "oldmillroad", "millroad" and "road". Sorted, the terms that begin alike stand together, so the
// list works as a trie that needs no building when it is loaded.

const PAST_ALL = '\uffff';
const MAX_WORDS = 12;
const FEW_TERMS = 4;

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

// A branch of that trie is the terms `from` one `to` another, which share `depth` letters. It is
// split by its next letter when a search first passes through.
const branchOf = (from, to, depth) => ({ from, to, depth, twigs: null, afterAny: null });
const roots = new WeakMap();
const rootOf = (terms) =>
  roots.get(terms) ?? roots.set(terms, branchOf(0, terms.length, 0)).get(terms);

function split(terms, branch) {
  const { to, depth } = branch;
  branch.twigs = new Map();
  for (let from = branch.from + (terms[branch.from]?.length === depth ? 1 : 0); from < to;) {
    const end = bisect(terms, terms[from].slice(0, depth + 1) + PAST_ALL, from + 1, to);
    branch.twigs.set(terms[from][depth], branchOf(from, end, depth + 1));
    from = end;
  }
  return branch.twigs;
}

/** The twigs of a branch, listed under each letter that follows their own. */
function lookAhead(terms, branch) {
  branch.afterAny = new Map();
  (branch.twigs ?? split(terms, branch)).forEach((twig) => {
    for (let at = twig.from, last; at < twig.to; at++) {
      const letter = terms[at][twig.depth];
      if (letter === last) continue;
      last = letter;
      if (branch.afterAny.has(letter)) branch.afterAny.get(letter).push(twig);
      else branch.afterAny.set(letter, [twig]);
    }
  });
  return branch.afterAny;
}

/** Visits the terms of a branch that go on with `rest`. */
function eachContinued(terms, branch, rest, visit) {
  const { depth } = branch;
  for (let at = 0; at < rest.length && branch.to - branch.from > FEW_TERMS; at++) {
    branch = (branch.twigs ?? split(terms, branch)).get(rest[at]);
    if (branch === undefined) return;
  }
  for (let at = branch.from, to = branch.to; at < to; at++) {
    const term = terms[at];
    if (term.startsWith(rest, depth)) visit(at, term.length === depth + rest.length);
  }
}

/** Calls `visit(termNumber, whole)` for each term that begins with `text`. */
export const eachPrefixed = (terms, text, visit) =>
  eachContinued(terms, rootOf(terms), text, visit);

/** The same for a `text` with one letter too many, too few, wrong, or swapped with the next. */
export function eachPrefixedWithTypo(terms, text, visit) {
  let branch = terms.length > 0 && rootOf(terms);
  for (let at = 0; at < text.length && branch; at++) {
    const typed = text[at];
    const twigs = branch.twigs ?? split(terms, branch);
    const next = twigs.get(typed);
    // A slip where every term has the typed letter is also found as a slip further on.
    if (at >= text.length - 2 || next?.from !== branch.from || next.to !== branch.to) {
      const rest = text.slice(at);
      const tail = text.slice(at + 1);
      eachContinued(terms, branch, tail, visit);
      if (!tail) return;
      eachContinued(terms, branch, tail[0] + typed + tail.slice(1), visit);
      const afterAny = branch.afterAny ?? lookAhead(terms, branch);
      afterAny.get(tail[0])?.forEach((twig) => eachContinued(terms, twig, tail, visit));
      afterAny.get(typed)?.forEach((twig) => eachContinued(terms, twig, rest, visit));
    }
    branch = next;
  }
}
