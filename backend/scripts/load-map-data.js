import { statSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { Problem } from '../../domain/Problem.js';
import { findOrganization } from '../src/models/organizations.js';
import { loadExtract } from '../src/services/mapData/loadExtract.js';
import { runScript } from './runScript.js';

const USAGE = 'Usage: node backend/scripts/load-map-data.js --org NAME FILE.osm.pbf';

function showProgress(fraction) {
  if (process.stderr.isTTY) process.stderr.write(`${Math.round(fraction * 100)}%\r`);
}

await runScript(USAGE, async (context) => {
  const options = { org: { type: 'string' } };
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  if (!values.org || positionals.length !== 1) throw new Problem('invalid', USAGE);
  const [path] = positionals;
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) {
    throw new Problem('not_found', `There is no file at ${path}`);
  }
  const organization = await findOrganization(context.db, values.org);
  if (!organization) throw new Problem('not_found', `No organization is named "${values.org}"`);

  const file = { path, filename: basename(path), onProgress: showProgress };
  const { roadKm, addressCount } = await loadExtract(context, { orgId: organization.id }, file);
  console.log(
    `Loaded ${roadKm} km of roads and ${addressCount} addresses for "${organization.name}".`,
  );
});
