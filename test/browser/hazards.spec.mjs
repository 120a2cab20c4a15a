import { bearingDeg, distanceM } from '../../domain/geo.js';
import { fromPosition } from '../../domain/geojson.js';
import {
  audit,
  control,
  expect,
  field,
  restartOffline,
  setAirplane,
  setSwitches,
  shown,
  tap,
  test,
} from './support/index.mjs';
import { jumpTo, renderedFeatures, sourceFeatures, tapMap } from './support/map.mjs';

test.use({ feeds: true, tides: true });

const ESTIMATE = 'Estimate – not a substitute for measurement';

const layerRow = (page, name) => control(page, new RegExp(`^${name}`), 'switch');

async function openFromLayers(page, name) {
  await tap(page, 'Layers');
  await tap(page, name);
}

/** The course from the source to the far end of each contour, and how far that is. */
async function contoursOn(page) {
  return (await sourceFeatures(page, 'plume-contours')).map(({ geometry }) => {
    const [source, ...corners] = geometry.coordinates[0].map(fromPosition);
    const [tip] = corners.sort((a, b) => distanceM(source, b) - distanceM(source, a));
    return {
      course: Math.round(bearingDeg(source, tip)),
      reachM: Math.round(distanceM(source, tip)),
      allEast: corners.every(({ lon }) => lon >= source.lon),
    };
  });
}

test('acceptance 9: a plume at 5 m/s toward 90°, class D, extends east with the estimate label', async ({
  open,
  station,
}) => {
  const page = await open('commander', { size: 'small' });
  await openFromLayers(page, 'Gas dispersion');
  await tap(page, /^Wind/, 'tab');
  await field(page, 'Speed, m/s').fill('5,0');
  await field(page, 'Toward').fill('90');
  await expect(shown(page, 'from W 270°, toward E 90°')).toBeVisible();
  await audit(page, 'plume-wind');
  await tap(page, /^Class/, 'tab');
  await tap(page, 'D', 'radio');

  const east = [1990, 489, 133].map((reachM) => ({ course: 90, reachM, allEast: true }));
  await expect.poll(() => contoursOn(page)).toEqual(east);
  await expect(shown(page, ESTIMATE)).toBeVisible();
  for (const layer of ['plume-contours', 'plume-caution-1']) {
    await expect.poll(() => renderedFeatures(page, { layer })).not.toEqual([]);
  }

  await test.step('a value out of range is named, and draws nothing', async () => {
    await tap(page, /^Source/, 'tab');
    await field(page, 'Release rate').fill('20000');
    await expect(shown(page, 'At most 10,000')).toBeVisible();
    await expect.poll(() => contoursOn(page)).toEqual([]);
    await field(page, 'Release rate').fill('10000');
    await expect(shown(page, 'cut at 10 km')).toBeVisible();
    await field(page, 'Release rate').fill('100');
  });

  await test.step('the run joins a new incident, and syncs', async () => {
    await tap(page, 'Save');
    await field(page, 'Title').press('Enter');
    await expect(control(page, 'Gas plume')).toBeVisible();
    const request = await station.as('member');
    await expect
      .poll(async () => (await request('GET', '/sync')).plumes)
      .toMatchObject([{ rateGs: 100, windSpeedMs: 5, windDirDeg: 270, stability: 'D' }]);
    expect(await contoursOn(page)).toEqual(east);
  });

  await test.step('deleting it can be undone', async () => {
    await tap(page, 'Gas plume');
    await tap(page, 'Plumes of this incident');
    await shown(page, 'Delete this plume').click();
    await expect(control(page, 'Gas plume')).toBeHidden();
    await tap(page, 'Undo');
    await expect(control(page, 'Gas plume')).toBeVisible();
  });
});

