import { flatRulerAt } from '../geo.js';

export const MAX_RESULTS = 50;

/** Exact name, then prefix, then fuzzy. A typo, and each unused word, adds to the rank. */
export const RANK = {
  exact: 0,
  prefix: 1,
  streetLacksNumber: 2,
  longerNumber: 3,
  prefixLacksNumber: 4,
  typo: 5,
  unusedWord: 20,
  tieBreak: 0.5,
};

/** What the words of a mask add to the rank of a hit that leaves them unused. */
export function unusedRank(mask) {
  let rank = 0;
  for (; mask; mask &= mask - 1) rank += RANK.unusedWord;
  return rank;
}

// More than any distance in metres, so that distance only orders hits of one rank.
const RANK_STEP = 2e8;

export const recordResult = (kind, record) => ({ kind, record, lat: record.lat, lon: record.lon });

/**
 * Gathers hits and gives the best, nearer first among equals. One letter can hit thousands, so a
 * hit stays cheap: `expand(subject, room)` turns it into results only if it is among the best.
 * `copies` is how often one result may come.
 */
export function createRanking(origin, copies) {
  const kept = MAX_RESULTS * copies;
  const measure = flatRulerAt(origin.lat);
  let hits = [];
  let worst = Infinity;

  function trim() {
    worst = new Float64Array(hits.map((hit) => hit.score)).sort()[kept - 1];
    hits = hits.filter((hit) => hit.score <= worst);
  }

  return {
    add(rank, lat, lon, expand, subject) {
      const score = rank * RANK_STEP + measure(lat - origin.lat, lon - origin.lon);
      if (score < worst && hits.push({ score, rank, expand, subject }) % (2 * kept) === 0) trim();
    },

    best(isRepeat) {
      const results = [];
      const ranked = hits.sort((a, b) => a.score - b.score);
      for (const { rank, expand, subject } of ranked) {
        // Words stay unused only when nothing accounts for all of them.
        if (
          results.length >= MAX_RESULTS ||
          (rank >= RANK.unusedWord && ranked[0].rank < RANK.typo)
        )
          break;
        for (const result of expand(subject, MAX_RESULTS - results.length)) {
          if (!isRepeat(result)) results.push(result);
        }
      }
      return results;
    },
  };
}
