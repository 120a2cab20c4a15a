import { setTimeout as sleep } from 'node:timers/promises';
import { requestsAs, runOperatorScript } from '../machine/backend.mjs';
import { drawLibrary } from './library/catalog.mjs';
import { push } from './push.mjs';

const POLL_MS = 250;

/** Uploads the demo's documents, and resolves once the server has read them all. */
async function uploadLibrary(request, town) {
  const keys = [];
  for await (const { bytes, ...place } of drawLibrary(town, town.objects)) {
    const query = new URLSearchParams(place);
    keys.push((await request('POST', `/admin/documents?${query}`, bytes)).remoteKey);
  }
  for (const key of keys) {
    while (!(await request('GET', `/documents/${key}/text`)).pages) await sleep(POLL_MS);
  }
}

/** The slow half of the demo: its organization, with the regions' map data and the documents. */
export async function seedFiles({ database, url, town, logins: [admin] }) {
  await runOperatorScript(
    database,
    'add-organization',
    ['--name', town.name, '--admin', admin.login],
    admin.password,
  );
  const request = await requestsAs(url, admin);
  const { user } = await request('GET', '/auth/check');
  await request('PATCH', `/admin/users/${user.id}`, { displayName: admin.displayName });
  await push(request, 'regions', town.regions);
  await Promise.all([
    runOperatorScript(database, 'load-map-data', ['--org', town.name, town.pbfPath]),
    uploadLibrary(request, town),
  ]);
}
