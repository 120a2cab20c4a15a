/**
 * What the manual of release 1.0 promises to a script, asked of today's server on a database that
 * 1.0 wrote. The server of 1.0 passes all of it. A check may go only with a step in the changelog.
 */
import { after, describe } from 'node:test';
import { writePbf } from '../../../dev/town/writePbf.mjs';
import { drawRoads } from '../../../test/support/roads.mjs';
import { findAccountByLogin } from '../../src/models/users.js';
import { changeUser } from '../../src/services/users.js';
import { startBackendOn } from '../support/released.js';
import { accounts, conventions } from './accounts.js';
import { addAccount, connect } from './client.js';
import { documents } from './documents.js';
import { hazards } from './hazards.js';
import { incidents } from './incidents.js';
import { lists } from './lists.js';
import { mapData } from './mapData.js';
import { startSources } from './sources.js';
import { sync } from './sync.js';

const DUMP = new URL('../../../test/fixtures/database-1.0.sql', import.meta.url);
const ADMIN_IN_DUMP = 'admin-70f754abb528';
const TOWN_IN_DUMP = drawRoads(
  'A---B\n    |\n    C',
  { AB: { name: 'Mill Street' }, BC: { name: 'Quay' } },
  { tagged: { A: { 'addr:street': 'Mill Street', 'addr:housenumber': '1' } } },
);
const password = 'typed by the operator';
const origin = 'https://office.example.org';
const SETTINGS = { HOST: '127.0.0.1', TRUST_PROXY: 'loopback, 10.0.0.0/8', CORS_ORIGINS: origin };

const sources = await startSources();
const backend = await startBackendOn(DUMP, { ...SETTINGS, ...sources.env });
after(() => backend.close().then(sources.close));

const { user } = await findAccountByLogin(backend.context.db, ADMIN_IN_DUMP);
await changeUser(backend.context, { orgId: user.orgId }, user.id, { password });
await backend.addOrganization({ name: 'Upton Brigade', admin: { username: 'chief', password } });
const nobody = connect(backend.url);
const admin = await nobody.signIn(ADMIN_IN_DUMP, password);
const keyHolder = async (name, kind) =>
  nobody.as((await admin('POST /admin/keys', { name, kind }).gives(201)).secret);

const site = {
  nobody,
  admin,
  commander: await addAccount(admin, 'duty', 'commander'),
  member: await addAccount(admin, 'engine1', 'member'),
  stranger: await nobody.signIn('chief', password),
  dispatch: await keyHolder('Dispatch', 'alarm'),
  logger: await keyHolder('Logger', 'readings'),
  extract: writePbf(TOWN_IN_DUMP),
  origin,
};

const PAGES = [conventions, accounts, mapData, documents, incidents, hazards, lists, sync];
for (const page of PAGES) describe(page.name, () => page(site));
