import pickBy from 'lodash/pickBy.js';
import { COLLECTIONS, isCollection, mayDouble, mayWrite } from '../collections.js';
import { Problem } from '../Problem.js';
import { linksOf } from './content.js';
import { editEnvelope } from './wire.js';

export function refuseInvalid({ issues: [{ path, message }] }) {
  throw new Problem('invalid', [path.join('.'), message].filter(Boolean).join(': '));
}

/** A new record gets its defaults. Of an existing one, only the fields that were sent count. */
function readFields(collection, sent, envelope, current) {
  // What the sender saw completes a part that was sent in half, so it is checked too.
  const seen = current && { ...current, ...envelope.was };
  const { data, error } = COLLECTIONS[collection].schema.safeParse({ ...seen, ...sent });
  if (!error) return current ? pickBy(data, (_, field) => field in sent) : data;
  return envelope.deleted && current ? {} : refuseInvalid(error);
}

function withKnownLinks(commit, collection, fields, envelope, current) {
  const held = new Set(linksOf(collection, current ?? {}).map((link) => link.id));
  const checked = { ...fields };
  for (const { field, collection: target, id } of linksOf(collection, fields)) {
    if (held.has(id) || commit.find(target, id)) continue;
    if (!envelope.recovered || !Array.isArray(checked[field])) {
      throw new Problem('unknown_link', `${field}: No such record`);
    }
    // An object is worth recovering even if the file of one of its plans went with the database.
    checked[field] = checked[field].filter((linked) => linked !== id);
  }
  return checked;
}

/** A returned record names its own author, and may claim to be a copy of another record. */
function refuseOthersRecord(commit, collection, sent, { recovered, conflictOf }, current) {
  const { actor } = commit;
  const record = { ...sent, createdBy: recovered ? sent.createdBy : actor.id };
  const original = recovered && conflictOf && commit.find(collection, conflictOf)?.record;
  if (
    !mayWrite(actor, collection, record, current) ||
    !mayWrite(actor, collection, original, original)
  ) {
    throw new Problem('forbidden', 'Only an admin may make this change');
  }
}

/** Checks one pushed edit, and returns its envelope with its `fields`, or throws why it is refused. */
export function readEdit(commit, collection, sent) {
  if (!isCollection(collection)) throw new Problem('unknown_collection', 'No such collection');
  if (!mayWrite(commit.actor, collection)) {
    throw new Problem('forbidden', `Your role may not change ${collection}`);
  }
  const { data: envelope, error } = editEnvelope.safeParse(sent);
  if (error) refuseInvalid(error);

  const current = commit.find(collection, envelope.id)?.record;
  refuseOthersRecord(commit, collection, sent, envelope, current);
  if (COLLECTIONS[collection].upload && !current) {
    throw new Problem('not_found', 'Upload the file first');
  }
  if (current?.conflictOf && envelope.conflictOf === null && !mayDouble(collection)) {
    throw new Problem('invalid', `conflictOf: A copy of ${collection} cannot be kept beside it`);
  }

  const implied = current && !envelope.was && COLLECTIONS[collection].implied?.(sent, current);
  const fields = readFields(
    collection,
    implied ? { ...implied, ...sent } : sent,
    envelope,
    current,
  );
  return { ...envelope, fields: withKnownLinks(commit, collection, fields, envelope, current) };
}
