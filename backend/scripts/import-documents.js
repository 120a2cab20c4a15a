import { parseArgs } from 'node:util';
import partition from 'lodash/partition.js';
import { rootOf } from '../../domain/library/importTree.js';
import { cleanPath } from '../../domain/library/paths.js';
import { Problem } from '../../domain/Problem.js';
import { findOrganization } from '../src/models/organizations.js';
import { importDocuments, linkSurePlans } from '../src/services/documents/importDocuments.js';
import { treeOnDisk } from '../src/services/documents/treeOnDisk.js';
import { runScript } from './runScript.js';

const USAGE = 'Usage: node backend/scripts/import-documents.js --org NAME [--into PATH] FOLDER';
const SOME_REFUSED = 2;

function onProgress({ done, total }) {
  if (process.stderr.isTTY) process.stderr.write(`${done} of ${total}\r`);
}

/** A file's name could otherwise steer the terminal. */
const print = (line) => console.log(line.replace(/\p{Cc}/gu, '?'));

function printList(title, lines) {
  if (lines.length === 0) return;
  ['', `${title} (${lines.length}):`, ...lines.map((line) => `  ${line}`)].forEach(print);
}

const describe = ({ ref, name, address }) => [ref, name, address].filter(Boolean).join(', ');

await runScript(USAGE, async (context) => {
  const options = { org: { type: 'string' }, into: { type: 'string', default: '' } };
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  if (!values.org || positionals.length !== 1) throw new Problem('invalid', USAGE);
  const organization = await findOrganization(context.db, values.org);
  if (!organization) throw new Problem('not_found', `No organization is named "${values.org}"`);

  const actor = { orgId: organization.id };
  const { name, files } = await treeOnDisk(positionals[0]);
  const root = rootOf(name, cleanPath(values.into.normalize()));
  const tree = { files, root, onProgress };
  const { counts, refused, gone } = await importDocuments(context, actor, tree);
  const { linked, rest } = await linkSurePlans(context, actor, root);

  const figures = Object.entries({ ...counts, linked }).map(([what, count]) => `${count} ${what}`);
  const [doubtful, unmatched] = partition(rest, ({ objects }) => objects.length > 0);
  print(`${root}: ${figures.join(', ')}.`);
  printList(
    'Refused',
    refused.map(({ path, error }) => `${path}: ${error.message}`),
  );
  printList(
    'No longer in the folder, and kept in Cordon',
    gone.map(({ importedAs }) => importedAs),
  );
  printList(
    'To choose in the app, under "Link plans to objects"',
    doubtful.map(
      ({ document, objects }) => `${document.importedAs}: ${objects.map(describe).join(' | ')}`,
    ),
  );
  printList(
    'No object found',
    unmatched.map(({ document }) => document.importedAs),
  );
  if (refused.length > 0) process.exitCode = SOME_REFUSED;
});
