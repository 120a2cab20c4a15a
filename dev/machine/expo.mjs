import { existsSync, renameSync, statSync } from 'node:fs';
import { readdir, rm, utimes } from 'node:fs/promises';
import path from 'node:path';
import sortBy from 'lodash/sortBy.js';
import { fingerprint, withImports } from './fingerprint.mjs';
import { inRepo } from './paths.mjs';
import { startNode } from './processes.mjs';
import { writeVendorFiles } from './vendorFiles.mjs';

const QUIET = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const EXPORTS = inRepo('dev/dist');
const KEPT_EXPORTS = 3;
const SOURCES = [
  'dev/index.js',
  'dev/app.json',
  'dev/metro.config.js',
  'dev/machine/vendorFiles.mjs',
  'src',
  'assets',
  'babel.config.js',
  'package-lock.json',
];

export const startExpo = (args, options) =>
  startNode([inRepo('node_modules/expo/bin/cli'), ...args], {
    ...options,
    env: { ...QUIET, ...options?.env },
  });

/** Serves the browser preview, following edits, and resolves once its first bundle is built. */
export async function servePreview(port) {
  await writeVendorFiles();
  const metro = startExpo(['start', 'dev', '--localhost', '--port', String(port)]);
  const url = `http://localhost:${port}`;
  await metro.answers(url);
  const page = await (await fetch(url)).text();
  const bundle = page.match(/<script src="([^"]+)"/)[1].replaceAll('&amp;', '&');
  await (await fetch(url + bundle)).arrayBuffer();
  return { ...metro, url };
}

/** A run that began before the last edit may still be serving the export before this one. */
async function removeOldExports() {
  const folders = (await readdir(EXPORTS)).map((name) => path.join(EXPORTS, name));
  const newestFirst = sortBy(folders, (folder) => -statSync(folder).mtimeMs);
  for (const folder of newestFirst.slice(KEPT_EXPORTS))
    await rm(folder, { recursive: true, force: true });
}

/**
 * Resolves to the folder of the preview's production build, which is kept until a source changes.
 * To `minify` takes as long again as all the rest, and makes a failure's stack unreadable.
 */
export async function exportPreview({ minify }) {
  // Each further worker would load and warm up Babel again, on cores that other suites need.
  const flags = ['--max-workers', '1', ...(minify ? [] : ['--no-minify'])];
  const markOfSources = () =>
    fingerprint([import.meta.filename, ...withImports(...SOURCES)], flags);
  const folder = path.join(EXPORTS, markOfSources());
  if (!existsSync(folder)) {
    const draft = `${folder}-${process.pid}`;
    await writeVendorFiles();
    await startExpo(['export', '-p', 'web', '--output-dir', draft, ...flags], {
      cwd: inRepo('dev'),
      // Otherwise Expo runs npm to look for a global sharp, just to shrink the favicon.
      env: { EXPO_IMAGE_UTILS_NO_SHARP: '1' },
    }).succeeded();
    // Another run was quicker, or a file was saved meanwhile: this build serves this run alone.
    if (existsSync(folder) || !folder.endsWith(markOfSources())) return draft;
    renameSync(draft, folder);
  }
  await utimes(folder, new Date(), new Date());
  await removeOldExports();
  return folder;
}
