import { REASONS, WARNINGS } from '../../../../domain/lists/messages.js';
import { audit } from '../../models/audit.js';
import { listRecords } from '../../models/records.js';
import { changeRecords } from '../records.js';

const TASKS = new URL('./listTasks.js', import.meta.url);

/** Imports a list in one transaction, so that it arrives whole or not at all. */
export async function importList(context, actor, { reader, filename = '', ...list }) {
  const { collection } = list;
  const regions = await listRecords(context.db, actor.orgId, 'regions');
  const { items, problems, warnings } = await context.workers.run(TASKS, reader, {
    ...list,
    regions,
  });

  const { added, changed } = await changeRecords(context, actor, async (batch) => {
    const stored = await listRecords(batch.db, actor.orgId, collection);
    const merged = await context.workers.run(TASKS, 'merge', { collection, items, stored });
    await batch.save(collection, [...merged.added, ...merged.changed]);
    await audit(batch.db, actor, `${collection}.imported`, { name: filename, count: items.length });
    return merged;
  });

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
