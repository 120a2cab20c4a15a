import { requestsWith } from '../../dev/machine/backend.mjs';
import { audit, control, expect, field, setAirplane, shown, tap, test } from './support/index.mjs';

async function openAdministration(page) {
  await tap(page, 'More');
  await tap(page, /^Administration/);
}

test('an admin creates an account, resets its password, promotes and disables it', async ({
  open,
  station,
}) => {
  const signInAsCrew = (password) =>
    requestsWith(station.url)('POST', '/auth/login', { login: 'engine7', password });

  const page = await open('admin');
  await openAdministration(page);
  await tap(page, /^Users/);
  await tap(page, 'New user');
  await field(page, 'Name').fill('Engine 7 crew');
  await field(page, 'Username').fill('Commander');
  await tap(page, 'Create user');
  await expect(shown(page, 'Another account already uses this')).toBeVisible();
  await audit(page, 'admin-user-new');
  await field(page, 'Username').fill('engine7');
  const suggested = await field(page, 'First password').inputValue();
  await tap(page, 'Create user');
  await expect(shown(page, suggested)).toBeVisible();
  await tap(page, 'Done');
  expect((await signInAsCrew(suggested)).user.role).toBe('member');

  await field(page, 'Search users').fill('engine');
  await expect(control(page, /Administrator ·/)).toHaveCount(0);
  await tap(page, /^Engine 7 crew.*Never synced/);
  await tap(page, 'Reset password');
  await field(page, 'New password').fill('ladder and hose');
  await tap(page, 'Reset');
  await tap(page, 'Done');
  await tap(page, 'Commander', 'radio');
  await audit(page, 'admin-user');
  await tap(page, 'Save');
  await tap(page, /^Engine 7 crew.*Commander/);
  expect((await signInAsCrew('ladder and hose')).user.role).toBe('commander');

  await tap(page, 'Disable account');
  await tap(page, 'Disable');
  await tap(page, /^Engine 7 crew.*Disabled/);
  await expect(signInAsCrew('ladder and hose')).rejects.toThrow('account_inactive');
  await tap(page, 'Enable account');
  await tap(page, 'Clear');
  await expect(shown(page, '4 of 4 active')).toBeVisible();
  await audit(page, 'admin-users');

  await tap(page, /Administrator ·/);
  await tap(page, 'Disable account');
  await expect(page.getByRole('dialog')).toContainText('Disable your own account?');
  await tap(page, 'Cancel');
  await tap(page, 'Member', 'radio');
  await tap(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('The last active administrator');
  for (const name of ['OK', 'Back', 'Discard']) await tap(page, name);
  await expect(control(page, 'New user')).toBeVisible();
});

test('on a tablet, an admin issues and revokes a key, and finds it in the record', async ({
  open,
  station,
}) => {
  const page = await open('admin', { size: 'tablet' });
  await openAdministration(page);
  await expect(control(page, 'Users: 3')).toBeVisible();
  await audit(page, 'admin-tablet');

  await tap(page, 'Users: 3');
  await tap(page, /Member ·/);
  await field(page, 'Name').fill('Ladder 2 crew');
  await tap(page, /Commander ·/);
  await tap(page, 'Keep editing');
  await audit(page, 'admin-users-tablet');
  await tap(page, 'Save');
  await expect(control(page, /^Ladder 2 crew/)).toBeVisible();
  await tap(page, 'Back');

  await tap(page, /^Intake keys/);
  await tap(page, 'Issue an alarm key');
  await field(page, 'Who will use it?').fill('County dispatch');
  await tap(page, 'Issue key');
  const secret = await shown(page, /^cordon_/).textContent();
  await audit(page, 'admin-key-new');
  await tap(page, 'Share');
  await expect.poll(() => page.evaluate(() => globalThis.cordonDev.shared.length)).toBe(1);
  await tap(page, 'Done');
  await audit(page, 'admin-keys');

  const sendEmptyAlarm = () => requestsWith(station.url, secret)('POST', '/alarms', {});
  const { incidentId } = await sendEmptyAlarm();
  const { incidents } = await (await station.as('member'))('GET', '/sync');
  expect(incidents).toMatchObject([{ id: incidentId, title: 'Alarm' }]);
  await tap(page, 'Dismiss');
  await expect(shown(page, /used just now/)).toBeVisible({ timeout: 60_000 });
  await tap(page, 'Revoke County dispatch');
  await tap(page, 'Revoke');
  await expect(shown(page, 'County dispatch')).toBeHidden();
  await expect(sendEmptyAlarm()).rejects.toThrow('answered 401');

  await setAirplane(page, true);
  await tap(page, /^Admin record/);
  await expect(shown(page, 'This needs a connection')).toBeVisible();
  await setAirplane(page, false);
  for (const action of ['Key revoked', 'Key issued', 'User changed']) {
    await expect(shown(page, action)).toBeVisible();
  }
  await audit(page, 'admin-record');
});
