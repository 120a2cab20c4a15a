import { randomUUID } from 'node:crypto';
import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';
import { refusal } from '../../../../domain/lists/messages.js';
import { passwordFrom } from '../../../../domain/randomPassword.js';
import { NO_COLUMN } from '../../../../domain/roster/fields.js';
import { loginsWanted, planRoster } from '../../../../domain/roster/planRoster.js';
import { listLoginsLike, listUsers, listUsersOfChange } from '../../models/users.js';
import { hashOfChange, hashRandomPasswords } from '../accounts/passwords.js';
import { storeNewUser } from '../users.js';

const READER = new URL('../../../../domain/roster/readRoster.js', import.meta.url);
const SLIPS = new URL('./writeSlips.js', import.meta.url);

const shown = (person) =>
  pick({ ...person, ...person.account }, 'line', 'displayName', 'username', 'role', 'password');

/** `issued` are those who get a password: the new, and those whom this same change made before. */
async function makePlan({ db }, orgId, read, changeId) {
  const users = await listUsers(db, orgId);
  const taken = await listLoginsLike(db, loginsWanted(read));
  const madeBefore = await listUsersOfChange(db, orgId, hashOfChange(changeId));
  const again = new Set(madeBefore.map(({ id }) => id));
  const { people, problems } = planRoster(read, users, taken);
  const [issued, known] = partition(people, ({ account }) => !account || again.has(account.id));
  return { issued, known: known.map(shown), problems };
}

/**
 * Passwords follow from the `changeId`, of which the server keeps only a hash. So a caller who missed
 * the answer gets the same ones again, and nobody else can.
 */
async function issue(context, { user: actor, orgName }, people, { changeId, slips: language }) {
  const issued = people.map((person) => {
    const id = person.account?.id ?? randomUUID();
    return { ...person, id, password: passwordFrom(context.tokens.derive(`${changeId} ${id}`)) };
  });
  const users = issued.map(shown);
  const fresh = issued.filter(({ account }) => !account);
  const [hashes, pdf] = await Promise.all([
    hashRandomPasswords(
      context,
      fresh.map(({ password }) => password),
    ),
    language &&
      users.length > 0 &&
      context.workers.run(SLIPS, 'writeSlips', { users, orgName, language }),
  ]);
  await context.db.transaction(async (db) => {
    const changeHash = hashOfChange(changeId);
    for (const [at, person] of fresh.entries()) {
      await storeNewUser(db, actor, person, { passwordHash: hashes[at], changeHash });
    }
  });
  return { users, ...(pdf && { slips: Buffer.from(pdf).toString('base64') }) };
}

export async function importRoster(context, account, bytes, options) {
  const { preview, changeId = randomUUID() } = options;
  const { orgId } = account.user;
  const { people, ...table } = await context.workers.run(READER, 'readRoster', {
    ...options,
    bytes,
  });
  const hasNames = table.columns.name !== NO_COLUMN;
  if (preview) {
    const { issued, ...rest } = await makePlan(context, orgId, hasNames ? people : [], changeId);
    return { users: issued.map(shown), ...rest, ...table };
  }
  if (table.needsSheet) throw refusal('list_needs_sheet', { sheets: table.sheets.join(', ') });
  if (!hasNames) throw refusal('list_missing_column', { columns: 'name' });
  return context.oneAtATime(`roster ${orgId}`, async () => {
    const { issued, ...rest } = await makePlan(context, orgId, people, changeId);
    return { ...(await issue(context, account, issued, { ...options, changeId })), ...rest };
  });
}
