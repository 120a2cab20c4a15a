import { GRADE, GRADE_BITS, termsOf } from './terms.js';
import { indexOf, markPages, vocabularyOf } from './wordIndex.js';
import { cleanText } from './words.js';

const WEIGHT = { wholeTitle: 1000, title: 3, page: 2, folder: 1 };

function countBits(bits) {
  let count = 0;
  for (let rest = bits; rest; rest &= rest - 1) count++;
  return count;
}

/** Indexes titles and folders, as the two pages of each document. */
export function indexNames(documents) {
  const names = documents.flatMap(({ title, folder }) => [title, folder.replaceAll('/', ' ')]);
  return indexOf('names', vocabularyOf(names.map(cleanText)));
}

function grade(terms, indexes) {
  const grades = indexes.map(({ firstPages }) => new Uint32Array(firstPages.at(-1)));
  const mark = (find, term) =>
    indexes.filter((index, i) => markPages(index, find, grades[i], term * GRADE_BITS)).length > 0;
  const finders = terms.map(({ exact, loose }, term) => {
    if (mark(exact, term)) return exact;
    mark(loose, term);
    return loose;
  });
  return {
    grades,
    finders,
    similar: finders.some((find, term) => find !== terms[term].exact),
    everyTerm: terms.reduce((bits, _, term) => bits | (GRADE.inside << (term * GRADE_BITS)), 0),
  };
}

/** The pages of a document that hold the `needed` terms, and the best of them. */
function hitsIn(grades, { first, end }, needed) {
  const hits = { pages: [], page: undefined, fit: 0 };
  let last = 0;
  for (let page = first; page < end; page++) {
    const bits = grades[page];
    if ((bits & needed) !== needed) continue;
    hits.pages.push(page - first + 1);
    if (bits === last) continue;
    last = bits;
    const fit = countBits(bits);
    if (fit > hits.fit) {
      hits.fit = fit;
      hits.page = page - first + 1;
    }
  }
  return hits;
}

/** Pages with every term if there are any, or else pages with those that the names lack. */
function bestHitsIn(grades, place, everyTerm, unnamed) {
  const hits = hitsIn(grades, place, everyTerm);
  return hits.page || !unnamed || unnamed === everyTerm ? hits : hitsIn(grades, place, unnamed);
}

const NO_HITS = { pages: [], page: undefined, fit: 0 };

/**
 * Searches `documents` by `names` (from `indexNames`) and by `texts`, the word indexes that know
 * a document as `keyOf(document)`. Both searches also return `finders`, for `snippetOf`, and
 * `similar`, which says that a term was found only in another spelling.
 */
export function createLibrarySearch(documents, names, texts, keyOf) {
  const placeOfKey = new Map();
  texts.forEach(({ keys, firstPages }, text) =>
    keys.forEach((key, k) =>
      placeOfKey.set(key, { text, first: firstPages[k], end: firstPages[k + 1] }),
    ),
  );
  const places = documents.map((document) => placeOfKey.get(keyOf(document)));

  return {
    /** Every term must stand in the title, in the folder or on one page. Best results first. */
    everywhere(query) {
      const { grades, everyTerm, ...found } = grade(termsOf(query), [...texts, names]);
      const ofNames = grades.at(-1);
      const results = [];
      for (let d = 0; everyTerm && d < documents.length; d++) {
        const title = ofNames[2 * d];
        const folder = ofNames[2 * d + 1];
        const unnamed = everyTerm & ~(title | folder);
        const place = places[d];
        const { pages, page, fit } = place
          ? bestHitsIn(grades[place.text], place, everyTerm, unnamed)
          : NO_HITS;
        if (unnamed && !page) continue;
        const score =
          ((title & everyTerm) === everyTerm ? WEIGHT.wholeTitle : 0) +
          (title && WEIGHT.title * countBits(title)) +
          (folder && WEIGHT.folder * countBits(folder)) +
          WEIGHT.page * fit +
          pages.length / (pages.length + 1);
        results.push({ document: documents[d], pages, page, score });
      }
      return { ...found, results: results.sort((a, b) => b.score - a.score) };
    },

    /** The pages of one document, by the same rule. */
    within(document, query) {
      const place = placeOfKey.get(keyOf(document));
      const terms = termsOf(query);
      if (!place || terms.length === 0) return { ...NO_HITS, finders: [], similar: false };
      const { grades, everyTerm, ...found } = grade(terms, [
        texts[place.text],
        indexNames([document]),
      ]);
      const [ofPages, [title, folder]] = grades;
      return { ...found, ...bestHitsIn(ofPages, place, everyTerm, everyTerm & ~(title | folder)) };
    },
  };
}
