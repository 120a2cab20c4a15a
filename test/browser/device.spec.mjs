import { DEVICE_CONTRACT } from '../contract/device.mjs';
import { expect, field, setSwitches, shown, tap, test } from './support/index.mjs';

/** A member of the page's device, to be called from here. */
const remote = (page, member) =>
  new Proxy(
    {},
    {
      get:
        (_, name) =>
        async (...args) => {
          const { value, failure } = await page.evaluate(
            (call) =>
              globalThis.cordonDev.device[call.member][call.name](...call.args).then(
                (result) => ({ value: result }),
                ({ code, message }) => ({ failure: { code, message } }),
              ),
            { member, name, args },
          );
          if (failure) throw Object.assign(new Error(), failure);
          return value;
        },
    },
  );

test('the browser’s device keeps the contract, and its panel switches it', async ({ open }) => {
  const page = await open(null, { panel: true });
  await expect(field(page, 'Password')).toBeVisible();
  const device = { files: remote(page, 'files'), secrets: remote(page, 'secrets') };
  for (const [title, check] of Object.entries(DEVICE_CONTRACT)) {
    await test.step(title, () => check(device, (freeBytes) => setSwitches(page, { freeBytes })));
  }

  await tap(page, 'Demo panel');
  await tap(page, /^commander/);
  await tap(page, 'Demo panel');
  await tap(page, 'Sign in');
  await expect(field(page, 'Password')).toBeHidden();

  await tap(page, 'Demo panel');
  await tap(page, 'On');
  await expect(shown(page, 'Offline')).toBeVisible();
  await tap(page, 'Off');
  await expect(shown(page, 'Offline')).toBeHidden();
});
