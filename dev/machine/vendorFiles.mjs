import { cp, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { inRepo } from './paths.mjs';

const HOME = 'dev/public/vendor';

const COPIES = {
  maplibre: 'maplibre-gl/dist',
  'pdfjs/pdf.min.mjs': 'pdfjs-dist/legacy/build/pdf.min.mjs',
  'pdfjs/pdf.worker.min.mjs': 'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  'pdfjs/pdf_viewer.mjs': 'pdfjs-dist/legacy/web/pdf_viewer.mjs',
  'pdfjs/cmaps': 'pdfjs-dist/cmaps',
  'pdfjs/standard_fonts': 'pdfjs-dist/standard_fonts',
  'pdfjs/wasm': 'pdfjs-dist/wasm',
};

/** Stacks the pictures in the folders of `assets/` on one sheet, and lists where each lies. */
async function writeSprite() {
  const { default: sharp } = await import('sharp');
  const files = await readdir(inRepo('assets'), { recursive: true });
  const [pictures, boxes] = [[], {}];
  const sheet = { width: 0, height: 0, channels: 4, background: 'transparent' };
  for (const file of files.filter((name) => name.includes(path.sep) && name.endsWith('.png'))) {
    const input = inRepo('assets', file);
    const { width, height } = await sharp(input).metadata();
    pictures.push({ input, left: 0, top: sheet.height });
    boxes[path.parse(file).name] = [0, sheet.height, width, height];
    sheet.width = Math.max(sheet.width, width);
    sheet.height += height;
  }
  await sharp({ create: sheet }).composite(pictures).toFile(inRepo(HOME, 'sprite.png'));
  await writeFile(inRepo(HOME, 'sprite.json'), JSON.stringify(boxes));
}

/** What the stand-ins load by address: workers, their data and the map's pictures. */
export async function writeVendorFiles() {
  for (const [to, from] of Object.entries(COPIES)) {
    await cp(inRepo('node_modules', from), inRepo(HOME, to), {
      recursive: true,
      filter: (file) => !/\.(map|ts)$|-dev\.mjs$/.test(file),
    });
  }
  await writeSprite();
}
