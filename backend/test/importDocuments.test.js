import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { rm, symlink, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { MAX_FILE_BYTES } from '../../domain/library/fileTypes.js';
import { brokenPdf, pdfOf } from '../../test/support/documents.mjs';
import { writeTree } from '../../test/support/planTree.mjs';
import { makeOrganization, sharedBackend } from './support/index.js';

const SCRIPT = join(import.meta.dirname, '../scripts/import-documents.js');
const backend = await sharedBackend();

const run = (...args) =>
  promisify(execFile)(process.execPath, [SCRIPT, ...args], {
    env: { ...process.env, DATABASE_URL: backend.databaseUrl },
  });

test('the script keeps the tree, links what is sure and prints the rest', async (t) => {
  const { admin, name } = await makeOrganization(backend);
  const list = 'ref,name,lat,lon\nO-12,Mühle,50.1,11.1\nO-20,Kita,50.2,11.2\nO-21,Kita,50.3,11.3';
  await admin.post('/admin/import/objects?filename=objects.csv', Buffer.from(list));
  const top = await writeTree({
    'Pläne/O-12/Plan.pdf': await pdfOf(['Ground floor']),
    'Pläne/O-120/Plan.pdf': await pdfOf(['Cellar']),
    'Pläne/Kita.pdf': await pdfOf(['Garden']),
    'Pläne/scan.pdf': await pdfOf(['Objekt O-21']),
    'Pläne/cut.pdf': brokenPdf(),
    'Pläne/huge.pdf': '%PDF-',
    'Pläne/.DS_Store': 'x',
  });
  t.after(() => rm(top, { recursive: true }));
  const folder = join(top, 'Pläne');
  await truncate(join(folder, 'huge.pdf'), MAX_FILE_BYTES + 1);
  await symlink('O-12', join(folder, 'link'));

  const { stdout, code } = await run('--org', name, folder).catch((ended) => ended);
  assert.equal(code, 2);
  assert.match(stdout, /^Pläne: 4 added, 0 replaced, 0 moved, 0 unchanged, 2 linked/);
  assert.match(stdout, /Refused \(3\):\n.*cut.pdf: .*damaged.*\n.*huge.pdf: .*100 MB/);
  assert.match(stdout, /link: A symbolic link is not followed/);
  assert.match(stdout, /Kita.pdf: O-20, Kita \| O-21, Kita\n\nNo object.*\n.*O-120\/Plan.pdf/);

  await writeFile(join(folder, 'O-12/Plan.pdf'), await pdfOf(['Rebuilt']));
  await rm(join(folder, 'Kita.pdf'));
  const again = await run('--org', name, folder).catch((ended) => ended);
  assert.match(again.stdout, /0 added, 1 replaced, 0 moved, 2 unchanged, 0 linked/);
  assert.match(again.stdout, /No longer.*\(1\):\n {2}Pläne\/Kita.pdf/);
  const { documents, objects } = await admin.pull();
  const pathOf = (id) => documents.find((each) => each.id === id).importedAs;
  assert.deepEqual(
    Object.fromEntries(objects.map(({ ref, documentIds }) => [ref, documentIds.map(pathOf)])),
    { 'O-12': ['Pläne/O-12/Plan.pdf'], 'O-20': [], 'O-21': ['Pläne/scan.pdf'] },
  );
  await assert.rejects(run('--org', name, join(top, 'none')), { stderr: /no folder or ZIP/ });
});

test('plans that an admin has unlinked stay so, and a new one is linked', async (t) => {
  const { admin, name } = await makeOrganization(backend);
  const list = 'ref,name,lat,lon\nO-12,Mill,50.1,11.1\nO-20,School,50.2,11.2';
  await admin.post('/admin/import/objects?filename=objects.csv', Buffer.from(list));
  const files = {};
  for (const path of ['O-12/A', 'O-20/A', 'O-20/B', 'O-20/C', 'O-20/D'])
    files[`Plans/${path}.pdf`] = await pdfOf(['Ground floor']);
  const top = await writeTree(files);
  t.after(() => rm(top, { recursive: true }));
  const folder = join(top, 'Plans');
  assert.match((await run('--org', name, folder)).stdout, /5 linked/);

  const unlinked = ({ id, version }) => ({ id, baseVersion: version, documentIds: [] });
  await admin.push({ objects: (await admin.pull()).objects.map(unlinked) });
  await writeFile(join(folder, 'O-20/E.pdf'), await pdfOf(['Attic']));
  const { stdout } = await run('--org', name, folder);
  assert.match(stdout, /5 unchanged, 1 linked\.\n\nTo choose.*\(5\)/);
  assert.doesNotMatch(stdout, /E\.pdf/);
});
