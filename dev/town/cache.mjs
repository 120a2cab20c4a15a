import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

const CACHE = new URL('../../.cache/town/', import.meta.url);

/** A folder for what the code beside `moduleUrl` makes of `input`. It changes when either does. */
export function cacheFolder(moduleUrl, input) {
  const hash = createHash('sha256').update(JSON.stringify(input));
  const sources = readdirSync(new URL('.', moduleUrl)).filter((file) => file.endsWith('.mjs'));
  for (const file of sources.sort()) hash.update(readFileSync(new URL(file, moduleUrl)));
  return fileURLToPath(new URL(hash.digest('hex').slice(0, 12), CACHE));
}

/** The bytes at `path`, made first if need be. Several processes may ask at once. */
export async function cached(path, make) {
  if (!existsSync(path)) {
    const draft = `${path}.${randomUUID()}`;
    const content = await make();
    await mkdir(dirname(path), { recursive: true });
    await writeFile(draft, content);
    await rename(draft, path);
  }
  return readFile(path);
}
