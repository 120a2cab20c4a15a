import memoize from 'lodash/memoize.js';

const HOME = '/vendor/pdfjs';
const FOLDERS = { cMapUrl: 'cmaps', standardFontDataUrl: 'standard_fonts', wasmUrl: 'wasm' };

/** What pdf.js would ask for only when a file needs it, by which time the preview may be offline. */
const NEEDED_OFFLINE = [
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

// Metro cannot bundle pdf.js, so its modules load as they are and leave their exports on `window`.
const runModule = (file) =>
  new Promise((onload, onerror) => {
    const script = { type: 'module', src: `${HOME}/${file}`, onload, onerror };
    document.head.append(Object.assign(document.createElement('script'), script));
  });

async function start() {
  await Promise.all([runModule('pdf.min.mjs'), ...NEEDED_OFFLINE.map((path) => fetchBytes(path))]);
  const { pdfjsLib } = window;
  const verbosity = pdfjsLib.VerbosityLevel.ERRORS;
  pdfjsLib.GlobalWorkerOptions.workerSrc = `${HOME}/pdf.worker.min.mjs`;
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
}

export const pdfjsStarted = start();
// A failure shows when a PDF is opened.
pdfjsStarted.catch(() => {});
