import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { appendFile, mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { makePdf } from '../../dev/demo/library/paper.mjs';
import { ringUpdate } from '../../domain/library/ringUpdate.js';
import { anchorsOf } from '../src/services/documents/reader/pdf/anchors.js';
import { draw } from '../src/services/documents/reader/pdf/drawing.js';
import { openDocument, pdfium } from '../src/services/documents/reader/pdf/pdfium.js';

const { PDFDocument } = createRequire(import.meta.url)('@cantoo/pdf-lib');
const folder = await mkdtemp(join(tmpdir(), 'cordon-rings-'));
after(() => rm(folder, { recursive: true }));

const BOX = [0.18, 0.69, 0.22, 0.71];

const planOf = (entries, options, finish) =>
  makePdf((pdf) => {
    pdf.addPage().text('Cover');
    pdf.addPage({ size: [600, 400] }).text('Plan', { link: 'https://example.org' });
    Object.assign(pdf.page.dictionary.data, entries);
    finish?.(pdf);
  }, options);

const isPink = (red, green) => red - green >= 100;

/** Rings `BOX` on page 2, and draws that with PDFium, as Android does. */
async function ringed(bytes, isOfRing = isPink, pagesInTurn = [2]) {
  const file = join(folder, 'plan.pdf');
  await writeFile(file, bytes);
  const anchors = await anchorsOf(file, 2);
  for (const [turn, page] of pagesInTurn.entries()) {
    const length = anchors.length + (await stat(file)).size - bytes.length;
    const earlier = { length, ringedPages: pagesInTurn.slice(0, turn) };
    await appendFile(file, ringUpdate(anchors, [{ page, box: BOX, number: 1 }], earlier));
  }
  const { withPage, wasRepaired, close } = openDocument(file);
  const seen = await withPage(2, (page) => {
    const { data, width, height } = draw(page, 1, { width: page.width, height: page.height }, 4);
    const [xs, ys] = [[], []];
    for (let at = 0; at < width * height; at++) {
      if (!isOfRing(data[4 * at], data[4 * at + 1])) continue;
      xs.push((at % width) / width);
      ys.push(Math.floor(at / width) / height);
    }
    const middle = [xs, ys].map((all) => Math.round(50 * (Math.min(...all) + Math.max(...all))));
    const annotations = pdfium.FPDFPage_GetAnnotCount(page.handle);
    return { middle, annotations, repaired: wasRepaired() };
  });
  close();
  return seen;
}

const CropBox = [50, 30, 550, 390];
const FILES = {
  ...Object.fromEntries(
    [0, 90, 180, 270, -90].map((Rotate) => [
      `cropped, turned ${Rotate}°`,
      () => planOf({ CropBox, Rotate }),
    ]),
  ),
  'cropped beyond its paper': () => planOf({ CropBox: [700, 500, 100, -50] }),
  'with object streams': async () => (await PDFDocument.load(await planOf())).save(),
  'locked against changes': () => planOf({}, { ownerPassword: 'office', pdfVersion: '1.7' }),
  'with another PDF attached': async () => {
    const attached = await planOf({ Rotate: 90 });
    return planOf({}, { compress: false }, (pdf) => pdf.file(attached, { name: 'Old.pdf' }));
  },
  'behind a mail header': async () => Buffer.concat([Buffer.from('X-Mail: 1\n'), await planOf()]),
};

for (const [trait, make] of Object.entries(FILES)) {
  test(`a ring stands at its hit, beside the page's own link, in a plan ${trait}`, async () => {
    const seen = await ringed(await make());
    assert.deepEqual(seen, { middle: [20, 70], annotations: 3, repaired: false });
  });
}

test('a plan that viewers must repair is ringed too', async () => {
  const text = (await planOf()).toString('latin1').replace(/startxref\n\d+/, 'startxref\n3');
  assert.deepEqual((await ringed(Buffer.from(text, 'latin1'))).middle, [20, 70]);
});

test('a large plan is not held in memory for its rings', async (t) => {
  const file = join(folder, 'large.pdf');
  const attach = (pdf) => pdf.file(randomBytes(8_000_000), { name: 'Scan' });
  await writeFile(file, await planOf({}, { compress: false }, attach));
  const load = t.mock.method(PDFDocument, 'load');
  assert.equal((await anchorsOf(file, 2)).pages.length, 2);
  assert.ok(load.mock.calls[0].arguments[0].length < 10_000);
});

test('a ring stands out on a red hazard area', async () => {
  const plan = await makePdf((pdf) => {
    pdf.addPage().addPage({ size: [600, 400] });
    pdf.rect(0, 0, 600, 400).fill('red');
  });
  assert.deepEqual((await ringed(plan, (_red, green) => green > 150)).middle, [20, 70]);
});

test('new rings take the place of those that a copy had, also where viewers repair it', async () => {
  const broken = (await planOf()).toString('latin1').replace(/startxref\n\d+/, 'startxref\n3');
  const sound = ['cropped, turned 0°', 'with object streams', 'behind a mail header'];
  const plans = await Promise.all(sound.map((trait) => FILES[trait]()));
  for (const bytes of [...plans, Buffer.from(broken, 'latin1')]) {
    assert.equal((await ringed(bytes, isPink, [2, 1])).annotations, 1);
    assert.deepEqual(await ringed(bytes, isPink, [2, 1, 2]), await ringed(bytes));
  }
});
