// pdf.js for Node. As it loads, it replaces these for the whole process with polyfills that are many
// times slower, for features that it does not use.
const { parse, stringify } = JSON;
const { push } = Array.prototype;

export const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
await import('pdfjs-dist/legacy/build/pdf.worker.mjs');

Object.assign(JSON, { parse, stringify });
Object.assign(Array.prototype, { push });
