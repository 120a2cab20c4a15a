import { fromPosition } from '../../domain/geojson.js';
import { openLibrary, pageIsDrawn, pdfView, pinch, sharpnessOf } from './library/steps.mjs';
import { audit, control, expect, field, setAirplane, shown, tap, test } from './support/index.mjs';
import { jumpTo, mapIdle, renderedFeatures, tapMap } from './support/map.mjs';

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
    await tap(page, 'Next hit');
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
