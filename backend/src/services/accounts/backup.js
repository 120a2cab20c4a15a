/**
 * Every device carries its organization's accounts and keys, in pages that only the server can open,
 * so that a restore from a dump neither revives nor loses anybody's access.
 */
import map from 'lodash/map.js';
import { Problem } from '../../../../domain/Problem.js';
import { findChange, listChangedSubjects } from '../../models/accessChanges.js';
import { readWholeKeys } from '../../models/keys.js';
import { readWholeUsers } from '../../models/users.js';

const PAGE_SUBJECTS = 200;
const CURSOR = 'backup cursor';
/** Devices store pages, so another shape needs another name, and this one must stay readable. */
export const PAGE = 'backup page 1';

async function changeAt({ db, tokens }, cursor) {
  if (!cursor) return { position: 0, isLast: false };
  const change = await findChange(db, tokens.unseal(CURSOR, cursor));
  if (change) return change;
  throw new Problem('server_restored', 'Return the backup of accounts and keys', { status: 409 });
}

/** Refuses a cursor that is ahead of the database. */
export const isBackupOutdated = async (context, cursor) =>
  !(await changeAt(context, cursor)).isLast;

export async function readBackup(context, orgId, cursor) {
  const { db, tokens } = context;
  const { position } = await changeAt(context, cursor);
  const changed = await listChangedSubjects(db, orgId, { position, limit: PAGE_SUBJECTS });
  if (changed.length === 0) return { pages: [], cursor, more: false };

  const ids = map(changed, 'id');
  const users = await readWholeUsers(db, orgId, ids);
  const keys = await readWholeKeys(db, orgId, ids);
  return {
    pages: [tokens.seal(PAGE, { orgId, users, keys })],
    cursor: tokens.seal(CURSOR, changed.at(-1).mark),
    more: changed.length === PAGE_SUBJECTS,
  };
}