test('a pre-filled west wind sends the plume east', async ({ open }) => {
  const page = await open('member');
  await tap(page, 'Layers');
  await expect(layerRow(page, 'Weather')).toContainText(/\d\d:\d\d/);
  await tap(page, 'Gas dispersion');
  await tap(page, 'Other gas');
  await shown(page, 'Chlorine').click();
  await expect(shown(page, /^Heavier than air/)).toBeVisible();
  await expect(shown(page, 'AEGL-3')).toBeVisible();

  await tap(page, /^Wind/, 'tab');
  await expect(shown(page, /^from W \d+°, toward E \d+°$/)).toBeVisible();
  await expect(shown(page, /^Weather · /)).toBeVisible();
  const course = Number(await field(page, 'From').inputValue()) - 180;
  expect(await contoursOn(page)).toMatchObject(Array(3).fill({ course, allEast: true }));
  await expect(control(page, 'Save')).toBeHidden();

  await page.getByRole('img', { name: /^from W/ }).click({ position: { x: 40, y: 4 } });
  await expect(shown(page, 'from S 180°, toward N 0°')).toBeVisible();
  await expect(shown(page, /^Weather · /)).toBeVisible();
  const speed = field(page, 'Speed, m/s');
  await speed.fill(String(Math.ceil(await speed.inputValue()) + 1));
  await expect(shown(page, 'Entered by hand')).toBeVisible();
  await tap(page, /^Objects/, 'tab');
  await expect(shown(page, /^Caution area · \d+$/)).toBeVisible();
  await audit(page, 'plume-objects');
});

test('acceptance 10: weather older than 60 min shows the stale tag while offline', async ({
  open,
}) => {
  const page = await open('admin');
  await tap(page, 'Layers');
  for (const name of ['Weather', 'Rain radar', 'Water gauges']) {
    await expect(layerRow(page, name)).toContainText(/\d\d:\d\d/, { timeout: 60_000 });
    await layerRow(page, name).setChecked(true);
  }
  await tap(page, 'List of gauges');
  await expect(control(page, /^Harbour pier/)).toContainText(/Predicted: (High|Low)/);
  await expect(control(page, /^North brook/)).toContainText('stale');
  await audit(page, 'gauges');
  await Promise.all([page.waitForRequest(/\/gauges\?/), tap(page, 'Refresh')]);
  await tap(page, 'Back');

  await setAirplane(page, true);
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(shown(page, 'stale')).toBeHidden();

  await setSwitches(page, { clockOffsetMs: 61 * 60_000 });
  await expect(layerRow(page, 'Weather')).toContainText('stale');
  await expect(layerRow(page, 'Water gauges')).not.toContainText('stale');

  await restartOffline(page);
  await expect(control(page, /m\/s from W.*°C/s)).toContainText('stale');
  await tap(page, /m\/s from W/);
  await audit(page, 'weather');
  await tap(page, 'Close');

  await test.step('the radar plays from the device', async () => {
    const picture = () => page.evaluate(() => globalThis.cordonDev.maps[0].getSource('radar')?.url);
    await tap(page, /^Radar \d/);
    await expect(page.getByLabel('Color key of the radar')).toBeVisible();
    await expect.poll(picture).toMatch(/^blob:/);
    await audit(page, 'radar');
    const newest = await picture();
    await page.getByRole('slider').click({ position: { x: 60, y: 20 } });
    await expect.poll(picture).not.toBe(newest);
    const earlier = await picture();
    await tap(page, 'Play');
    await expect.poll(picture).not.toBe(earlier);
    await tap(page, 'Close');
    await expect.poll(picture).toBe(newest);
  });

  await test.step('a gauge on the map opens its chart, with the gap in it', async () => {
    const gauges = await sourceFeatures(page, 'gauges');
    const bridge = fromPosition(
      gauges.find(({ properties }) => properties.id === 'bridge').geometry.coordinates,
    );
    await jumpTo(page, bridge, 13);
    await tapMap(page, bridge);
    const chart = page.getByRole('img', { name: 'Chart of the water level' });
    await chart.click({ position: { x: 0.62 * (await chart.boundingBox()).width, y: 60 } });
    await expect(shown(page, 'No reading')).toBeVisible();
    await audit(page, 'gauge');
    await tap(page, 'Close');
  });

  await test.step('back online, the admin sees each source at work', async () => {
    await setSwitches(page, { airplane: false });
    for (const name of ['More', /^Admin/, /^Feeds/, 'Check now']) await tap(page, name);
    await expect(page.getByText('Working')).toHaveCount(3);
    await audit(page, 'feeds');
  });
});
