import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import range from 'lodash/range.js';
import { requestsAs, runOperatorScript } from '../../../dev/machine/backend.mjs';
import { pdfOf } from '../../support/documents.mjs';
import { objectsOf, plansOf, writeTree } from '../../support/planTree.mjs';
import { pickFiles } from '../support/files.mjs';
import { audit, control, expect, field, shown, signIn, tap, test } from '../support/index.mjs';

test.use({ emptyServer: true });

// Each of the system's pickers takes a tap to choose and one to confirm.
const TAPS_IN_PICKERS = 6;
const PATIENTLY = { timeout: 480_000 };

test('an empty organization gets 60 accounts, 150 objects and 300 plans in 30 taps', async ({
  open,
  station,
}) => {
  test.slow();
  const objects = objectsOf(150);
  for (const namesake of [objects[2], objects[4]]) namesake.name = 'Kindergarten';
  const plans = plansOf(objects, 300);
  const pdf = await pdfOf(['Ground floor'], { size: 'A7', margin: 10 });
  const top = await writeTree({
    ...Object.fromEntries(plans.map(({ path }) => [`Pläne/${path}`, pdf])),
    'Pläne/Thumbs.db': 'x',
    'Pläne/Eingang/Notiz.docx': 'x',
  });
  const rows = objects.map((object) => Object.values(object).join(';'));
  const roster = ['Name', ...range(60).map((at) => `Crew ${at + 1}`)];
  const chief = { login: 'chief', password: crypto.randomUUID() };
  const names = ['--name', 'Erlfurt', '--admin', chief.login];
  await runOperatorScript(station.database, 'add-organization', names, chief.password);

  const page = await open(null);
  await page.evaluate(() => {
    globalThis.taps = 0;
    globalThis.addEventListener('pointerdown', () => (globalThis.taps += 1), true);
  });
  await signIn(page, chief);
  for (const name of ['More', /^Administration/, /^Users/]) await tap(page, name);
  await pickFiles(page, 'Import roster', { 'roster.csv': roster.join('\n') });
  for (const name of ['Create 60 accounts', 'Print or share the slips', 'Done'])
    await tap(page, name);
  await expect(shown(page, '61 of 61 active')).toBeVisible();
  for (const name of ['Back', /^Add objects/]) await tap(page, name);
  await pickFiles(page, 'Import list', {
    'objects.csv': ['ref;name;address;lat;lon', ...rows].join('\n'),
  });
  for (const name of ['Import 150 objects', 'OK', 'Back', /^Add documents/]) await tap(page, name);

  await pickFiles(page, 'Import a folder', [join(top, 'Pläne')]);
  await expect(shown(page, 'Finished, but 1 file was not imported.')).toBeVisible(PATIENTLY);
  await rm(top, { recursive: true });
  await audit(page, 'tree-outcome');
  await tap(page, 'Link plans');
  await expect(shown(page, 'To choose (4)')).toBeVisible();
  await audit(page, 'plan-links');
  await tap(page, 'Link 296 plans');

  const request = await requestsAs(station.url, chief);
  async function linksOnServer() {
    const pulled = await request('GET', '/sync');
    const pathOf = (id) => pulled.documents.find((each) => each.id === id).importedAs;
    return pulled.objects
      .flatMap(({ ref, documentIds }) => documentIds.map((id) => `${ref} ${pathOf(id)}`))
      .sort();
  }
  const right = plans
    .filter(({ object }) => object.name !== 'Kindergarten')
    .map(({ path, object }) => `${object.ref} Pläne/${path.normalize()}`);
  await expect.poll(linksOnServer, PATIENTLY).toEqual(right.sort());
  const taps = await page.evaluate(() => globalThis.taps);
  expect(taps).toBeGreaterThan(10);
  expect(taps + TAPS_IN_PICKERS).toBeLessThanOrEqual(30);

  await test.step('a namesake is chosen by hand, and the other is found without a plan', async () => {
    await tap(page, /2 possible objects/);
    await audit(page, 'plan-choice');
    for (const name of [/^Kindergarten O-3 /, 'Link 1 plan']) await tap(page, name);
    await expect(shown(page, 'To choose (3)')).toBeVisible();
    for (const name of ['Back', 'Done', 'Back', /Objects/]) await tap(page, name);
    await tap(page, 'Without a plan (1)', 'radio');
    await tap(page, 'Edit Kindergarten');
    await field(page, 'Name').fill('Waldkindergarten');
    await tap(page, 'Save');
    await expect(control(page, 'Edit Waldkindergarten')).toBeVisible();
    await expect(control(page, 'Without a plan (1)', 'radio')).toBeChecked();
    await audit(page, 'objects-without-plan');
  });
});
