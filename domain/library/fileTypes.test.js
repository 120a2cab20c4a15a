import assert from 'node:assert/strict';
import { test } from 'node:test';
import { judgeFile, MAX_FILE_BYTES, MIME } from './fileTypes.js';
import { titleOf } from './newDocument.js';

const PNG = '\x89PNG\r\n\x1a\n';
const judge = (name, start, sizeBytes = 5000) =>
  judgeFile({ name, sizeBytes, head: Buffer.from(start, 'latin1') });

test('files are known as people really save them', () => {
  for (const [name, start, mime] of [
    ['Plan.PDF', '%PDF-1.4', MIME.pdf],
    ['mailed.pdf', 'Content-Type: application/pdf\r\n\r\n%PDF-1.4', MIME.pdf],
    ['Plan 3.05', '%PDF-1.7', MIME.pdf],
    ['screenshot.jpg', PNG, MIME.png],
    ['photo.jpeg', '\xff\xd8\xff\xe1', MIME.jpg],
    ['zones.geojson', '\xef\xbb\xbf\n {"name"', MIME.geojson],
    ['zones.json', '{"type": "FeatureCollection"', MIME.geojson],
    ['hydrants.csv', 'lat;lon;kind', MIME.csv],
  ]) {
    assert.equal(judge(name, start), mime, name);
  }
});

test('a wrong name or wrong bytes are not supported', () => {
  for (const [name, start] of [
    ['setup.pdf', 'MZ\x90\0'],
    ['plan.exe', '%PDF-1.4'],
    ['photo.png', 'GIF89a'],
    ['package.json', '{"name": "cordon"}'],
    ['workbook.csv', 'PK\x03\x04\x14\0'],
    ['notes', 'plain words'],
  ]) {
    assert.throws(() => judge(name, start), { message: 'File type not supported' }, name);
  }
});

test('100 MB pass, and a byte more or an empty file does not', () => {
  assert.equal(judge('a.pdf', '%PDF-', MAX_FILE_BYTES), MIME.pdf);
  assert.throws(() => judge('a.pdf', '%PDF-', MAX_FILE_BYTES + 1), { code: 'file_too_large' });
  assert.throws(() => judge('a.pdf', '', 0), { code: 'file_empty' });
});

test('a title is the name without its extension', () => {
  assert.deepEqual(['Hall 2.1.pdf', 'Plan 3.05', '.pdf', 'Lo\u0308schteich.JPG'].map(titleOf), [
    'Hall 2.1',
    'Plan 3.05',
    '.pdf',
    'Löschteich',
  ]);
});
