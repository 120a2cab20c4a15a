import { parseArgs } from 'node:util';
import { Problem } from '../../domain/Problem.js';
import { foldLogin, userChange } from '../../domain/schemas/accounts.js';
import { findAccountByLogin } from '../src/models/users.js';
import { changeUser } from '../src/services/users.js';
import { askPassword } from './askPassword.js';
import { runScript } from './runScript.js';

const USAGE = 'Usage: node backend/scripts/reset-password.js USERNAME';

await runScript(USAGE, async (context) => {
  const [login] = parseArgs({ allowPositionals: true }).positionals;
  if (!login) throw new Problem('invalid', USAGE);
  const { user } = (await findAccountByLogin(context.db, foldLogin(login.normalize()))) ?? {};
  if (!user) throw new Problem('not_found', `No account is named "${login}"`);

  const change = userChange.parse({ password: await askPassword(user.username) });
  await changeUser(context, { orgId: user.orgId }, user.id, change);
  console.log(`Set a new password for ${user.username}.`);
});
