import { cp } from 'node:fs/promises';
import { inRepo } from './paths.mjs';
import { startNode } from './processes.mjs';

const QUIET = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

// The stand-ins load these workers and their data by address.
const VENDOR = {
  maplibre: 'maplibre-gl/dist',
  'pdfjs/pdf.min.mjs': 'pdfjs-dist/legacy/build/pdf.min.mjs',
  'pdfjs/pdf.worker.min.mjs': 'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  'pdfjs/pdf_viewer.mjs': 'pdfjs-dist/legacy/web/pdf_viewer.mjs',
  'pdfjs/cmaps': 'pdfjs-dist/cmaps',
  'pdfjs/standard_fonts': 'pdfjs-dist/standard_fonts',
  'pdfjs/wasm': 'pdfjs-dist/wasm',
};

const copyVendorFiles = () =>
  Promise.all(
    Object.entries(VENDOR).map(([to, from]) =>
      cp(inRepo('node_modules', from), inRepo('dev/public/vendor', to), {
        recursive: true,
        filter: (file) => !/\.(map|ts)$|-dev\.mjs$/.test(file),
      }),
    ),
  );

export const startExpo = (args, options) =>
  startNode([inRepo('node_modules/expo/bin/cli'), ...args], {
    ...options,
    env: { ...QUIET, ...options?.env },
  });

/** Serves the browser preview, following edits, and resolves once its first bundle is built. */
export async function servePreview(port) {
  await copyVendorFiles();
  const metro = startExpo(['start', 'dev', '--localhost', '--port', String(port)]);
  const url = `http://localhost:${port}`;
  await metro.answers(url);
  const page = await (await fetch(url)).text();
  const bundle = page.match(/<script src="([^"]+)"/)[1].replaceAll('&amp;', '&');
  await (await fetch(url + bundle)).arrayBuffer();
  return { ...metro, url };
}

export async function exportPreview(folder) {
  await copyVendorFiles();
  await startExpo(['export', '-p', 'web', '--output-dir', folder], {
    cwd: inRepo('dev'),
  }).succeeded();
}
