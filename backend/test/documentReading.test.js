import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { makePdf, write } from '../../dev/demo/library/paper.mjs';
import { photograph } from '../../dev/demo/library/scan.mjs';
import { MAX_PICTURE_PIXELS } from '../../domain/library/newDocument.js';
import { pdfOf, uploadPath } from '../../test/support/documents.mjs';
import { open } from '../src/services/documents/reader/picture.js';
import { createReader } from '../src/services/documents/readerProcess.js';
import { jobsDone, makeOrganization, sharedBackend } from './support/index.js';

const backend = await sharedBackend();

async function pictureOf(words) {
  const typed = await makePdf((pdf) =>
    write(pdf.addPage({ size: [420, 260] }), words, 30, 60, { size: 16 }),
  );
  return (await photograph(typed)).png().toBuffer();
}

test('scans are read in both languages and any way up, and a locked file stalls nothing', async () => {
  const { admin } = await makeOrganization(backend);
  const german = await pictureOf('Löschwasserrückhaltung für Halle 3/05');
  const english = await pictureOf('Close the penstock before using foam');
  const files = {
    'locked.pdf': await pdfOf(['Keys'], { userPassword: 'halligan' }),
    'stamped.pdf': await makePdf((pdf) =>
      pdf
        .addPage({ size: [420, 260] })
        .image(german, 0, 0, { width: 420 })
        .text('Received', 30, 150),
    ),
    'sideways.jpg': await sharp(english).rotate(270).jpeg().toBuffer(),
  };
  const paths = [];
  for (const [filename, bytes] of Object.entries(files)) {
    paths.push(`/documents/${(await admin.post(uploadPath({ filename }), bytes)).body.remoteKey}`);
  }
  assert.equal((await admin.get(`${paths.at(-1)}/text`)).status, 202);

  await jobsDone(backend);
  const [locked, stamped, sideways] = await Promise.all(
    paths.map(async (path) => (await admin.get(`${path}/text`)).body),
  );
  assert.deepEqual(locked, { reading: 'locked', pages: [] });
  assert.match(stamped.pages[0], /^Received.*Löschwasserrückhaltung für Halle 3\/05/);
  assert.match(sideways.pages[0], /Close the penstock/);
});

test('grain is not taken for words, and a sign in it is read', async () => {
  const [width, height] = [500, 300];
  const bytes = createHash('shake128', { outputLength: 3 * width * height }).digest();
  const grain = () => sharp(bytes, { raw: { width, height, channels: 3 } });
  const { admin } = await makeOrganization(backend);
  async function textOf(image) {
    const png = await image.png().toBuffer();
    const { body } = await admin.post(uploadPath({ filename: 'Yard.png' }), png);
    await jobsDone(backend);
    return (await admin.get(`/documents/${body.remoteKey}/text`)).body.pages[0];
  }
  assert.equal(await textOf(grain()), '');

  const plate = { left: 40, top: 110, width: 200, height: 70 };
  const sign = sharp(await pictureOf('Sprinkler')).extract(plate);
  const input = await sign.negate({ alpha: false }).toBuffer();
  assert.match(await textOf(grain().composite([{ input }])), /Sprinkler/);
});

test('a picture too large for a phone gets a reduced, upright copy', async () => {
  const create = { width: 7000, height: 4000, channels: 3, background: 'white' };
  const photo = await sharp({ create }).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { width, height } = await sharp((await (await open(photo)).read()).reduced).metadata();
  assert.ok(height > width && height > 6000 && width * height <= MAX_PICTURE_PIXELS);
});

test('a reader that overruns its time is ended', async () => {
  const ask = createReader(backend.context, 1);
  await assert.rejects(ask({ task: 'countPages' }), /ended with SIGKILL/);
  await assert.rejects(ask({ task: 'countPages' }), /ended with SIGKILL/);
});
