import { requestsWith } from '../../dev/machine/backend.mjs';
import { pickFiles } from './support/files.mjs';
import { audit, expect, field, setSwitches, shown, tap, test } from './support/index.mjs';

/** The server carries out the next such request, but its answer never arrives. */
const loseReplyTo = (page, url) =>
  page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });

const setHidden = (page, hidden) =>
  page.evaluate((value) => {
    const { document } = globalThis;
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);

test('a roster gives 60 accounts their slips, and no lost reply or lock costs a password', async ({
  open,
  station,
}) => {
  const names = Array.from({ length: 60 }, (_, at) => `Crew ${at + 1};`);
  const roster = { 'roster.csv': ['Name;Role', ...names, 'Cy Holt;Chief'].join('\n') };
  const page = await open('admin');
  for (const name of ['More', /^Administration/, /^Users/]) await tap(page, name);
  await pickFiles(page, 'Import roster', roster);
  await expect(shown(page, 'Line 62 · Cy Holt')).toBeVisible();
  await loseReplyTo(page, /import\/users.*slips=/);
  await tap(page, 'Create 60 accounts');
  await expect(page.getByRole('dialog')).toContainText('may or may not have been done');
  for (const name of ['OK', 'Create 60 accounts']) await tap(page, name);
  const [slips] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Print or share the slips'),
  ]);
  expect(slips.suggestedFilename()).toBe('cordon-slips.pdf');
  await audit(page, 'roster-slips');
  await tap(page, 'Done');
  await expect(shown(page, '63 of 63 active')).toBeVisible();
  await pickFiles(page, 'Import roster', roster);
  await expect(shown(page, '60 have an account already')).toBeVisible();

  for (const name of ['Back', 'New user']) await tap(page, name);
  await field(page, 'Name').fill('Engine 7');
  await field(page, 'Username').fill('engine7');
  await loseReplyTo(page, /admin\/users\?changeId/);
  for (const name of ['Create user', 'OK', 'Create user']) await tap(page, name);
  await expect(shown(page, 'User created: Engine 7')).toBeVisible();

  await setHidden(page, true);
  await setSwitches(page, { biometrics: 'cancelled', clockOffsetMs: 600_000 });
  await setHidden(page, false);
  await expect(shown(page, 'Use password')).toBeVisible();
  await tap(page, 'Use password');
  await field(page, 'Password').fill(station.loginOf('admin').password);
  await tap(page, 'Unlock');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await tap(page, 'Copy');
  await expect(shown(page, 'Copied')).toBeVisible();
  await audit(page, 'issued-password');
  const password = await page.evaluate(() => navigator.clipboard.readText());
  const { user } = await requestsWith(station.url)('POST', '/auth/login', {
    login: 'engine7',
    password,
  });
  expect(user.displayName).toBe('Engine 7');
});
