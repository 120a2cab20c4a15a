import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { openDocument } from './pdf/pdfium.js';

const END_BYTES = 2048;

// An upload waits for its check, which needs neither of these.
const reading = () => import('./pdf/readPage.js');
const anchoring = () => import('./pdf/anchors.js');

async function hasItsEnd(file) {
  const start = Math.max(0, (await stat(file)).size - END_BYTES);
  return (await buffer(createReadStream(file, { start }))).includes('%%EOF');
}

export async function open(file) {
  const { countPages, wasRepaired, withPage, close } = openDocument(file);
  return {
    countPages,
    async check() {
      // PDFium opens the first half of a file too, with whatever pages it finds there.
      if (countPages() === 0 || (wasRepaired() && !(await hasItsEnd(file)))) {
        throw new Error('The PDF is cut off');
      }
      for (const number of [1, countPages()]) await withPage(number, () => {});
    },
    read: async (number) => withPage(number, (await reading()).readPage),
    recognize: async (number) => withPage(number, (await reading()).recognizePage),
    anchors: async () => (await anchoring()).anchorsOf(file, countPages()),
    close,
  };
}
