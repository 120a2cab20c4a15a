import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { detectorsIn } from './detectors.js';
import { findHits } from './hits.js';
import { packParts, readerOf } from './parts.js';
import { packBoxes, packTextFile, readTexts, readVocabulary } from './textFile.js';
import { indexOf } from './wordIndex.js';
import { cleanText } from './words.js';

const DOCUMENT = { title: 'Depot', folder: '' };

/** The chunks of each text stand in a row, a hundredth of the page each. */
async function fileOf(texts) {
  const boxesOf = (text) => text.split(' ').map((_, at) => [at / 100, 0, (at + 1) / 100, 0.01]);
  const pages = texts.map((text) => ({ text, boxes: packBoxes(boxesOf(text)) }));
  return readerOf(Uint8Array.from((await packTextFile(pages)).flatMap((piece) => [...piece])));
}

test('a hit is the box of its word, or of the phrase that was asked for', async () => {
  const texts = [
    'Room 11 Room 12 and 14/07 by 4/07 Gas 3',
    'Gas main valve at UN 1203 Büroeingang',
  ];
  const read = await fileOf(texts);
  const ringed = ({ page, box }) =>
    texts[page - 1]
      .split(' ')
      .slice(Math.round(box[0] * 100), Math.round(box[2] * 100))
      .join(' ');
  for (const [query, ...expected] of [
    ['14/7', '14/07'],
    ['4/07', '4/07'],
    ['14/1'],
    ['room 12', 'Room 12'],
    ['room', 'Room', 'Room'],
    ['gas', 'Gas', 'Gas'],
    ['gas valve', 'Gas main valve'],
    ['depot valve', 'valve'],
    ['un1203', 'UN 1203'],
    ['UN 1203', 'UN 1203'],
    ['eingang', 'Büroeingang'],
    [''],
  ]) {
    assert.deepEqual((await findHits(read, DOCUMENT, query)).hits.map(ringed), expected, query);
  }
  assert.deepEqual((await findHits(read, DOCUMENT, 'gas', { page: 2 })).hits, [
    { page: 2, box: [0, 0, 0.01, 0.01] },
  ]);
});

test('hits end with the page of the thousandth, and say so', async () => {
  const read = await fileOf(Array(30).fill('valve '.repeat(60).trim()));
  const { hits, more, pages } = await findHits(read, DOCUMENT, 'valve');
  assert.deepEqual([hits.length, more, pages.length], [1020, true, 30]);
});

test('a text file of 1.0 gives pages, and no made-up places', async () => {
  const { hits, pages } = await findHits(readerOf(packParts(['', 'Gas valve'])), DOCUMENT, 'gas');
  assert.deepEqual([hits, pages], [[], [2]]);
});

test("the server's vocabulary gives the index that a device would fold", async () => {
  const indexIn = async (read) => indexOf('key', await readVocabulary(read));
  const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^[aoeü01/ -]*$/));
  const property = fc.asyncProperty(fc.array(text.map(cleanText)), async (texts) => {
    const read = await fileOf(texts);
    assert.deepEqual(await readTexts(read), texts);
    assert.deepEqual(await indexIn(read), await indexIn(readerOf(packParts(texts))));
  });
  await fc.assert(property, { seed: 1407 });
});

test("detectors are picked out of an alarm's text, and other numbers are not", () => {
  for (const [text, ...expected] of [
    ['BMA Möbelhaus, Melder 14/07', '14/7'],
    ['Meldergruppe 014, Melder-Nr. 07 (Lager)', '14/7'],
    ['MG:14 M:7', '14/7'],
    ['Rauchmelder 14-7 und 14/8.', '14/7', '14/8'],
    ['AFA zone 3 smoke detector 12', '3/12'],
    ['BMA ausgelöst: 1203 / 2', '1203/2'],
    ['Hauptstraße 12/1, Linie 5 Melder 3', '5/3'],
    ['Bahnhofstr. 4/2, Tel. 0761/123456, 14/07/2026'],
    ['Florian Altdorf 11/46, 1/44/1, HLF 20/16, staffed 24/7'],
    ['Rauchmelder 14.30 Uhr'],
    ['Melder 24/7', '24/7'],
  ]) {
    assert.deepEqual(detectorsIn(text), expected, text);
  }
});
