import { impliedByBbox } from '../../../domain/kinds/regions.js';
import { Problem } from '../../../domain/Problem.js';
import { isNameTaken } from '../../../domain/regions/names.js';
import { region } from '../../../domain/schemas/regions.js';
import { findRecord, listRecords } from '../models/records.js';
import { changeRecords } from './records.js';
import { auditChanges } from './sync/auditChanges.js';

async function refuseTakenName({ db, actor }, { id, name }) {
  const all = await listRecords(db, actor.orgId, 'regions');
  const others = all.filter((one) => one.id !== id && !one.conflictOf);
  if (isNameTaken(name, others)) throw new Problem('region_name_taken', 'A region has this name');
}

async function save(batch, fields, current) {
  if (fields.name && fields.name !== current?.name) await refuseTakenName(batch, fields);
  const [saved] = await batch.save('regions', [fields]);
  await auditChanges(batch);
  return saved;
}

const revise = (context, actor, id, fieldsFor) =>
  changeRecords(context, actor, async (batch) => {
    const current = await findRecord(batch.db, actor.orgId, 'regions', id);
    if (!current || current.deleted) throw new Problem('not_found', 'No such region');
    return save(batch, { ...fieldsFor(current), id }, current);
  });

export const addRegion = (context, actor, given) =>
  changeRecords(context, actor, (batch) => save(batch, region.parse(given)));

export const changeRegion = (context, actor, id, given) =>
  revise(context, actor, id, (current) =>
    region.parse({ ...current, ...impliedByBbox(given, current), ...given }),
  );

export const removeRegion = (context, actor, id) =>
  revise(context, actor, id, () => ({ deleted: true }));
