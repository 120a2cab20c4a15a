import { writeFile } from 'node:fs/promises';
import { requestsWith } from '../../dev/machine/backend.mjs';
import { dragSign, situationShown } from './incidents/steps.mjs';
import { pageIsDrawn } from './library/steps.mjs';
import { audit, control, expect, field, setAirplane, shown, tap, test } from './support/index.mjs';

const CHIP = /^Incident .*Warehouse fire/;
const unit = (page, name) => control(page, name, 'group');
const ringing = (page) => page.evaluate(() => globalThis.cordonDev.ringing ?? null);

test('a structure fire from alarm to handover and report', async ({ open, station }) => {
  test.slow();
  const [first, chief] = await Promise.all([
    open('commander', { hasTouch: true }),
    open('admin', { size: 'tablet' }),
  ]);
  const admin = await station.as('admin');
  const { secret } = await admin('POST', '/admin/keys', { name: 'Dispatch', kind: 'alarm' });
  const { incidentId } = await requestsWith(station.url, secret)('POST', '/alarms', {
    keyword: 'Fire 3',
    title: 'Warehouse fire',
    address: station.town.objects[0].address,
  });
  for (const page of [first, chief]) {
    await tap(page, 'Open incident');
    await tap(page, 'Units');
    await setAirplane(page, true);
  }

  await test.step('both add the engine with no signal, and it is on the board once', async () => {
    for (const name of ['Take command', 'Add units', /^Engine 11/, /^Ladder 12/, /^Other unit/])
      await tap(first, name);
    await field(first, 'Name or call sign').fill('Westend ambulance');
    for (const name of ['Add', 'Engine 11: On the way', 'Engine 11: On scene', /^Engine 11 /])
      await tap(first, name);
    for (const name of ['Fire attack', 'A', '6']) await tap(first, name, 'radio');
    for (const name of ['Add units', /^Engine 11/, /^Command 10/, 'Done']) await tap(chief, name);
    for (const page of [first, chief]) await setAirplane(page, false);
    await expect(unit(chief, 'Engine 11')).toContainText(
      /6 people · Sector A · Fire attack.*On scene \d\d:\d\d/,
    );
    await expect(unit(first, 'Command 10')).toContainText('Alerted');
    await expect(shown(chief, 'Duty commander')).toBeVisible();
    await tap(first, 'Close');
  });

  await test.step('a note is counted until it is read, and the drawing can be hidden', async () => {
    await tap(first, 'Note');
    await expect(field(first, 'Note for the log')).toBeFocused();
    await first.keyboard.insertText('Gas is shut off');
    for (const name of ['Add note', 'Close', 'Close', 'Symbols']) await tap(first, name);
    await dragSign(first, 'Engine 11', { x: 110, y: 380 });
    await tap(first, 'Done');
    await expect.poll(() => situationShown(chief)).toContain('Engine 11');
    await expect(control(chief, CHIP)).toHaveAccessibleName(/1 unread note$/);
    await audit(chief, 'command-board');
    await tap(chief, /^Log/);
    await expect(control(chief, CHIP)).not.toHaveAccessibleName(/unread/);
    await expect(shown(chief, 'Engine “Engine 11” added')).toBeVisible();
    await tap(chief, /^Show drawing entries/, 'switch');
    await expect(shown(chief, 'Engine “Engine 11” added')).toBeHidden();
  });

  await test.step('an urgent note says that it has not left, then sounds until dismissed', async () => {
    await setAirplane(first, true);
    for (const name of [CHIP, 'Note', 'Send an urgent note', /All crews out/])
      await tap(first, name);
    await expect(shown(first, /^It has not left this device/)).toBeVisible();
    await expect(control(first, 'OK')).toBeEnabled();
    await audit(first, 'command-unsent');
    await setAirplane(first, false);
    await expect(shown(first, /^Sent\./)).toBeVisible();
    await tap(first, 'OK');
    await expect(control(chief, 'Understood')).toBeEnabled();
    await audit(chief, 'command-urgent');
    expect([await ringing(first), await ringing(chief)]).toEqual([null, 'alarm']);
    await tap(chief, 'Understood');
    await expect.poll(() => ringing(chief)).toBeNull();
  });

  await test.step('the chief takes command, and releases the engine', async () => {
    for (const name of ['Units', 'Take command', 'Engine 11: Released']) await tap(chief, name);
    await expect(shown(first, 'Station office is now in command')).toBeVisible();
    await audit(first, 'command-relieved');
    await tap(first, 'OK');
    await expect(shown(first, 'Station office took command')).toBeVisible();
    await tap(first, 'Units');
    await expect(control(first, 'Take command')).toBeVisible();
    await expect(unit(first, 'Engine 11')).toContainText(/Released \d/);
    await audit(first, 'command-handed-over');
  });

  await test.step('the report and the export have it all', async () => {
    for (const name of ['Close', 'Details', 'Close incident']) await tap(chief, name);
    await tap(chief.getByRole('dialog'), 'Close incident');
    await tap(chief, /^Report/);
    await pageIsDrawn(chief, 1);
    const { features } = await admin('GET', `/incidents/${incidentId}/situation`);
    const rows = (name) =>
      features.map(({ properties }) => properties).filter(({ layer }) => layer === name);
    expect(rows('command')).toMatchObject([{ name: 'Duty commander' }, { name: 'Station office' }]);
    expect(rows('unit')).toMatchObject([
      { name: 'Engine 11', status: 'released', strength: 6, onTheWayAt: expect.any(String) },
      { name: 'Ladder 12' },
      { name: 'Westend ambulance' },
      { name: 'Command 10' },
    ]);
    const headers = { Authorization: `Bearer ${(await admin('GET', '/auth/check')).token}` };
    const report = await fetch(`${station.url}/incidents/${incidentId}/report`, { headers });
    await writeFile(test.info().outputPath('report.pdf'), report.body);
  });
});
