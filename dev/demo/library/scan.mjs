import sharp from 'sharp';
import { getDocument, VerbosityLevel } from './pdfjs.mjs';
import { makePdf, write } from './paper.mjs';

const SCAN_DPI = 150;

/** The first page of a PDF as a sharp image. */
export async function photograph(bytes, dpi = SCAN_DPI) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: VerbosityLevel.ERRORS })
    .promise;
  const page = await pdf.getPage(1);
  const viewport = page.getViewport({ scale: dpi / 72 });
  const { canvas } = pdf.canvasFactory.create(viewport.width, viewport.height);
  await page.render({ canvas, viewport }).promise;
  const image = sharp(canvas.toBuffer('image/png'));
  await pdf.destroy();
  return image;
}

/** A typed page as a scanner returns it: one slightly crooked picture, and no text. */
export async function scanOf(heading, paragraphs) {
  const typed = await makePdf((pdf) => {
    pdf.addPage({ size: 'A5' });
    write(pdf, heading, 44, 56, { size: 17, bold: true });
    pdf.moveTo(44, 86).lineTo(376, 86).stroke();
    write(pdf, paragraphs.join('\n'), 44, 104, { size: 12, width: 332, paragraphGap: 12 });
  });
  const jpeg = await (
    await photograph(typed)
  )
    .removeAlpha()
    .rotate(0.6, { background: 'white' })
    .linear([0.86, 0.84, 0.78], [28, 28, 28])
    .blur(0.6)
    .jpeg({ quality: 60 })
    .toBuffer();
  return makePdf((pdf) =>
    pdf
      .addPage({ size: 'A5' })
      .image(jpeg, 0, 0, { width: pdf.page.width, height: pdf.page.height }),
  );
}
