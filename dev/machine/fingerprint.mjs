import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { inRepo } from './paths.mjs';

// Matches imports, `require` and `new URL(…)` alike. A match too many only costs a rebuild.
const RELATIVE_PATH = /(?<=['"])\.\.?\/[^'"\n]+(?=['"])/g;

const isFile = (file) => statSync(file, { throwIfNoEntry: false })?.isFile();

const filesAt = (place) =>
  isFile(place)
    ? [place]
    : readdirSync(place, { recursive: true })
        .map((name) => path.join(place, name))
        .filter(isFile);

/**
 * A short hash of `values`, of the files and folders at `places`, and of every file that their code
 * names by a relative path. It is the same in every checkout that has the same sources.
 */
export function fingerprint(places, values = null) {
  const files = new Set(places.flatMap((place) => filesAt(inRepo(place))));
  const lines = [];
  // A Set's iteration also visits what is added on the way.
  for (const file of files) {
    const content = readFileSync(file);
    const digest = createHash('sha1').update(content).digest('hex');
    lines.push(`${path.relative(inRepo(), file)} ${digest}`);
    if (!/\.m?js$/.test(file)) continue;
    for (const name of content.toString().match(RELATIVE_PATH) ?? []) {
      const named = path.resolve(path.dirname(file), name);
      if (!files.has(named) && isFile(named)) files.add(named);
    }
  }
  const whole = JSON.stringify([lines.sort(), values]);
  return createHash('sha1').update(whole).digest('hex').slice(0, 16);
}
