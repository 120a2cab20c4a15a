import dropWhile from 'lodash/dropWhile.js';
import isEmpty from 'lodash/isEmpty.js';
import { RANK, recordResult } from './ranking.js';
import { eachRef, indexRefs } from './refs.js';

// What crews call each kind, in the app's languages.
const KIND_WORDS = {
  underground: ['hydrants', 'hydranten', 'underground', 'unterflurhydrant'],
  pillar: ['hydrants', 'hydranten', 'pillar', 'uberflurhydrant', 'ueberflurhydrant'],
  cistern: ['hydrants', 'hydranten', 'cistern', 'zisterne'],
  open_water: ['hydrants', 'hydranten', 'open', 'water', 'offenes', 'gewasser', 'gewaesser'],
};
const LEAST_KIND_LETTERS = 3;

export const indexHydrants = (records) => ({ records, refs: indexRefs(records) });

const expand = (record) => [recordResult('hydrant', record)];

/** Adds the hydrants that the query names by number ("H-1042"), by kind ("cistern"), or by both. */
export function findHydrants({ records, refs }, { words }, ranking) {
  const add = (record, rank) => ranking.add(rank, record.lat, record.lon, expand, record);
  eachRef(refs, words, (entry, rank) => add(records[entry], rank));
  if (words[0].length < LEAST_KIND_LETTERS) return;

  const named = {};
  for (const [kind, names] of Object.entries(KIND_WORDS)) {
    const number = dropWhile(words, (word) => names.some((name) => name.startsWith(word)));
    if (!number.length) named[kind] = true;
    else if (number.length < words.length) {
      eachRef(
        refs,
        number,
        (entry, rank) => records[entry].kind === kind && add(records[entry], rank),
      );
    }
  }
  if (isEmpty(named)) return;
  // A kind ranks below names, or "Wat" would bury Water Lane under every pond.
  for (let at = 0; at < records.length; at++)
    if (named[records[at].kind]) add(records[at], RANK.longerNumber);
}
