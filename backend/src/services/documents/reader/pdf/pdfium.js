/** PDFium, which reads a file by ranges and decodes a scan row by row, so that neither fills memory. */
import { closeSync, fstatSync, openSync, readFileSync, readSync } from 'node:fs';
import { createRequire } from 'node:module';
import { init } from '@embedpdf/pdfium';
import { MB } from '../../../../../../domain/units.js';

const WASM = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
const NEEDS_PASSWORD = 4;

// PDFium keeps whatever it has read until the document is closed.
const REOPEN_AFTER_BYTES = 8 * MB;

export const pdfium = await init({ wasmBinary: readFileSync(WASM) });
pdfium.PDFiumExt_Init();

export const memory = pdfium.pdfium;
const { malloc, free } = memory.wasmExports;
const scratch = malloc(64);

/** The `count` numbers that `fill(address)` writes, as the `heap` of that name sees them. */
export function numbersFrom(heap, count, fill) {
  memory.HEAPU8.fill(0, scratch, scratch + 64);
  fill(scratch);
  const first = scratch / memory[heap].BYTES_PER_ELEMENT;
  const numbers = [];
  for (let i = 0; i < count; i++) numbers.push(memory[heap][first + i]);
  return numbers;
}

/** The text that `fill(address, length)` writes. */
export function textFrom(fill) {
  const length = fill(0, 0);
  if (length <= 2) return '';
  const address = malloc(length);
  fill(address, length);
  const text = memory.UTF16ToString(address);
  free(address);
  return text;
}

export function openDocument(path) {
  const file = openSync(path);
  let bytesRead;
  const readRange = memory.addFunction((_, position, address, length) => {
    bytesRead += length;
    return readSync(file, memory.HEAPU8, address, length, position) === length;
  }, 'iiiii');
  const access = malloc(12);
  memory.HEAPU32.set([fstatSync(file).size, readRange, 0], access / 4);
  const formInfo = pdfium.PDFiumExt_OpenFormFillInfo();
  let document;
  let form;

  function release() {
    pdfium.PDFiumExt_CloseFormFillInfo(formInfo);
    memory.removeFunction(readRange);
    free(access);
    closeSync(file);
  }

  function load() {
    document = pdfium.FPDF_LoadCustomDocument(access, '');
    if (!document) {
      const locked = pdfium.FPDF_GetLastError() === NEEDS_PASSWORD;
      release();
      throw Object.assign(new Error('The PDF does not open'), { locked });
    }
    form = pdfium.PDFiumExt_InitFormFillEnvironment(document, formInfo);
    bytesRead = 0;
  }

  function unload() {
    pdfium.PDFiumExt_ExitFormFillEnvironment(form);
    pdfium.FPDF_CloseDocument(document);
  }

  load();
  return {
    countPages: () => pdfium.FPDF_GetPageCount(document),
    wasRepaired: () => !pdfium.FPDF_DocumentHasValidCrossReferenceTable(document),

    /** Runs `work({ handle, form, width, height })`, with the page's size as it is shown. */
    async withPage(number, work) {
      if (bytesRead > REOPEN_AFTER_BYTES) {
        unload();
        load();
      }
      const handle = pdfium.FPDF_LoadPage(document, number - 1);
      if (!handle) throw new Error(`Page ${number} does not open`);
      try {
        const width = pdfium.FPDF_GetPageWidthF(handle);
        return await work({ handle, form, width, height: pdfium.FPDF_GetPageHeightF(handle) });
      } finally {
        pdfium.FPDF_ClosePage(handle);
      }
    },

    close() {
      unload();
      release();
    },
  };
}
