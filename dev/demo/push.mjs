import { randomUUID } from 'node:crypto';
import chunk from 'lodash/chunk.js';

const PUSH_SIZE = 200;

/** Sends `items` as new records, and throws if the server refuses one. */
export async function push(request, collection, items) {
  const updatedAt = new Date().toISOString();
  for (const batch of chunk(items, PUSH_SIZE)) {
    const edits = batch.map((item) => ({ id: randomUUID(), ...item, baseVersion: 0, updatedAt }));
    const { results } = await request('POST', '/sync', { [collection]: edits });
    const refused = results.find((result) => result.status !== 'applied');
    if (refused)
      throw new Error(`The demo's ${collection} were refused: ${JSON.stringify(refused)}`);
  }
}
