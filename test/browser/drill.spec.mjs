import { requestsWith } from '../../dev/machine/backend.mjs';
import { bearingDeg } from '../../domain/geo.js';
import { fromPosition } from '../../domain/geojson.js';
import { dragSign, situationShown } from './incidents/steps.mjs';
import { pageIsDrawn } from './library/steps.mjs';
import {
  audit,
  control,
  expect,
  field,
  setAirplane,
  setSwitches,
  shown,
  tap,
  test,
} from './support/index.mjs';
import { mapIdle, sourceFeatures, tapMap } from './support/map.mjs';
import { getReady } from './support/regions.mjs';

test.use({ baseMap: true, documents: true, feeds: true });

const CHIP = /^Incident Warehouse fire/;

/** Starts on the bare map and takes one or two taps. A control that needs scrolling fails. */
async function withinTwoTaps(page, first, second) {
  await expect(control(page, 'More')).toBeVisible();
  for (const name of [first, second].filter(Boolean)) {
    await expect(control(page, name).first()).toBeInViewport({ ratio: 0.99 });
    await tap(page, name);
  }
}

test('a drill from the alarm to the report, offline in between', async ({ open, station }) => {
  const { objects } = station.town;
  const [depot] = objects;
  // This journey keeps the animations, which the others switch off.
  const page = await open('commander', { hasTouch: true, reducedMotion: 'no-preference' });
  const driveTo = ({ lat, lon }, headingDeg = null) =>
    setSwitches(page, { position: { lat, lon, headingDeg, speedMs: 10 } });
  await driveTo(objects.find(({ name }) => name === 'Fire station 1'));
  await getReady(page);

  await test.step('an alarm arrives with an address, then the signal goes', async () => {
    const admin = await station.as('admin');
    const { secret } = await admin('POST', '/admin/keys', { name: 'Dispatch', kind: 'alarm' });
    const alarm = { keyword: 'Fire 3', title: 'Warehouse fire', address: depot.address };
    await requestsWith(station.url, secret)('POST', '/alarms', alarm);
    await expect(control(page, 'Open incident')).toBeVisible();
    await setAirplane(page, true);
    await tap(page, 'Open incident');
    await audit(page, 'drill-incident');
    await tap(page, 'Close');
    await expect(shown(page, 'Offline')).toBeVisible();
  });

  await test.step('drive there', async () => {
    await withinTwoTaps(page, 'Navigate');
    await expect(shown(page, /^ETA .* Warehouse fire$/)).toBeVisible();
    await expect.poll(() => sourceFeatures(page, 'route')).not.toEqual([]);
    const road = (await sourceFeatures(page, 'route'))[0].geometry.coordinates.map(fromPosition);
    const half = Math.floor(road.length / 2);
    await driveTo(road[half], bearingDeg(road[half - 1], road[half]));
    await driveTo(road.at(-1));
    await expect(control(page, 'You have arrived', 'heading')).toBeVisible();
    await expect(shown(page, depot.notes)).toBeInViewport();
    await audit(page, 'drill-arrived');
    await tap(page, 'Done');
  });

  await test.step('find water', async () => {
    await withinTwoTaps(page, CHIP, /^Nearest water/);
    await expect(control(page, /H-\d+$/, 'heading')).toBeVisible();
    await expect(shown(page, 'In service')).toBeInViewport();
    await audit(page, 'drill-hydrant');
    await tap(page, 'Close');
    await tap(page, 'Close');
  });

  await test.step('read the plan', async () => {
    await withinTwoTaps(page, CHIP, /^Mill Street depot, fire plan/);
    await pageIsDrawn(page, 1);
    await tap(page, 'Back');
    await tap(page, 'Close');
  });

  await test.step('draw the situation', async () => {
    await tap(page, 'Draw');
    await tap(page, 'Danger', 'radio');
    await tap(page, '50 m', 'radio');
    await mapIdle(page);
    await tapMap(page, depot);
    await tap(page, 'Done');
    await tap(page, 'Symbols');
    await field(page, 'Label').fill('Engine 1');
    await dragSign(page, 'Engine', { x: 110, y: 420 });
    await tap(page, 'Done');
    await expect
      .poll(() => situationShown(page))
      .toEqual(['50 m', 'Engine 1', 'circle', 'sign-engine', 'state-local']);
  });

  await test.step('run a plume in the wind that was last received', async () => {
    await tap(page, CHIP);
    await tap(page, 'Gas plume');
    await expect(shown(page, 'Estimate – not a substitute for measurement')).toBeVisible();
    await expect.poll(() => sourceFeatures(page, 'plume-contours')).toHaveLength(3);
    await tap(page, 'Save');
    await expect(shown(page, 'Plume saved to the incident')).toBeVisible();
  });

  const request = await station.as('member');
  const onServer = () => request('GET', '/sync');

  await test.step('reconnect', async () => {
    expect(await onServer()).toMatchObject({ drawings: [], symbols: [], plumes: [] });
    await setAirplane(page, false);
    await expect.poll(onServer).toMatchObject({
      drawings: [{ radiusM: 50 }],
      symbols: [{ label: 'Engine 1' }],
      plumes: [{ rateGs: 100 }],
    });
  });

  await test.step('close, and read the report', async () => {
    await tap(page, CHIP);
    await tap(page, 'Details');
    await tap(page, 'Close incident');
    await tap(page.getByRole('dialog'), 'Close incident');
    await expect.poll(onServer).toMatchObject({ incidents: [{ status: 'closed' }] });
    await tap(page, /^Report/);
    await pageIsDrawn(page, 1);
    await audit(page, 'drill-report');
  });
});
