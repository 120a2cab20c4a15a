import { randomUUID } from 'node:crypto';
import {
  audit,
  control,
  expect,
  field,
  restartOffline,
  setAirplane,
  setSwitches,
  shown,
  signIn,
  tap,
  test,
} from './support/index.mjs';

const DAY = 86_400_000;

const storedOn = (page) =>
  page.evaluate(async () => {
    const { files, storage, secrets, mapPacks } = globalThis.cordonDev.device;
    return {
      files: await files.list(''),
      keys: await storage.getAllKeys(),
      token: await secrets.get('token'),
      packs: (await mapPacks.names()).length,
    };
  });

async function trySignIn(page, { login, password }) {
  await field(page, 'Username or e-mail').fill(login);
  await field(page, 'Password').fill(password);
  await tap(page, 'Sign in');
}

async function createIncident(page, title) {
  await tap(page, 'Draw');
  await field(page, 'Title').fill(title);
  await tap(page, /^Location/);
  await tap(page, 'Use this point');
  await tap(page, 'Save');
  await tap(page, 'Done');
}

async function openSettings(page) {
  await tap(page, 'More');
  await tap(page, /^Settings/);
}

test('acceptance 1: a fresh install offers no way to register', async ({ open, station }) => {
  const page = await open(null);
  await expect(shown(page, 'Accounts are issued by your organization')).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(0);
  const names = await page
    .getByRole('button')
    .evaluateAll((all) => all.map((one) => one.ariaLabel));
  expect(names).toEqual([expect.stringMatching(/^Language/), 'Show what is typed', 'Sign in']);
  await audit(page, 'sign-in');

  await trySignIn(page, { ...station.loginOf('member'), password: 'not the password' });
  await expect(shown(page, 'Sign-in failed')).toBeVisible();
  await setAirplane(page, true);
  await trySignIn(page, station.loginOf('member'));
  await expect(shown(page, /Signing in needs a connection/)).toBeVisible();
  await tap(page, /^Language/);
  await expect(control(page, 'Anmelden')).toBeVisible();
});

test.describe(() => {
  test.use({ documents: true });

  test('acceptance 11: a disabled user is signed out and the device’s data is removed', async ({
    open,
    station,
  }) => {
    const page = await open('member');
    await tap(page, /^Get ready/);
    await expect.poll(async () => (await storedOn(page)).packs).toBeGreaterThan(0);
    await expect
      .poll(async () => (await storedOn(page)).files)
      .toEqual(expect.arrayContaining(['records', 'library']));
    await setAirplane(page, true);

    const request = await station.as('admin');
    const { users } = await request('GET', '/admin/users');
    const { id } = users.find(({ username }) => username === station.loginOf('member').login);
    await request('PATCH', `/admin/users/${id}`, { active: false });
    await expect(shown(page, 'Offline')).toBeVisible();
    await setAirplane(page, false);

    await expect(shown(page, 'Account inactive – contact your administrator')).toBeVisible();
    expect(await storedOn(page)).toEqual({ files: [], keys: [], token: null, packs: 0 });
    await page.reload();
    await trySignIn(page, station.loginOf('member'));
    await expect(shown(page, 'Account inactive – contact your administrator')).toBeVisible();
  });
});

test('offline, the app unlocks by biometrics or password for 30 days and no longer', async ({
  open,
  station,
}) => {
  const page = await open('member');
  await expect
    .poll(() => page.evaluate(() => globalThis.cordonDev.device.secrets.get('verifier')))
    .toBeTruthy();
  await setSwitches(page, { airplane: true, biometrics: 'failed', clockOffsetMs: 29 * DAY });
  await restartOffline(page);
  await expect(shown(page, /^Not recognized/)).toBeVisible();
  await expect(control(page, 'More')).toBeHidden();
  await audit(page, 'unlock');
  await tap(page, 'Use password');
  await field(page, 'Password').fill(station.loginOf('member').password);
  await tap(page, 'Unlock');
  await expect(control(page, 'More')).toBeVisible();

  await setSwitches(page, { biometrics: 'ok' });
  await restartOffline(page);
  await expect(control(page, 'More')).toBeVisible();

  await setSwitches(page, { clockOffsetMs: 31 * DAY });
  await restartOffline(page);
  await expect(shown(page, /offline for 30 days/)).toBeVisible();
  await setSwitches(page, { airplane: false, clockOffsetMs: 0 });
  await signIn(page, station.loginOf('member'));
  await expect(control(page, 'More')).toBeVisible();
});

test('settings change the password, and sign-out sends unsynced work first', async ({
  open,
  station,
}) => {
  const page = await open('commander');
  await openSettings(page);
  await tap(page, 'Sync now');
  await expect(shown(page, /just now/)).toBeVisible();
  await audit(page, 'settings');
  for (const name of ['Storage used', 'Device log', 'About Cordon']) {
    await tap(page, new RegExp(`^${name}`));
    await expect(control(page, name, 'heading')).toBeVisible();
    await audit(page, name.toLowerCase().replace(' ', '-'));
    await tap(page, 'Back');
  }

  const password = randomUUID();
  await tap(page, 'Change password');
  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill(password);
  await field(page, 'New password again').fill(password);
  await tap(page, 'Save');
  await expect(shown(page, 'That is not your password')).toBeVisible();
  await audit(page, 'password');
  await field(page, 'Current password').fill(station.loginOf('commander').password);
  await tap(page, 'Save');
  await expect(shown(page, 'Password changed')).toBeVisible();

  await setAirplane(page, true);
  await tap(page, 'Back');
  await tap(page, 'Back');
  await createIncident(page, 'Barn fire');
  await openSettings(page);
  await tap(page, /^Unsynced items.*1 waiting/);
  await expect(shown(page, 'Barn fire')).toBeVisible();
  await audit(page, 'unsynced');
  await tap(page, 'Back');
  await tap(page, 'Sign out');
  await expect(shown(page, '1 item is not synced')).toBeVisible();
  await expect(shown(page, /^Signing in again needs a connection/)).toBeVisible();
  await tap(page, 'Send it, then sign out');
  await expect(shown(page, '1 item could not be sent')).toBeVisible();
  await audit(page, 'sign-out');
  await setAirplane(page, false);
  await tap(page, 'Send it, then sign out');

  await signIn(page, { ...station.loginOf('commander'), password });
  const { incidents } = await (await station.as('member'))('GET', '/sync');
  expect(incidents.map(({ title }) => title)).toEqual(['Barn fire']);
});
