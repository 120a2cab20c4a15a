import { Problem } from '../../../domain/Problem.js';
import { region } from '../../../domain/schemas/regions.js';
import { findRecord } from '../models/records.js';
import { changeRecords } from './records.js';
import { auditChanges } from './sync/auditChanges.js';

async function save(batch, fields) {
  const [saved] = await batch.save('regions', [fields]);
  await auditChanges(batch);
  return saved;
}

const revise = (context, actor, id, fieldsFor) =>
  changeRecords(context, actor, async (batch) => {
    const current = await findRecord(batch.db, actor.orgId, 'regions', id);
    if (!current || current.deleted) throw new Problem('not_found', 'No such region');
    return save(batch, { ...fieldsFor(current), id });
  });

export const addRegion = (context, actor, given) =>
  changeRecords(context, actor, (batch) => save(batch, region.parse(given)));

export const changeRegion = (context, actor, id, given) =>
  revise(context, actor, id, (current) => region.parse({ ...current, ...given }));

export const removeRegion = (context, actor, id) =>
  revise(context, actor, id, () => ({ deleted: true }));
