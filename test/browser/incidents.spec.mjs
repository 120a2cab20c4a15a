import { destination, distanceM } from '../../domain/geo.js';
import { fromPosition } from '../../domain/geojson.js';
import { joinIncident, pushRecords, situationShown } from './incidents/steps.mjs';
import { audit, control, expect, field, setAirplane, shown, tap, test } from './support/index.mjs';
import { jumpTo, longPress, sourceFeatures } from './support/map.mjs';

test('an alarm rings, is placed, logged, closed and reported', async ({ open, station }) => {
  const page = await open('commander');
  await tap(page, 'More');
  await tap(page, /^Incidents/);
  await expect(shown(page, 'No incidents – create one')).toBeVisible();

  const admin = await station.as('admin');
  const { secret } = await admin('POST', '/admin/keys', { name: 'County dispatch', kind: 'alarm' });
  await fetch(`${station.url}/alarms`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${secret}` },
    body: JSON.stringify({ keyword: 'F2', title: 'Barn fire', address: 'Behind the old quarry' }),
  });
  await expect(control(page, /^Barn fire/)).toBeVisible();
  await audit(page, 'incidents-alarm');
  await tap(page, 'Open incident');
  expect(await page.evaluate(() => window.cordonDev.alarms)).toBe(1);
  await expect(control(page, 'Set location')).toBeVisible();
  await expect(control(page, 'Navigate')).toHaveCount(0);
  await tap(page, 'Set location');
  await tap(page, 'Use this point');
  await expect(control(page, 'Navigate')).toBeVisible();
  await expect(control(page, 'Nearest hydrants', 'group').getByRole('button')).toHaveCount(5);
  await audit(page, 'incident-sheet');

  await tap(page, 'Close');
  const pin = destination(station.town.center, 400, 45);
  await jumpTo(page, pin);
  await longPress(page, pin);
  await tap(page, 'Set as incident location');
  await tap(page, 'Move “Barn fire” here');
  await expect(shown(page, 'Incident location set')).toBeVisible();
  const [moved] = await sourceFeatures(page, 'incidents-pins');
  expect(distanceM(fromPosition(moved.geometry.coordinates), pin)).toBeLessThan(3);

  await tap(page, /^Incident Barn fire/);
  await tap(page, 'Details');
  await tap(page, 'Log', 'radio');
  await setAirplane(page, true);
  await field(page, 'Note for the log').fill('Animals are out');
  await tap(page, 'Add note');
  for (const words of [
    'Animals are out',
    'Local',
    'Alarm received: Barn fire · F2',
    'County dispatch',
  ]) {
    await expect(shown(page, words)).toBeVisible();
  }
  await audit(page, 'incident-log');
  await setAirplane(page, false);
  await expect(shown(page, 'Local')).toBeHidden();

  await tap(page, 'Overview', 'radio');
  await tap(page, 'Close incident');
  await tap(page.getByRole('dialog'), 'Close incident');
  await expect(control(page, 'Reopen')).toBeVisible();
  await audit(page, 'incident');
  await tap(page, /^Report/);
  await tap(page, 'Share');
  await expect
    .poll(() => page.evaluate(() => window.cordonDev.shared))
    .toMatchObject([{ mime: 'application/pdf' }]);
});

test('a symbol edited on two devices is reviewed, and both versions are kept', async ({
  open,
  station,
}) => {
  const request = await station.as('admin');
  const { center } = station.town;
  const [incident] = await pushRecords(request, 'incidents', [{ title: 'Flood', ...center }]);
  const spot = destination(center, 60, 225);
  const [pump] = await pushRecords(request, 'symbols', [
    { incidentId: incident.id, symbolCode: 'pump', label: 'Pump 1', ...spot },
  ]);
  const page = await open('commander');
  await joinIncident(page);
  await expect.poll(() => situationShown(page)).toContain('Pump 1');

  await setAirplane(page, true);
  await longPress(page, spot);
  await tap(page, 'Rotate right');
  await expect(shown(page, '15°')).toBeVisible();
  await pushRecords(request, 'symbols', [
    { ...pump, label: 'Pump 2', rotationDeg: 90, ...destination(center, 60, 135) },
  ]);
  await setAirplane(page, false);
  await expect(shown(page, 'Conflict')).toBeVisible();

  await tap(page, /^1 item was edited on two devices/);
  for (const words of ['15°', '90°']) await expect(shown(page, words)).toBeVisible();
  const lettersOnMap = () =>
    page.evaluate(() =>
      window.cordonDev.maps[1]?.queryRenderedFeatures().map(({ properties }) => properties.letter),
    );
  await expect.poll(lettersOnMap).toEqual(expect.arrayContaining(['A', 'B']));
  await audit(page, 'conflict');
  await tap(page, 'Keep both');
  await expect(shown(page, 'No conflicts')).toBeVisible();
  await tap(page, 'Back');
  const pumps = async () =>
    (await request('GET', '/sync')).symbols
      .filter(({ incidentId, conflictOf }) => incidentId === incident.id && !conflictOf)
      .map(({ label, rotationDeg }) => `${label} ${rotationDeg}°`)
      .sort();
  await expect.poll(pumps).toEqual(['Pump 2 15°', 'Pump 2 90°']);
});
