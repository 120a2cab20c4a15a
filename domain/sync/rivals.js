import maxBy from 'lodash/maxBy.js';
import { partOf, PARTS } from './content.js';
import { originOf, replaced, valuesBefore } from './lineage.js';

export const newestOf = (writes) => maxBy(writes, 'updatedAt');

const names = (values, part) => part.fields.some((field) => field in values);

function compare(row, edit, part, { origin, digest }) {
  const { fields, was = {}, baseVersion, madeOn, sender, signature } = edit;
  const current = row.record;
  // A sender knows what it wrote itself, even if the reply with that version never reached it.
  const isOwn = (write) => sender !== undefined && write.sender === sender;
  const isKnown = (write) =>
    write.version <= baseVersion || isOwn(write) || madeOn.includes(write.returned);

  // Oldest first. Only the origin has no `was`.
  const writes = [origin, ...(row.lineage.writes?.[part.name] ?? [])];
  const last = writes.at(-1);
  // Whoever tells what a record was has seen it, if only before it had a version.
  const unseen = !isKnown(last) && (last.was || last.edited || !edit.was) ? last : null;
  if (!names(fields, part)) return { part, unseen };

  if (names(was, part)) {
    const seen = { ...current, ...was };
    const values = part.valuesIn({ ...seen, ...fields });
    const changed = !part.isSame(values, seen) || (isOwn(last) && !part.isSame(values, current));
    const isShared = Boolean(last.againBy) && last.againBy !== sender;
    const isOther = (!isOwn(last) || isShared) && !part.isSame(seen, current);
    // The values that the sender saw may have been set anew since. The newer choice counts then too.
    const isSetAgain = unseen?.was || isShared;
    const isRival = isOther || (isSetAgain && last.updatedAt > signature.updatedAt);
    return { part, unseen, values, changed, rival: isRival ? last : null };
  }

  // Without `was`, the first write that the sender missed tells what it saw.
  const missed = writes[Math.max(writes.findLastIndex(isKnown) + 1, baseVersion > 0 ? 1 : 0)];
  const values = part.valuesIn({ ...current, ...(missed && valuesBefore(missed)), ...fields });
  const kept = missed?.was ? replaced(missed, values, digest) : part.isSame(values, current);
  return { part, unseen, values, rival: unseen, changed: !kept };
}

/**
 * Holds an edit against a row. Gives, for each part of the record:
 * - `values`: what the edit says of it, if anything
 * - `changed`: whether its author changed it from what they saw
 * - `unseen`: its last write, if the author did not know of that
 * - `rival`: the write that the change must be newer than to stand
 */
export function compareParts(row, edit, digest) {
  const { collection, record: current } = row;
  const origin = originOf(row);
  const all = PARTS[collection].map((part) => compare(row, edit, part, { origin, digest }));
  const about = (field) => all.find(({ part }) => part === partOf(collection, field));
  const differs = ({ part, values }) => Boolean(values) && !part.isSame(values, current);

  for (const leader of all.filter((each) => each.changed && each.rival && differs(each))) {
    for (const follower of leader.part.followers.map(about).filter((each) => each?.values)) {
      Object.assign(follower, { changed: true, rival: follower.rival ?? leader.rival });
    }
  }

  // A delete is the rival of every edit, and any edit undoes a delete that is older.
  const existence = about('deleted');
  if (differs(existence) && current.deleted) {
    existence.changed ||= all.some(({ changed }) => changed);
  } else if (differs(existence)) {
    const missed = [row.lineage.lastReturned].filter((last) => last?.version > edit.baseVersion);
    const unseen = all.flatMap((each) => each.unseen ?? []);
    existence.rival = newestOf([...missed, ...unseen, ...(edit.rivals ?? [])]);
  }
  for (const each of all) each.differs = differs(each);
  return all;
}
