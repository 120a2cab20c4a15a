import { fromPosition } from '../../domain/geojson.js';
import { detectorPlan } from '../support/detectorPlan.mjs';
import { uploadPath } from '../support/documents.mjs';
import { pushRecords } from './incidents/steps.mjs';
import {
  middleOfRings,
  openLibrary,
  pageIsDrawn,
  pdfView,
  pinch,
  sharpnessOf,
} from './library/steps.mjs';
import { audit, control, expect, field, setAirplane, shown, tap, test } from './support/index.mjs';
import { jumpTo, mapIdle, renderedFeatures, tapMap } from './support/map.mjs';

test.use({ documents: true });

const search = (page, words) => field(page, 'Search titles and text').fill(words);

test('a crew finds and reads documents offline that its device has never opened', async ({
  open,
}) => {
  const page = await open('member', { hasTouch: true });
  await openLibrary(page);
  await setAirplane(page, true);
  await expect(control(page, /^(Import|New folder|Actions for)/)).toHaveCount(0);

  await test.step('a word in the scan', async () => {
    await search(page, 'penstock');
    await tap(page, /^Sprinkler inspection \(scan\).*Close the penstock in the yard/);
    await pageIsDrawn(page, 1);
    await tap(page, 'Back');
  });

  await test.step('a code, and the pages with hits', async () => {
    await search(page, '3/05 solvent');
    await expect(shown(page, '1 document found')).toBeVisible();
    await audit(page, 'info-search');
    await tap(page, /^Mill Street depot, fire plan/);
    await pageIsDrawn(page, 1);
    await tap(page, 'Previous hit');
    await expect(shown(page, 'Page 3 of 3 · Site plan')).toBeVisible();
    await pageIsDrawn(page, 3);
    await audit(page, 'viewer-find');
    await tap(page, 'Contents');
    await audit(page, 'viewer-outline');
    await tap(page, /^First floor/);
    await pageIsDrawn(page, 2);
    await tap(page, 'Back');
    await tap(page, 'Clear');
  });

  await test.step('the last page is remembered', async () => {
    await audit(page, 'info');
    await tap(page, /^Mill Street depot, fire plan.*just now/);
    await pageIsDrawn(page, 2);
    await tap(page, 'Fit to width');
    await pageIsDrawn(page, 2);
    await expect(shown(page, 'Page 2 of 3 · First floor')).toBeVisible();
    await audit(page, 'viewer');
    await tap(page, 'Back');
  });

  await test.step('an A0 sheet stays sharp at 20 times', async () => {
    await tap(page, /^Hydrant maps/);
    await tap(page, /^Hydrant map, center/);
    await pageIsDrawn(page, 1);
    await pinch(page, { x: 195, y: 420 }, 4);
    await expect(shown(page, '400%')).toBeVisible();
    await pdfView(page).dblclick();
    await tap(page, 'Zoom in');
    await tap(page, 'Zoom in');
    await expect(shown(page, '2000%')).toBeVisible();
    await expect.poll(() => sharpnessOf(page)).toBeGreaterThan(0.99);
    await audit(page, 'viewer-zoomed');
    await tap(page, 'Back');
  });

  await test.step('a picture zooms too', async () => {
    await tap(page, /^Water supply/);
    await tap(page, 'Zoom in');
    await tap(page, 'Zoom in');
    const width = async () => Math.round((await page.getByTestId('picture').boundingBox()).width);
    await expect.poll(width).toBe(2 * 390);
    await pinch(page, { x: 195, y: 420 }, 4);
    await expect.poll(width).toBeGreaterThan(3 * 390);
    await audit(page, 'viewer-picture');
    await tap(page, 'Back');
  });

  await test.step('GeoJSON opens on the map', async () => {
    await search(page, 'propane');
    await tap(page, /^Street festival/);
    await expect(shown(page, 'Map layer · 5 features')).toBeVisible();
    await mapIdle(page);
    const drawn = async () =>
      (await renderedFeatures(page, {})).filter(({ layer }) => /^document-.*-points$/.test(layer));
    await expect.poll(drawn).toHaveLength(3);
    const { geometry } = (await drawn()).find(({ properties }) => properties.index === 3);
    await jumpTo(page, fromPosition(geometry.coordinates), 18);
    await tapMap(page, fromPosition(geometry.coordinates));
    await expect(shown(page, '24 propane bottles of 11 kg')).toBeVisible();
    await audit(page, 'info-layer');
    await tap(page, 'Hide layer');
    await expect.poll(drawn).toHaveLength(0);
  });
});

