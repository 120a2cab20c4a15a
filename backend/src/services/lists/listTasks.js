// The importer's slow parts, which run in a worker thread.
import { randomUUID } from 'node:crypto';
import identity from 'lodash/identity.js';
import pick from 'lodash/pick.js';
import range from 'lodash/range.js';
import { z } from 'zod';
import { COLLECTIONS } from '../../../../domain/collections.js';
import { checkList } from '../../../../domain/lists/checkList.js';
import { findDeletedByHand } from '../../../../domain/lists/deletedByHand.js';
import { LIST_FIELDS } from '../../../../domain/lists/fields.js';
import { MAX_ROWS } from '../../../../domain/lists/limits.js';
import { isPlainRow } from '../../../../domain/lists/listEdit.js';
import { matchList } from '../../../../domain/lists/matchList.js';
import { readTable } from '../../../../domain/lists/readTable.js';
import { runToEnd } from '../../../../domain/lists/runToEnd.js';
import { Problem } from '../../../../domain/Problem.js';
import { id, name } from '../../../../domain/schemas/fields.js';
import { pack, unpack } from './packing.js';

// The server answers nobody while it merges one part.
const PART_ROWS = 500;

const packParts = (items, rowOf) =>
  range(0, items.length, PART_ROWS).map((at) =>
    pack(JSON.stringify(items.slice(at, at + PART_ROWS).map(rowOf))),
  );

async function readFile({ bytes, ...options }) {
  const table = await readTable(bytes, { sheet: options.choices.sheet });
  const { plan, items, problems, warnings } = runToEnd(checkList(table, options));
  if (plan.question) throw plan.question;
  return { items, problems, warnings };
}

function createRowReader(collection) {
  const { shape } = COLLECTIONS[collection].schema;
  const plain = z.object({
    ...shape,
    ...(shape.name && { name: shape.name.optional() }),
    id,
    kindIsGiven: z.boolean().optional(),
  });
  const listed = z.object(pick(shape, 'lat', 'lon', LIST_FIELDS[collection])).partial();
  const values = listed.extend({ deleted: z.boolean().optional() });
  const change = z.object({ id, baseVersion: z.int().min(0) });
  const undo = z.object({ id, undo: name(36) });
  // The schema's defaults must not overwrite the fields that a row lacks.
  const given = (schema, sent) => pick(schema.parse(sent), Object.keys(sent));

  return (sent) => {
    if (isPlainRow(sent)) return given(plain, sent);
    if (sent.undo) return undo.parse(sent);
    return {
      ...change.parse(sent),
      set: given(values, sent.set),
      was: given(values, sent.was),
      listed: given(listed, sent.listed),
    };
  };
}

/** The rows that an admin has previewed in the app. One that is not valid refuses them all. */
export function readRows({ bytes, collection }) {
  try {
    const sent = JSON.parse(new TextDecoder().decode(bytes));
    // Beside the rows of a list there may be as many removals.
    const rows = z.array(z.unknown()).max(2 * MAX_ROWS);
    return { items: rows.parse(sent).map(createRowReader(collection)), problems: [], warnings: {} };
  } catch {
    throw new Problem('invalid', `The body must be a JSON array of valid ${collection}`);
  }
}

/** Gives the rows as `[id of its place, row, whether it was matched]`, in packed parts. */
export function placeRows(items, stored, { collection, deleted = [] } = {}) {
  const spokenFor = new Set(items.flatMap((item) => (isPlainRow(item) ? [] : item.id)));
  const free = stored.filter((place) => !spokenFor.has(place.id));
  const plain = items.filter(isPlainRow);
  const matched = runToEnd(matchList(plain, free)).ids;
  const unmatched = plain.filter((_, at) => !matched[at]);
  const gone = runToEnd(findDeletedByHand(collection, unmatched, deleted));
  if (items.some((item) => item.id)) matched.forEach((each) => spokenFor.add(each));

  const matches = matched.values();
  function placed(item) {
    if (!isPlainRow(item)) return [item.id, item];
    const match = matches.next().value ?? gone.get(item)?.id;
    if (match) return [match, item, true];
    if (!item.id || spokenFor.has(item.id)) return [randomUUID(), item];
    // A row of an earlier export can carry the id of a place that was deleted since.
    spokenFor.add(item.id);
    return [item.id, item];
  }
  return packParts(items, placed);
}

function placeOf([placeId, lat, lon, ref, placeName, values]) {
  return { id: placeId, lat, lon, ref, name: placeName, fromList: values && { values } };
}

export async function readList(list) {
  const { items, ...findings } = await (list.choices ? readFile(list) : readRows(list));
  return { ...findings, count: items.length, parts: packParts(items, identity) };
}

export const matchParts = ({ collection, parts, identities, deleted }) =>
  placeRows(
    parts.flatMap(unpack),
    identities.flatMap((page) => unpack(page).map(placeOf)),
    { collection, deleted },
  );
