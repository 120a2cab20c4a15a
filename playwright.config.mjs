import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/browser/support/devices.mjs';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/setup.mjs',
  // Each test runs a server and draws its map in software, which takes two cores.
  workers: Math.max(1, Math.min(4, Math.floor(availableParallelism() / 2))),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { launchOptions: launchOptions(), actionTimeout: 30_000 },
});