test('on a tablet, a crew sees the alarm’s detector beside the map', async ({ open, station }) => {
  const request = await station.as('admin');
  const plan = await request(
    'POST',
    uploadPath({ folder: 'Mill', filename: 'Detectors.pdf' }),
    await detectorPlan(),
  );
  const [{ lat, lon }] = station.town.objects;
  const place = { lat: lat + 0.004, lon };
  await pushRecords(request, 'objects', [{ name: 'Paper mill', ...place, documentIds: [plan.id] }]);
  await pushRecords(request, 'incidents', [
    { title: 'Fire alarm, detector 14/7', address: 'Paper mill', ...place },
  ]);
  const page = await open('admin', { size: 'tablet' });
  await tap(page, 'Open incident');

  await test.step('from the incident', async () => {
    await tap(page, /^Detector 14\/7/);
    await expect.poll(() => middleOfRings(page, 2)).toEqual([70, 40]);
    await expect(pdfView(page).locator('[data-page-number="2"]')).toBeInViewport({ ratio: 0.95 });
    await audit(page, 'plan-beside-map');
    await tap(page, 'Close');
  });

  await test.step('on the way', async () => {
    await tap(page, 'Navigate');
    await expect(control(page, 'End')).toBeVisible();
    await audit(page, 'plans-under-way');
    await tap(page, 'Detectors');
    await expect(shown(page, 'Page 2 of 3')).toBeVisible();
    await expect(pdfView(page).locator('[data-page-number="2"]')).toBeInViewport({ ratio: 0.95 });
    const { x, width } = await pdfView(page).boundingBox();
    const nextTurn = control(page, 'Back to navigation');
    await expect.poll(async () => (await nextTurn.boundingBox()).x).toBeGreaterThan(x + width);
    await audit(page, 'plan-under-way');
    await tap(page, 'Close');
    await tap(page, 'End');
  });

  await test.step('from the map’s search, hit by hit', async () => {
    await tap(page, /^Search/);
    await page.keyboard.type('detectors riser');
    await tap(page, /^Detectors.*Riser/);
    await pageIsDrawn(page, 2);
    for (const [hit, number] of [
      [2, 2],
      [3, 3],
    ]) {
      await tap(page, 'Next hit');
      await expect(shown(page, `${hit} of 4:`)).toBeVisible();
      await pageIsDrawn(page, number);
    }
    await audit(page, 'plan-hits');
    await tap(page, 'Close');
  });

  await test.step('the pane follows the full screen, and a result leads back to its page', async () => {
    await tap(page, 'Info');
    await search(page, '14/7');
    await tap(page, /^Detectors.*14\/07/);
    await pageIsDrawn(page, 2);
    await tap(page, 'Full screen');
    await tap(page, 'Contents');
    await tap(page, 'Page 1');
    await tap(page, 'Back');
    await expect(shown(page, 'Page 1 of 3')).toBeVisible();
    await tap(page, /^Detectors.*14\/07/);
    await expect(shown(page, 'Page 2 of 3')).toBeVisible();
    await audit(page, 'plan-beside-list');
  });

  await test.step('a selection ends with its folder', async () => {
    await search(page, '');
    await tap(page, /^Hydrant maps/);
    await tap(page, 'List options');
    await tap(page, 'Select');
    await tap(page, /^Water supply/, 'checkbox');
    await tap(page, 'All documents');
    await expect(control(page, 'Delete')).toHaveCount(0);
  });

  await test.step('it is shared under its title, until that is switched off', async () => {
    const download = page.waitForEvent('download');
    await tap(page, 'Share or print');
    expect((await download).suggestedFilename()).toBe('Detectors.pdf');
    const { organization } = await request('GET', '/auth/check');
    await pushRecords(request, 'orgSettings', [{ id: organization.id, shareDocuments: false }]);
    await expect(control(page, 'Share or print')).toHaveCount(0);
  });
});
