import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { inRepo } from './dev/machine/paths.mjs';
import { launchOptions } from './test/browser/support/devices.mjs';

// Without a GPU, Chromium would draw every page on an emulated one, at twice the cost.
const NO_GPU = ['--disable-gpu-rasterization', '--disable-gpu-compositing'];
// Tests ask the map what it has laid out, and only a screenshot needs its pixels.
const NO_MAP_PIXELS = process.env.SCREENSHOTS ? [] : ['--disable-gl-drawing-for-tests'];
// No page lives long enough to earn back what V8 spends on optimizing, and on keeping its heap small.
const SHORT_LIVED = `--js-flags=${[
  '--no-turbofan',
  '--invocation-count-for-maglev=20000',
  '--initial-heap-size=400',
  '--min-semi-space-size=16',
  '--no-memory-reducer',
  '--no-parallel-scavenge',
].join(' ')}`;

export default defineConfig({
  // Files start by name, `0-longest/` first, so that no worker is left alone with one at the end.
  testDir: 'test/browser',
  globalSetup: './test/browser/support/setup.mjs',
  // Each test runs a server and draws its map in software, which keeps a core busy.
  workers: Math.min(4, availableParallelism()),
  // These are ES modules that Node runs as they are.
  build: { external: ['backend', 'dev', 'domain'].map((folder) => inRepo(folder, '**')) },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 600_000,
  expect: { timeout: 60_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions([...NO_GPU, ...NO_MAP_PIXELS, SHORT_LIVED]),
    actionTimeout: 60_000,
  },
});
