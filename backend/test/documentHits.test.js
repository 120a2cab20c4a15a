import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { makePdf, write } from '../../dev/demo/library/paper.mjs';
import { photograph } from '../../dev/demo/library/scan.mjs';
import { holds } from '../../domain/library/boxes.js';
import { MIME } from '../../domain/library/fileTypes.js';
import { brokenPdf, hitsPath, pdfOf, uploadPath } from '../../test/support/documents.mjs';
import { drawLabelledPlan, missedLabels } from '../../test/support/labelledPlans.mjs';
import { storeBlob } from '../src/services/blobs.js';
import { checkFile } from '../src/services/documents/checkFile.js';
import { readOutdatedAgain } from '../src/services/documents/readAgain.js';
import { jobsDone, makeOrganization, sharedBackend } from './support/index.js';

const backend = await sharedBackend();
const { admin, member, orgId } = await makeOrganization(backend);

const CARD = { size: [400, 200], margin: 0 };

const stored = async ({ id }) => (await member.pull()).documents.find((each) => each.id === id);

async function read(bytes, filename = 'Plan.pdf') {
  const { body } = await admin.post(uploadPath({ filename }), bytes);
  await jobsDone(backend);
  return stored(body);
}

const textOf = async ({ remoteKey }) => (await member.get(`/documents/${remoteKey}/text`)).body;

async function assertRinged(document, query, point) {
  const { hits, similar } = (await member.get(hitsPath(document, query))).body;
  assert.deepEqual([hits.map(({ box }) => holds(box, point)), similar], [[true], false], query);
}

async function pictureOf(text) {
  return photograph(await makePdf((pdf) => write(pdf.addPage(CARD), text, 40, 40, { size: 16 })));
}

test('labels are found at their spot on cropped and turned pages, on scans and along curves', async () => {
  for (const options of [
    { turns: 1, count: 24 },
    { turns: 2, count: 24, curved: true },
    { turns: 3, count: 6, scanned: true },
    { count: 6, scanned: true, curved: true },
  ]) {
    const { bytes, labels } = await drawLabelledPlan({ seed: 1407, ...options });
    assert.deepEqual(await missedLabels(member, await read(bytes), labels), []);
  }
});

test('torn words are mended, and others are left apart', async () => {
  const plan = await makePdf((pdf) => {
    pdf.addPage().text('FEUERWEHRPLAN HALLE', { characterSpacing: 5 });
    pdf.addPage().text('G A S   A B S P E R R E N');
    pdf.addPage().text('BRANDMELDE-\nZENTRALE und Steig-\nleitung, RAUCH-\nUND WÄRME 3 / 05');
    pdf.addPage().text('Sprinkler-', 50, 50).text('Lager', 300, 400);
  });
  assert.deepEqual((await textOf(await read(plan))).pages, [
    'FEUERWEHRPLAN HALLE',
    'GAS ABSPERREN',
    'BRANDMELDE-ZENTRALE und Steigleitung, RAUCH- UND WÄRME 3/05',
    'Sprinkler- Lager',
  ]);
});

test('a scan and drawn letters are read beside a long typed legend', async () => {
  const scan = await (await pictureOf('Acetylene')).png().toBuffer();
  const document = await read(
    await makePdf((pdf) => {
      const addLegend = () => write(pdf, 'Smoke door. '.repeat(40), 0, 120, { width: 400 });
      pdf.addPage(CARD).image(scan, 0, 0, { width: 400 });
      addLegend();
      pdf.addPage(CARD);
      addLegend();
      // "HEAT" as a plotter draws it
      const strokes =
        'M0 0v12m0-6h8m0-6v12 M19 0h-7v12h7m-7-6h6 M21 12l5-12l5 12m-8-4h6 M32 0h10m-5 0v12';
      pdf.translate(200, 40).lineWidth(1.3).lineJoin('bevel').path(strokes).stroke();
    }),
  );
  await assertRinged(document, 'acetylene', [0.2, 0.26]);
  await assertRinged(document, 'heat', [0.55, 0.23]);
});

test('pictures are read on white, and the way up that they are shown', async () => {
  const png = await (await pictureOf('Boiler')).removeAlpha().png().toBuffer();
  const ink = await sharp(png).negate().toColourspace('b-w').toBuffer();
  const black = await sharp(png).linear(0, 0).toBuffer();
  const transparent = await sharp(black).joinChannel(ink).png().toBuffer();
  await assertRinged(await read(transparent, 'Plan.png'), 'boiler', [0.15, 0.26]);
  const photo = await sharp(png).rotate(270).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await assertRinged(await read(photo, 'Plan.jpg'), 'boiler', [0.15, 0.26]);
});

test('pages with a damaged scan are named as unread, and the rest is found', async () => {
  const document = await read(
    await makePdf((pdf) => {
      const layout = { Width: 900, Height: 900, ColorSpace: 'DeviceGray', BitsPerComponent: 8 };
      const scan = pdf.ref({ Subtype: 'Image', Filter: 'DCTDecode', ...layout });
      scan.end(Buffer.from('no picture'));
      for (const damaged of [false, true, true, false, true]) {
        pdf.addPage(CARD).text('Valve').page.xobjects.Scan = scan;
        if (damaged) pdf.addContent('q 200 0 0 200 0 0 cm /Scan Do Q');
      }
    }),
  );
  assert.deepEqual(document.unreadPages, [
    [2, 3],
    [5, 5],
  ]);
  assert.equal((await member.get(hitsPath(document, 'valve'))).body.hits.length, 5);
  assert.equal((await member.get(`/documents/${document.remoteKey}/hits`)).status, 400);
});

test('the old text serves while a document is read again, and unchanged files are kept', async () => {
  const document = await read(await (await pictureOf('Boiler')).png().toBuffer(), 'Plan.png');
  const { db } = backend.context;
  await db.query(`UPDATE document_pages SET stage = 'outdated' WHERE key = $1`, [
    document.remoteKey,
  ]);
  await readOutdatedAgain(backend.context);
  let done = false;
  const reading = jobsDone(backend).finally(() => (done = true));
  while (!done) assert.deepEqual(await textOf(document), { reading: 'done', pages: ['Boiler'] });
  await reading;
  const { text, preview } = await stored(document);
  assert.deepEqual([text, preview], [document.text, document.preview]);
});

test('a file is known to open, to be locked or to be damaged', async () => {
  const pdf = await pdfOf(Array(40).fill('Valve'));
  const png = await (await pictureOf('Boiler')).png().toBuffer();
  const cases = [
    [pdf, MIME.pdf, 'opens'],
    [Buffer.concat([pdf, Buffer.alloc(3000)]), MIME.pdf, 'opens'],
    [pdf.subarray(0, pdf.length / 2), MIME.pdf, 'damaged'],
    [pdf.subarray(0, -20), MIME.pdf, 'damaged'],
    [brokenPdf(), MIME.pdf, 'damaged'],
    [await pdfOf(['Keys'], { userPassword: 'halligan' }), MIME.pdf, 'locked'],
    [png, MIME.png, 'opens'],
    [png.subarray(0, png.length / 2), MIME.png, 'damaged'],
    [Buffer.from('{"type": "FeatureCollection", "feat'), MIME.geojson, 'damaged'],
  ];
  const verdicts = cases.map(async ([bytes, mime]) => {
    const file = await storeBlob(backend.context, orgId, bytes);
    return checkFile(backend.context, { orgId, file, mime });
  });
  assert.deepEqual(
    await Promise.all(verdicts),
    cases.map((each) => each[2]),
  );
});
