import { fromBase64 } from '@exodus/bytes/base64.js';

/** The PDF in an import's answer. It travels there because the server keeps no password. */
export const pdfOfSlips = (slips) => fromBase64(slips);
