// The importer's slow parts, which run in a worker thread.
import { randomUUID } from 'node:crypto';
import pick from 'lodash/pick.js';
import { z } from 'zod';
import { COLLECTIONS } from '../../../../domain/collections.js';
import { checkList } from '../../../../domain/lists/checkList.js';
import { runToEnd } from '../../../../domain/lists/runToEnd.js';
import { MAX_ROWS } from '../../../../domain/lists/limits.js';
import { mergeList } from '../../../../domain/lists/mergeList.js';
import { readTable } from '../../../../domain/lists/readTable.js';
import { Problem } from '../../../../domain/Problem.js';
import { id } from '../../../../domain/schemas/fields.js';

export async function readFile({ bytes, ...options }) {
  const table = await readTable(bytes, { sheet: options.choices.sheet });
  const { plan, items, problems, warnings } = runToEnd(checkList(table, options));
  if (plan.question) throw plan.question;
  return { items, problems, warnings };
}

/** The rows that an admin has previewed in the app. One that is not valid refuses them all. */
export function readRows({ bytes, collection }) {
  const { schema } = COLLECTIONS[collection];
  const row = schema.extend({
    id,
    ...(schema.shape.name && { name: schema.shape.name.optional() }),
  });
  try {
    const rows = z
      .array(z.unknown())
      .max(MAX_ROWS)
      .parse(JSON.parse(new TextDecoder().decode(bytes)));
    // The schema's defaults must not overwrite the fields that a row lacks.
    return {
      items: rows.map((sent) => pick(row.parse(sent), Object.keys(sent))),
      problems: [],
      warnings: {},
    };
  } catch {
    throw new Problem('invalid', `The body must be a JSON array of valid ${collection}`);
  }
}

export function merge({ collection, items, json }) {
  const stored = JSON.parse(json);
  const used = new Set(stored.map((place) => place.id));
  function nextId(item) {
    const fresh = item.id && !used.has(item.id) ? item.id : randomUUID();
    used.add(fresh);
    return fresh;
  }
  return runToEnd(mergeList(collection, items, stored, nextId));
}
