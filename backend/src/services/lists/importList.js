import { REASONS, WARNINGS } from '../../../../domain/lists/messages.js';
import { audit } from '../../models/audit.js';
import { hasChangedSince, listRecords, readCollection } from '../../models/records.js';
import { changeRecords } from '../records.js';

const TASKS = new URL('./listTasks.js', import.meta.url);

/** The rows are matched before the write lock is taken, because alarms wait for that lock. */
async function mergeItems(context, actor, { collection, items, filename }) {
  for (;;) {
    const { json, version } = await readCollection(context.db, actor.orgId, collection);
    const merged = await context.workers.run(TASKS, 'merge', { collection, items, json });
    const saved = await changeRecords(context, actor, async (batch) => {
      if (await hasChangedSince(batch.db, actor.orgId, collection, version)) return false;
      // A row of an earlier export can carry the id of a place that was deleted since.
      const added = merged.added.map((place) => ({ ...place, deleted: false }));
      await batch.save(collection, [...added, ...merged.changed]);
      await audit(batch.db, actor, `${collection}.imported`, {
        name: filename,
        count: items.length,
      });
      return true;
    });
    if (saved) return merged;
  }
}

/** Imports a list in one transaction, so that it arrives whole or not at all. */
export async function importList(context, actor, { reader, filename = '', ...list }) {
  const { collection } = list;
  const regions = await listRecords(context.db, actor.orgId, 'regions');
  const { items, problems, warnings } = await context.workers.run(TASKS, reader, {
    ...list,
    regions,
  });

  const { added, changed } = await mergeItems(context, actor, { collection, items, filename });

  return {
    imported: items.length,
    skipped: problems.length,
    added: added.length,
    changed: changed.length,
    problems: problems.map(({ line, code }) => ({ line, code, reason: REASONS[code] })),
    warnings: Object.entries(warnings).map(([code, lines]) => ({
      code,
      message: WARNINGS[code],
      lines,
    })),
  };
}
