import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { inRepo } from './dev/machine/paths.mjs';
import { launchOptions } from './test/browser/support/devices.mjs';

// Without a GPU, Chromium would draw every page on an emulated one, at twice the cost.
const NO_GPU = ['--disable-gpu-rasterization', '--disable-gpu-compositing'];

export default defineConfig({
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
  use: { launchOptions: launchOptions(NO_GPU), actionTimeout: 60_000 },
});
