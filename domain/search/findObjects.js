import { matchNames, NO_MATCH } from './matchNames.js';
import { noteUnused } from './query.js';
import { RANK, recordResult, unusedRank } from './ranking.js';
import { indexTerms } from './terms.js';
import { eachRef, indexRefs } from './refs.js';
import { isDigits, wordsOf } from './words.js';

export const indexObjects = (records) => ({
  records,
  names: indexTerms(records.map((record) => record.name)),
  addresses: indexTerms(records.map((record) => record.address)),
  refs: indexRefs(records),
});

const expand = ({ record, query, unused }) => [
  noteUnused(recordResult('object', record), query, unused),
];

/** Whether a typed number only begins the object's, as 3 begins 37. */
function lacksNumber({ name, address }, { words, numbers }) {
  if (!numbers.length) return false;
  const own = wordsOf(`${name} ${address}`);
  return words.some((word) => isDigits(word) && !own.includes(word));
}

function rankOf(record, name, address, query) {
  const { all } = query;
  const sure = name.sure | address.sure;
  // Among exact names, an object comes before the street that it is named after.
  if (name.whole === all) return RANK.exact - RANK.tieBreak;
  if (address.whole === all) return RANK.exact + RANK.tieBreak;
  if (sure === all) return all > 1 && lacksNumber(record, query) ? RANK.longerNumber : RANK.prefix;
  if (name.typoWhole === all) return RANK.typo + RANK.exact;
  return (sure | name.typo) === all || (sure | address.typo) === all
    ? RANK.typo + RANK.prefix
    : null;
}

/** Adds the objects whose name, address or number answers the query. */
export function findObjects(index, query, ranking) {
  const names = matchNames(index.names, query);
  const addresses = matchNames(index.addresses, query);
  function add(entry, rank, unused = 0) {
    const record = index.records[entry];
    ranking.add(rank + unusedRank(unused), record.lat, record.lon, expand, {
      record,
      query,
      unused,
    });
  }
  function read(entry, name, address) {
    const rank = rankOf(index.records[entry], name, address, query);
    if (rank !== null) add(entry, rank);
    else if (query.lenient && name.whole)
      add(entry, RANK.exact, query.all & ~name.sure & ~address.sure);
  }
  names.forEach((name, entry) => read(entry, name, addresses.get(entry) ?? NO_MATCH));
  addresses.forEach((address, entry) => names.has(entry) || read(entry, NO_MATCH, address));
  eachRef(index.refs, query.words, add);
}
