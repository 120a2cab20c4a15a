import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';

const HOME = '/vendor/pdfjs';
const FOLDERS = { cMapUrl: 'cmaps', standardFontDataUrl: 'standard_fonts', wasmUrl: 'wasm' };

/** Fetched as the page starts, since the preview may be offline when a file needs them. */
const NEEDED_OFFLINE = [
  'pdf.min.mjs',
  'pdf.worker.min.mjs',
  'pdf_viewer.mjs',
  'wasm/jbig2.wasm',
  'wasm/openjpeg.wasm',
  'standard_fonts/FoxitDingbats.pfb',
  'standard_fonts/FoxitSymbol.pfb',
];

const fetchBytes = memoize(async (path) => (await fetch(`${HOME}/${path}`)).arrayBuffer());

class KeptData {
  async fetch({ kind, filename }) {
    return new Uint8Array((await fetchBytes(`${FOLDERS[kind]}/${filename}`)).slice(0));
  }
}

const scriptUrl = async (file) =>
  URL.createObjectURL(new Blob([await fetchBytes(file)], { type: 'text/javascript' }));

// Metro cannot bundle pdf.js, so its modules load as they are and leave their exports on `window`.
async function runModule(file) {
  const src = await scriptUrl(file);
  await new Promise((onload, onerror) => {
    const script = { type: 'module', src, onload, onerror };
    document.head.append(Object.assign(document.createElement('script'), script));
  });
}

export const startPdfjs = once(async () => {
  await runModule('pdf.min.mjs');
  const { pdfjsLib } = window;
  const verbosity = pdfjsLib.VerbosityLevel.ERRORS;
  pdfjsLib.GlobalWorkerOptions.workerSrc = await scriptUrl('pdf.worker.min.mjs');
  const worker = new pdfjsLib.PDFWorker({ verbosity });
  await Promise.all([runModule('pdf_viewer.mjs'), worker.promise]);
  const options = {
    worker,
    verbosity,
    BinaryDataFactory: KeptData,
    isEvalSupported: false,
    disableAutoFetch: true,
  };
  return {
    ...pdfjsLib,
    ...window.pdfjsViewer,
    load: (source) => pdfjsLib.getDocument({ ...options, ...source }),
  };
});

// A failure shows when a PDF is opened.
for (const path of NEEDED_OFFLINE) fetchBytes(path).catch(() => {});
