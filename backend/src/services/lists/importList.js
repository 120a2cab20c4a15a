import { listChange } from '../../../../domain/lists/listChange.js';
import { isPlainRow } from '../../../../domain/lists/listEdit.js';
import { mergeRows } from '../../../../domain/lists/mergeRows.js';
import { REASONS, WARNINGS } from '../../../../domain/lists/messages.js';
import { audit } from '../../models/audit.js';
import {
  listDeletedSinceList,
  lockImports,
  readIdentities,
  whileIdle,
} from '../../models/lists.js';
import { listRecords, loadRows } from '../../models/records.js';
import { openLongChange } from '../longChange.js';
import { createWorkers } from '../workers.js';
import { pack, unpack } from './packing.js';

const TASKS = new URL('./listTasks.js', import.meta.url);
const LARGE_BYTES = 1_000_000;
// A thread with a small heap collects its garbage sooner.
const HEAP_LIMITS = { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 1500 };

/** Each step of a large list gets a thread of its own, whose end gives all its memory back. */
function runAlone(context, task, argument) {
  const workers = createWorkers({ resourceLimits: HEAP_LIMITS });
  const options = {
    signal: context.signal,
    transferList: argument.bytes && [argument.bytes.buffer],
  };
  return workers.run(TASKS, task, argument, options).finally(workers.close);
}

async function writeParts(context, actor, db, { collection, source, parts, count }) {
  const writing = openLongChange(context, actor, db, count);
  const counts = { added: 0, changed: 0, kept: 0 };
  const named = (rows) => rows.map(([id]) => ({ collection, id }));

  /** Rows that change nothing are left out first, so that their places stay free for others. */
  async function withoutUnchanged(rows) {
    const matched = rows.filter(([, , isMatched]) => isMatched);
    const stored = await loadRows(db, actor.orgId, named(matched));
    const places = new Map(stored.map(({ record }) => [record.id, record]));
    return rows.filter(([id, row]) => {
      if (!places.has(id) || !isPlainRow(row)) return true;
      const { change, kept } = listChange(collection, places.get(id), row, source);
      const { deleted } = places.get(id);
      if ((kept || deleted) && !source.overwrite) counts.kept++;
      return change && !deleted;
    });
  }

  while (parts.length > 0) {
    const rows = await withoutUnchanged(unpack(parts.shift()));
    if (rows.length === 0) continue;
    const merge = (commit) => mergeRows(commit, collection, rows, source);
    const { added, changed } = await writing.write(named(rows), merge);
    counts.added += added;
    counts.changed += changed;
  }
  // A device that missed the answer sends its list again, which changes nothing.
  if (counts.added + counts.changed > 0)
    await audit(db, actor, `${collection}.imported`, { name: source.filename, count });
  await writing.finish();
  return counts;
}

async function readAndWrite(context, actor, { source, ...list }, run) {
  const { collection } = list;
  const regions = await listRecords(context.db, actor.orgId, 'regions');
  const { problems, warnings, count, parts: read } = await run('readList', { ...list, regions });
  const counts = await context.db.transaction(async (db) => {
    await lockImports(db, actor.orgId);
    const identities = [];
    for await (const page of readIdentities(db, actor.orgId, collection))
      identities.push(pack(page));
    const deleted = source.overwrite ? [] : await listDeletedSinceList(db, actor.orgId, collection);
    const matching = { collection, parts: read, identities, deleted };
    const parts = await whileIdle(db, () => run('matchParts', matching));
    return writeParts(context, actor, db, { collection, source, parts, count });
  });
  return {
    imported: count,
    skipped: problems.length,
    ...counts,
    problems: problems.map(({ line, code }) => ({ line, code, reason: REASONS[code] })),
    warnings: Object.entries(warnings).map(([code, lines]) => ({
      code,
      message: WARNINGS[code],
      lines,
    })),
  };
}

/**
 * Imports a list in one transaction, so that it arrives whole or not at all. A server works on one
 * large and one small list at a time, which bounds its memory and leaves connections for the rest.
 */
export function importList(context, actor, list) {
  const withThreads = (run) => () => readAndWrite(context, actor, list, run);
  const shared = withThreads((...step) => context.workers.run(TASKS, ...step));
  const alone = withThreads((...step) => runAlone(context, ...step));
  return list.bytes.length > LARGE_BYTES
    ? context.oneAtATime('large lists', alone)
    : context.oneAtATime('small lists', shared);
}
