import { readFile } from 'node:fs/promises';
import { test as base, expect } from '@playwright/test';
import { openDevice, signIn } from './devices.mjs';
import { openStation } from './station.mjs';

export * from './actions.mjs';
export { audit } from './audit.mjs';
export { expect, signIn };

// Everything is drawn in software, so pixels and frames that nobody looks at are saved.
const THRIFT = {
  reducedMotion: 'reduce',
  mapOptions: { fadeDuration: 0, ...(!process.env.SCREENSHOTS && { pixelRatio: 0.25 }) },
};

export const test = base.extend({
  emptyServer: [false, { option: true }],
  /** Whether the demo has its documents, and its weather, radar and gauges. */
  documents: [false, { option: true }],
  feeds: [false, { option: true }],
  /** Whether the base map draws its tiles, or only the ground. Screenshots always have them. */
  baseMap: [Boolean(process.env.SCREENSHOTS), { option: true }],
  /** Whether the harbour's gauge has predicted tides, whose tables take a server a second to load. */
  tides: [false, { option: true }],

  stage: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
    async ({}, provide) => provide(JSON.parse(await readFile(process.env.STAGE_FILE, 'utf8'))),
    { scope: 'worker' },
  ],

  async station({ stage, emptyServer, documents, feeds, tides }, provide) {
    const station = await openStation(stage, { empty: emptyServer, documents, feeds, tides });
    await provide(station);
    await station.close();
  },

  /** `open(role, options)` gives a new device, signed in unless the role is null. */
  async open({ browser, stage, station, baseMap }, provide, testInfo) {
    const tilesUrl = baseMap ? stage.tilesUrl : stage.bareTilesUrl;
    const scene = { browser, station, stage: { ...stage, tilesUrl }, faults: [] };
    const pages = [];
    await provide(async (role, options) => {
      const page = await openDevice(scene, { ...THRIFT, ...options });
      pages.push(page);
      if (role) await signIn(page, station.loginOf(role));
      return page;
    });
    for (const [at, page] of pages.entries()) {
      if (testInfo.errors.length && !page.isClosed())
        await page.screenshot({ path: testInfo.outputPath(`device-${at}.png`) });
      await page.context().close();
    }
    expect(scene.faults).toEqual([]);
  },
});
