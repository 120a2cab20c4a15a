import { truncate, writeFile } from 'node:fs/promises';
import { brokenPdf, pdfOf } from '../support/documents.mjs';
import { openLibrary, pageIsDrawn } from './library/steps.mjs';
import { pickFiles } from './support/files.mjs';
import { audit, control, expect, field, setAirplane, shown, tap, test } from './support/index.mjs';

test.use({ documents: true });

test('acceptance 12: a 150 MB PDF is rejected with a size message', async ({ open }, testInfo) => {
  const path = testInfo.outputPath('Site atlas.pdf');
  await writeFile(path, await pdfOf(['Atlas']));
  await truncate(path, 150_000_000);
  const page = await open('admin');
  await openLibrary(page);

  await pickFiles(page, 'Import', [path]);
  await expect(shown(page, /^The file is too large. The limit is 100 MB/)).toBeVisible();
  await audit(page, 'info-refused');
  await tap(page, 'OK');
  await expect(control(page, /^Site atlas/)).toHaveCount(0);
  await truncate(path);
});

test('an admin orders the library offline, and the server gets all of it', async ({
  open,
  station,
}) => {
  const page = await open('admin', { size: 'tablet' });
  await openLibrary(page);
  await setAirplane(page, true);

  await tap(page, 'New folder');
  await field(page, 'Folder name').fill('rescue sheets');
  await tap(page, 'Create');
  await expect(shown(page, 'A folder of that name is already here')).toBeVisible();
  await field(page, 'Folder name').fill('Tunnels');
  await tap(page, 'Create');
  await tap(page, 'Tunnels Empty');
  await audit(page, 'info-empty-folder');

  await pickFiles(page, 'Import', {
    'North tunnel.pdf': await pdfOf(['Portal', 'Cross passage']),
    'Key list.pdf': await pdfOf(['Keys'], { userPassword: 'halligan' }),
    'Torn.pdf': brokenPdf(),
    'Minutes.docx': 'PK',
  });
  await expect(shown(page, 'File type not supported')).toBeVisible();
  await expect(shown(page, '3 documents imported')).toBeVisible();
  await tap(page, 'OK');
  await field(page, 'Search titles and text').fill('portal');
  await expect(shown(page, /^3 documents are not read yet/)).toBeVisible();
  await tap(page, 'Clear');

  await tap(page, /^Key list/);
  await field(page, 'Document password').fill('axe');
  await tap(page, 'Open');
  await expect(shown(page, 'Wrong password')).toBeVisible();
  await field(page, 'Document password').fill('halligan');
  await tap(page, 'Open');
  await pageIsDrawn(page, 1);
  await tap(page, /^Torn/);
  await expect(shown(page, /^The file is damaged/)).toBeVisible();
  await audit(page, 'info-damaged');

  await tap(page, 'Actions for Torn');
  await tap(page, 'Delete');
  await tap(page, 'Undo');
  await tap(page, 'Actions for Torn');
  await pickFiles(page, 'Replace file', { 'new.pdf': await pdfOf(['Mended']) });
  await pageIsDrawn(page, 1);
  await tap(page, 'Actions for Torn');
  await tap(page, 'Rename');
  await field(page, 'Title').fill('South tunnel');
  await tap(page, 'Save');

  await tap(page, 'List options');
  await tap(page, 'Select');
  await tap(page, /^Key list/, 'checkbox');
  await tap(page, /^North tunnel/, 'checkbox');
  await audit(page, 'info-selection');
  await tap(page, 'Move');
  await tap(page, 'All documents');
  await tap(page, /^Object plans/);
  await audit(page, 'info-move');
  await tap(page, 'Move here');
  await expect(shown(page, '2 items moved to Object plans')).toBeVisible();

  await tap(page, 'Back');
  await tap(page, 'Actions for Hydrant maps');
  await tap(page, 'Delete');
  await expect(shown(page, /^2 documents will leave every device/)).toBeVisible();
  await tap(page, 'Delete');
  await tap(page, 'List options');
  await tap(page, 'Deleted documents');
  await audit(page, 'info-deleted');
  await tap(page, 'Restore Hydrant map, center (A0)');

  await setAirplane(page, false);
  const request = await station.as('member');
  const onServer = async () =>
    (await request('GET', '/sync')).documents
      .filter(
        ({ title, deleted }) => !deleted && /tunnel|Key|Torn|Hydrant|Water supply/.test(title),
      )
      .map(({ folder, title }) => `${folder}/${title}`)
      .sort();
  await expect
    .poll(onServer)
    .toEqual([
      'Hydrant maps/Hydrant map, center (A0)',
      'Object plans/Key list',
      'Object plans/North tunnel',
      'Tunnels/South tunnel',
    ]);
});

test('no plan is lost: a cut-off file is reported, and versions and folders return', async ({
  open,
}) => {
  const page = await open('admin');
  await openLibrary(page);
  await tap(page, 'New folder');
  await field(page, 'Folder name').fill('Bridges');
  await tap(page, 'Create');
  await tap(page, 'Bridges Empty');
  const [old, newer] = [await pdfOf(['Pier']), await pdfOf(['Pier', 'Deck'])];
  await pickFiles(page, 'Import', { 'Viaduct.pdf': old });
  await expect(shown(page, /1 page/)).toBeVisible();

  await tap(page, 'Actions for Viaduct');
  await pickFiles(page, 'Replace file', { 'cut.pdf': newer.subarray(0, 500) });
  await expect(shown(page, /^Viaduct: The file is damaged/)).toBeVisible();
  await expect(shown(page, /1 page/)).toBeVisible();
  await audit(page, 'info-not-imported');
  await tap(page, 'Actions for Viaduct');
  await pickFiles(page, 'Replace file', { 'whole.pdf': newer });
  await expect(shown(page, /2 pages/)).toBeVisible();

  await tap(page, 'Actions for Viaduct');
  await tap(page, 'Versions');
  await audit(page, 'info-versions');
  await control(page, /PDF/).last().click();
  await pageIsDrawn(page, 1);
  await tap(page, 'Back');
  await tap(page, /^Restore the version/);
  await tap(page, 'Back');
  await expect(shown(page, /1 page/)).toBeVisible();

  await tap(page, 'Back');
  await tap(page, 'Actions for Bridges');
  await tap(page, 'Delete');
  await tap(page, 'List options');
  await tap(page, 'Deleted documents');
  await tap(page, 'Restore Bridges');
  await expect(shown(page, '“Bridges” restored')).toBeVisible();
  await tap(page, 'Undo');
  await expect(control(page, 'Restore Bridges')).toBeVisible();
  await audit(page, 'info-deleted-folder');
  await tap(page, 'Remove Viaduct for good');
  await audit(page, 'info-remove-for-good');
  await tap(page, 'Remove for good');
  await expect(shown(page, 'Nothing has been deleted')).toBeVisible();
});
