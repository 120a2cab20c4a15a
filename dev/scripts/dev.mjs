// `npm run dev`: the real backend on its own database, and the browser preview.
import { createHash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DEMO_LOGINS } from '../demo/logins.mjs';
import { Advice, runScript } from '../machine/advice.mjs';
import { requestsAs, startBackend } from '../machine/backend.mjs';
import { findChromium } from '../machine/chromium.mjs';
import { servePreview } from '../machine/expo.mjs';
import { inRepo } from '../machine/paths.mjs';
import { freePort, portFromSetting } from '../machine/ports.mjs';
import { checkPostgres, hasDatabase } from '../machine/postgres.mjs';

const KEY_NAME = 'Preview panel';

async function chooseDemo() {
  if (!process.env.DEMO_EXTRACT) return { database: 'cordon_demo' };
  const extract = path.resolve(process.env.INIT_CWD ?? '', process.env.DEMO_EXTRACT);
  if (!existsSync(extract))
    throw new Advice(`There is no file ${extract}; set DEMO_EXTRACT to an .osm.pbf file.`);
  const mark = createHash('sha256')
    .update(await readFile(extract))
    .digest('hex');
  return { extract, database: `cordon_demo_${mark.slice(0, 8)}` };
}

/** Kept between runs, so that a restart signs nobody out. */
async function keptSecret() {
  const file = inRepo('.cache/demo-secret');
  await mkdir(path.dirname(file), { recursive: true });
  if (!existsSync(file)) await writeFile(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFile(file, 'utf8');
}

async function renewAlarmKey(backendUrl) {
  const request = await requestsAs(backendUrl, DEMO_LOGINS[0]);
  const { keys } = await request('GET', '/admin/keys');
  for (const { id, name, revokedAt } of keys) {
    if (name === KEY_NAME && !revokedAt) await request('DELETE', `/admin/keys/${id}`);
  }
  return (await request('POST', '/admin/keys', { name: KEY_NAME, kind: 'alarm' })).secret;
}

await runScript(async () => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));
  await checkPostgres();
  const previewPort = await portFromSetting('PREVIEW_PORT', 8081);
  const backendPort = await portFromSetting('PORT', 4000);
  const tilesPort = await portFromSetting('TILES_PORT', 4010);
  const { extract, database } = await chooseDemo();
  try {
    findChromium();
  } catch (advice) {
    console.warn(advice.message);
  }

  async function startDemo() {
    // These take seconds to load, which neither the advice above nor Metro should wait for.
    const { createDemoDatabase } = await import('../demo/seed.mjs');
    const { startFeeds } = await import('../feeds/index.mjs');
    const { startTileServer } = await import('../tiles/index.mjs');
    const { prepareTown } = await import('../town/index.mjs');
    const town = await prepareTown({ extract });
    if (!(await hasDatabase(database))) {
      console.log(`Filling the database ${database} with ${town.name}…`);
      await createDemoDatabase({ name: database, town, logins: DEMO_LOGINS });
    }
    const tiles = await startTileServer({ town, port: tilesPort });
    const feeds = await startFeeds({ town, port: await freePort() });
    const backend = await startBackend({
      database,
      port: backendPort,
      env: {
        ...feeds.env,
        JWT_SECRET: await keptSecret(),
        CORS_ORIGINS: `http://localhost:${previewPort},http://127.0.0.1:${previewPort}`,
      },
    });
    // Somebody who tries the demo may change the admin's password or role.
    const alarmKey = await renewAlarmKey(backend.url).catch(() =>
      console.warn(
        `Test alarms need the demo's admin login; drop the database ${database} to get it back.`,
      ),
    );
    const preview = {
      backendUrl: backend.url,
      tilesUrl: tiles.url,
      center: town.center,
      logins: DEMO_LOGINS,
      alarmKey,
    };
    await writeFile(inRepo('dev/public/preview.json'), JSON.stringify(preview));
    return backend;
  }

  console.log('Starting Cordon. The first start takes about a minute.');
  const servers = await Promise.all([servePreview(previewPort), startDemo()]);
  console.log(`\nCordon is running at ${servers[0].url} (backend: ${servers[1].url})\n`);
  for (const { login, password } of DEMO_LOGINS)
    console.log(`  Username: ${login.padEnd(10)} Password: ${password}`);
  console.log('\nPress Ctrl-C to stop.');
  for (const { child } of servers) child.stderr.pipe(process.stderr);
  await Promise.race(servers.map((server) => server.succeeded()));
  process.exit(0);
});
