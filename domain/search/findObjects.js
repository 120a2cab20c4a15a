import { matchNames, NO_MATCH } from './matchNames.js';
import { RANK, recordResult } from './ranking.js';
import { indexTerms } from './terms.js';
import { eachRef, indexRefs } from './refs.js';

export const indexObjects = (records) => ({
  records,
  names: indexTerms(records.map((record) => record.name)),
  addresses: indexTerms(records.map((record) => record.address)),
  refs: indexRefs(records),
});

const expand = (record) => [recordResult('object', record)];

function rankOf(name, address, all) {
  const sure = name.sure | address.sure;
  // Among exact names, an object comes before the street that it is named after.
  if (name.whole === all) return RANK.exact - RANK.tieBreak;
  if (sure === all) return address.whole === all ? RANK.exact + RANK.tieBreak : RANK.prefix;
  if (name.typoWhole === all) return RANK.typo + RANK.exact;
  return (sure | name.typo) === all || (sure | address.typo) === all
    ? RANK.typo + RANK.prefix
    : null;
}

/** Adds the objects whose name, address or number answers the query. */
export function findObjects(index, query, ranking) {
  const names = matchNames(index.names, query);
  const addresses = matchNames(index.addresses, query);
  function add(entry, rank) {
    const record = index.records[entry];
    if (rank !== null) ranking.add(rank, record.lat, record.lon, expand, record);
  }
  names.forEach((name, entry) =>
    add(entry, rankOf(name, addresses.get(entry) ?? NO_MATCH, query.all)),
  );
  addresses.forEach(
    (address, entry) => names.has(entry) || add(entry, rankOf(NO_MATCH, address, query.all)),
  );
  eachRef(index.refs, query.words, add);
}
