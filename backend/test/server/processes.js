import { runOperatorScript, startBackend } from '../../../dev/machine/backend.mjs';
import { createDatabase, randomText, signIn } from '../support/index.js';

/** An empty database, on which a test starts `server.js` and the operator's scripts as processes. */
export async function openSite(t, JWT_SECRET = randomText(32)) {
  const database = await createDatabase();
  const servers = [];
  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await database.drop();
  });

  return {
    database,
    JWT_SECRET,
    async start() {
      const env = { JWT_SECRET, DATABASE_POOL: '4', LOG_LEVEL: 'info' };
      servers.push(await startBackend({ database: database.name, env }));
      return servers.at(-1);
    },
    /** Creates the organization, and signs its admin in at `server`. */
    async addAdmin(server) {
      const password = randomText();
      const names = ['--name', 'Brigade', '--admin', 'chief'];
      await runOperatorScript(database.name, 'add-organization', names, `${password}\r\n`);
      return signIn(server, 'chief', password);
    },
  };
}
