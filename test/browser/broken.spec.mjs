import { audit, control, expect, shown, tap, test } from './support/index.mjs';

test.use({ documents: true, feeds: true });

const BROKEN = 'This could not be shown';

/** Makes a member of the device throw until the returned function is called. */
async function breakDevice(page, part, name) {
  const mend = await page.evaluateHandle(
    ([owner, member]) => {
      const holder = globalThis.cordonDev.device[owner];
      const working = holder[member];
      holder[member] = () => {
        throw new Error('Out of order');
      };
      return () => void (holder[member] = working);
    },
    [part, name],
  );
  return () => mend.evaluate((call) => call());
}

test('a layer, a tool or a screen that cannot be drawn says so, and the rest goes on', async ({
  open,
}) => {
  const page = await open('commander');
  await page.route(/\/gauges\?/, (route) =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: {
        status: 'ok',
        gauges: [{ id: 'G1', lat: 0, lon: 0, measuredAt: new Date(), levelCm: null }],
      },
    }),
  );
  // React reports each error that it has caught.
  await page.addInitScript(() => (console.error = () => {}));
  await page.reload();

  await tap(page, 'Layers');
  await tap(page, /^Water gauges/, 'switch');
  await expect(shown(page, /^Some information could not be shown/)).toBeVisible();

  const mendIds = await breakDevice(page, 'ids', 'next');
  await tap(page, 'Gas dispersion');
  await expect(shown(page, BROKEN)).toBeVisible();
  await audit(page, 'broken-tool');
  await mendIds();
  await tap(page, 'Close');

  const mendAwake = await breakDevice(page, 'keepAwake', 'hold');
  await tap(page, 'Info');
  await page.getByLabel('Search titles and text').fill('Mill Street depot');
  await tap(page, /^Mill Street depot, fire plan/);
  await expect(shown(page, BROKEN)).toBeVisible();
  await audit(page, 'broken-screen');
  await mendAwake();
  await tap(page, 'Try again');
  await expect(control(page, 'Zoom in')).toBeEnabled();
});
