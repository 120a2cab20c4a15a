import { parseArgs } from 'node:util';
import { Problem } from '../../domain/Problem.js';
import { addOrganization } from '../src/services/organizations.js';
import { askPassword } from './askPassword.js';
import { runScript } from './runScript.js';

const USAGE = 'Usage: node backend/scripts/add-organization.js --name NAME --admin USERNAME';

await runScript(USAGE, async (context) => {
  const options = { name: { type: 'string' }, admin: { type: 'string' } };
  const { name, admin: username } = parseArgs({ options }).values;
  if (!name || !username) throw new Problem('invalid', USAGE);

  const admin = { username, password: await askPassword(username) };
  const { organization } = await addOrganization(context, { name, admin });
  console.log(`Created "${organization.name}". Sign in to the app as ${username}.`);
});
