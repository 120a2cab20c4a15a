import { setTimeout as sleep } from 'node:timers/promises';
import { drawLibrary } from './library/catalog.mjs';

const POLL_MS = 100;

/** Uploads the demo's documents, links the plans, and resolves once the server has read them all. */
export async function seedLibrary({ request, objects, town }) {
  const keys = [];
  const plans = new Map();
  for await (const { bytes, object, ...place } of drawLibrary(town, objects)) {
    const { id, remoteKey } = await request(
      'POST',
      `/admin/documents?${new URLSearchParams(place)}`,
      bytes,
    );
    keys.push(remoteKey);
    if (object) plans.set(object, [id, ...(plans.get(object) ?? [])]);
  }

  const updatedAt = new Date().toISOString();
  const linked = [...plans].map(([{ id, version }, documentIds]) => ({
    id,
    baseVersion: version,
    updatedAt,
    documentIds,
  }));
  const { results } = await request('POST', '/sync', { objects: linked });
  const refused = results.find(({ status }) => status !== 'applied');
  if (refused) throw new Error(`A plan was not linked: ${JSON.stringify(refused)}`);

  for (const key of keys) {
    while (!(await request('GET', `/documents/${key}/text`)).pages) await sleep(POLL_MS);
  }
}
