import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createLibrarySearch, indexNames } from './searchLibrary.js';
import { snippetOf } from './snippet.js';
import { createIndexBuilder, packIndex, readIndex, vocabularyOf } from './wordIndex.js';
import { cleanText } from './words.js';

async function searchOver(given) {
  const documents = given.map((one, id) => ({ id, title: '-', folder: '', pages: [], ...one }));
  const builders = [createIndexBuilder(), createIndexBuilder()];
  for (const { id, pages } of documents) {
    builders[id % 2].add(id, vocabularyOf(pages.map(cleanText)));
  }
  const texts = await Promise.all(builders.map((each) => readIndex(packIndex(each.finish()))));
  return createLibrarySearch(documents, indexNames(documents), texts, ({ id }) => id);
}

async function marked(text, query) {
  const { results, finders, similar } = (await searchOver([{ pages: [text] }])).everywhere(query);
  if (results.length === 0) return null;
  const hits = snippetOf(cleanText(text), finders).runs.filter(({ hit }) => hit);
  return (similar ? '~' : '') + hits.map((run) => run.text).join('|');
}

test('words and codes are found as people type them', async () => {
  for (const [text, query, expected] of [
    ['See plan 3/05, sheet 2', '3/05', '3/05,'],
    ['Plan 3 / 05', '3/05', '3/05'],
    ['Plans 13/05 and 3/06', '3/05', null],
    ['Melder 14/07', '14/7', '14/07'],
    ['Melder 14/7', '014/07', '14/7'],
    ['Melder M014/07', '14/7', 'M014/07'],
    ['Melder 14/07', '4/07', null],
    ['Melder 14/70 und 14/17', '14/7', null],
    ['Stand 14/07/2025', '14/7', null],
    ['Raum 1.04', '1.4', null],
    ['Büroeingang', 'eingang', 'Büroeingang'],
    ['Feuerwehrbüroeingangstuer', 'eingangstür', 'Feuerwehrbüroeingangstuer'],
    ['Eine Stunde', 'ende', null],
    ['Die Gas-Absperrung', 'Gasabsperrung', 'Gas-Absperrung'],
    ['Die Gasabsperrung', 'Gas-Absperrung', 'Gasabsperrung'],
    ['Rooms 120 and 12a', '12', '12a'],
    ['Tank with UN 1203', 'un1203', 'UN 1203'],
    ['Tank with UN1203', 'UN 1203', 'UN1203'],
    ['Door B–12', 'b12', 'B-12'],
    ['Die Brandmeldezentrale', 'melde', 'Brandmeldezentrale'],
    ['Löschwasser an der Hauptstraße', 'LOESCHWASSER hauptstrasse', 'Löschwasser|Hauptstraße'],
    ['Die Steig-\nleitung', 'steigleitung', 'Steigleitung'],
    ['Rauch-\nund Wärmeabzug', 'und', 'und'],
    ['The ﬁre lift', 'fire', 'fire'],
    ['Plan 3/05 a b c d e f g h i j k l m n o Solvent', 'solvent 3/05', '3/05|Solvent'],
    ['CO₂ flooding', 'co2', 'CO₂'],
    ['A 2½ inch hose', '21', null],
    ['Gas shut-off', 'shut off', 'shut-off'],
    ['Пожарный гидрант', 'гидрант', 'гидрант'],
    ['Sprinkier valve', 'sprinkler', '~Sprinkier'],
    ['Solvent store', 'solvnet', '~Solvent'],
    ['Plan 3/05', '3/0', '~3/05'],
    ['Anything (at all)', '.*(', null],
  ]) {
    assert.equal(await marked(text, query), expected, `${query} in ${text}`);
  }
});

test('titles rank before text, and whole words before parts', async () => {
  const search = await searchOver([
    { title: 'Inside', pages: ['Erdgas'] },
    { title: 'Start', pages: ['Gasleitung'] },
    { title: 'Whole', pages: ['Erdgas', 'Gas'] },
    { title: 'Gas' },
  ]);
  assert.deepEqual(
    search.everywhere('gas').results.map(({ document, page }) => [document.title, page]),
    [
      ['Gas', undefined],
      ['Whole', 2],
      ['Start', 1],
      ['Inside', 1],
    ],
  );
});

test('finds what a pass over every page finds', async () => {
  const word = fc.stringMatching(/^[bcd]{3,4}$/);
  const text = fc.array(word, { maxLength: 5 }).map((words) => words.join(' '));
  const documents = fc.array(fc.record({ title: text, folder: word, pages: fc.array(text) }));
  const property = fc.asyncProperty(
    documents,
    fc.array(word, { minLength: 1, maxLength: 2 }),
    async (all, terms) => {
      const holdsAll = (...texts) => terms.every((term) => texts.join(' ').includes(term));
      const expected = all.flatMap(({ title, folder, pages }, id) =>
        ['', ...pages].some((page) => holdsAll(title, folder, page)) ? id : [],
      );
      const search = await searchOver(all);
      const { results } = search.everywhere(terms.join(' '));
      assert.deepEqual(new Set(results.map(({ document }) => document.id)), new Set(expected));
      for (const { document, pages } of results) {
        const whole = document.pages.flatMap((page, i) => (holdsAll(page) ? i + 1 : []));
        if (whole.length === 0) continue;
        assert.deepEqual(pages, whole);
        assert.deepEqual(search.within(document, terms.join(' ')).pages, whole);
      }
    },
  );
  await fc.assert(property, { seed: 305 });
});

test('any text finds itself, with a snippet', async () => {
  const property = fc.asyncProperty(
    fc.string({ unit: 'binary' }),
    fc.string(),
    async (...texts) => {
      const text = `valve ${texts.join(' ')}`;
      assert.match(await marked(text, text), /^[^~]/);
    },
  );
  await fc.assert(property, { seed: 305, numRuns: 300 });
});
