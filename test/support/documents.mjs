import { randomBytes } from 'node:crypto';
import { makePdf } from '../../dev/demo/library/paper.mjs';

/** A PDF with one page for each text. */
export const pdfOf = (texts, options) =>
  makePdf((pdf) => texts.forEach((text) => pdf.addPage().text(text)), options);

/** A PDF of exactly this size, of which the server makes neither text nor previews. */
export async function lockedPdf(sizeBytes) {
  const pdf = await pdfOf(['Keys'], { userPassword: 'halligan' });
  const end = pdf.lastIndexOf('startxref');
  return Buffer.concat([
    pdf.subarray(0, end),
    Buffer.alloc(sizeBytes - pdf.length, '\n'),
    pdf.subarray(end),
  ]);
}

/** Starts as a PDF does, and is none. */
export const brokenPdf = (sizeBytes = 2000) =>
  Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(sizeBytes)], sizeBytes);

export const uploadPath = (query) => `/admin/documents?${new URLSearchParams(query)}`;

export const hitsPath = ({ remoteKey }, q) =>
  `/documents/${remoteKey}/hits?${new URLSearchParams({ q })}`;
