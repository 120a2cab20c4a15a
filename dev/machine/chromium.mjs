import which from 'which';
import { Advice } from './advice.mjs';

const USUAL = [
  // It has no window of its own to draw, which spares each test some work.
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium() {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : USUAL;
  const found = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found)
    throw new Advice('Chromium was not found; install it, or set CHROMIUM_PATH to its program.');
  return found;
}
