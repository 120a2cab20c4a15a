import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { inRepo } from './paths.mjs';

// Matches imports, `require` and `new URL(…)` alike. A match too many only costs a rebuild.
const RELATIVE_PATH = /(?<=['"])\.\.?\/[^'"\n]+(?=['"])/g;

const digest = (content) => createHash('sha1').update(content).digest('hex');

const isFile = (file) => statSync(file, { throwIfNoEntry: false })?.isFile();

function filesAt(place) {
  const start = inRepo(place);
  if (isFile(start)) return [start];
  return readdirSync(start, { recursive: true })
    .map((name) => path.join(start, name))
    .filter(isFile);
}

/** The files at `places`, and every file that their code reaches by relative paths. */
export function withImports(...places) {
  const files = new Set(places.flatMap(filesAt));
  // A Set's iteration also visits what is added on the way.
  for (const file of files) {
    if (!/\.m?js$/.test(file)) continue;
    for (const name of readFileSync(file, 'utf8').match(RELATIVE_PATH) ?? []) {
      const named = path.resolve(path.dirname(file), name);
      if (!files.has(named) && isFile(named)) files.add(named);
    }
  }
  return [...files];
}

/**
 * A short hash of `values` and of the files and folders at `places`. It is the same in every
 * checkout that has the same sources.
 */
export function fingerprint(places, values = null) {
  const files = places
    .flatMap(filesAt)
    .map((file) => `${path.relative(inRepo(), file)} ${digest(readFileSync(file))}`);
  return digest(JSON.stringify([files.sort(), values])).slice(0, 16);
}
