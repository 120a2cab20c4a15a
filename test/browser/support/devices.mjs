import { createRequire } from 'node:module';
import { findChromium } from '../../../dev/machine/chromium.mjs';
import { skippablePause } from '../../support/tapPause.mjs';

// Playwright compiles the app's files to CommonJS.
const { DOUBLE_TAP_MS } = createRequire(import.meta.url)('../../../src/components/doubleTap.js');

// Every click is a deliberate tap, but for the second of a `dblclick`.
const DELIBERATE_TAPS = `{
  const skipPause = (${skippablePause})(${DOUBLE_TAP_MS});
  addEventListener('mousedown', ({ detail }) => detail < 2 && skipPause(), true);
}`;

const SIZES = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

// Chromium itself reports every refused or cut request, and the tests cause those on purpose.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;
const ON_THIS_MACHINE = /^(blob:|data:|(http|ws):\/\/(localhost|127\.0\.0\.1)[:/])/;

export const launchOptions = (flags = []) => ({
  executablePath: findChromium(),
  // Chromium's own background services must not call out either.
  args: [
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ...flags,
  ],
});

/** Opens the preview as a fresh install. Console errors and outside requests land in `faults`. */
export async function openDevice(
  { browser, stage, station, faults },
  { size = 'phone', language = 'en', panel = false, mapOptions, ...options } = {},
) {
  const context = await browser.newContext({
    viewport: SIZES[size],
    locale: { en: 'en-GB', de: 'de-DE' }[language],
    ...options,
  });
  const json = {
    backendUrl: station.url,
    tilesUrl: stage.tilesUrl,
    center: stage.town.center,
    logins: panel ? stage.logins : [],
    panel,
    mapOptions,
  };
  // The stage answers /preview.json from this. A route would slow every request of the page.
  await context.addCookies([
    {
      name: 'preview',
      value: encodeURIComponent(JSON.stringify(json)),
      domain: new URL(stage.previewUrl).hostname,
      path: '/preview.json',
    },
  ]);
  await context.addInitScript(DELIBERATE_TAPS);
  const page = await context.newPage();
  const watchAddress = (request) => {
    if (!ON_THIS_MACHINE.test(request.url()))
      faults.push(`A request left the machine: ${request.url()}`);
  };
  context.on('request', watchAddress);
  page.on('websocket', watchAddress);
  page.on('pageerror', (error) => faults.push(error.stack || error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
      faults.push(message.text());
  });
  await page.goto(stage.previewUrl, { timeout: 180_000 });
  return page;
}

export async function signIn(page, { login, password }) {
  await page.getByLabel(/^(Username or e-mail|Benutzername oder E-Mail)/).fill(login);
  const field = page.getByLabel(/^Passwor[dt]$/);
  await field.fill(password);
  await page.getByRole('button', { name: /^(Sign in|Anmelden)$/ }).click();
  await field.waitFor({ state: 'detached' });
}
