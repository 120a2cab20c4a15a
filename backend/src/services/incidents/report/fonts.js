import { createRequire } from 'node:module';
import createBidi from 'bidi-js';
import { openSync } from 'fontkit';
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';

const require = createRequire(import.meta.url);
const bidi = createBidi();

// The blocks from Hebrew to Arabic Extended, and their presentation forms.
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

const fontIn = memoize((file) => openSync(require.resolve(file)));
const regularIn = memoize((file) => fontIn(file).getVariation({ wght: 400 }));

export const HOUSE_FONT = {
  regular: fontIn('@expo-google-fonts/nunito/400Regular/Nunito_400Regular.ttf'),
  bold: fontIn('@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf'),
};

/** Whether a CSS unicode range, such as "U+20-22,U+3f", has `code`. */
const covers = (ranges, code) =>
  ranges.split(',').some((range) => {
    const [first, last = first] = range.match(/[\da-f]+/gi).map((hex) => parseInt(hex, 16));
    return first <= code && code <= last;
  });

// A family gives those of its fonts that may have a code point.
const inOneFile = (file) => () => [fontIn(file)];
const inSubsets = (name) => (code) =>
  Object.entries(require(`@fontsource-variable/${name}/unicode.json`))
    .filter(([, ranges]) => covers(ranges, code))
    .map(([subset]) => `${name}-${subset.replace(/[[\]]/g, '')}-wght-normal.woff2`)
    .map((file) => regularIn(`@fontsource-variable/${name}/files/${file}`));

// A character is set in the first family that has it. Unifont is coarse, but has nearly every script.
const FAMILIES = [
  () => [HOUSE_FONT.regular],
  ...['noto-sans', 'noto-sans-arabic', 'noto-sans-hebrew', 'noto-sans-thai'].map(inSubsets),
  inOneFile('@expo-google-fonts/noto-sans-math/400Regular/NotoSansMath_400Regular.ttf'),
  inOneFile('@expo-google-fonts/noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular.ttf'),
  ...['noto-emoji', 'noto-sans-sc', 'noto-sans-kr'].map(inSubsets),
  inOneFile('@fontsource/unifont/files/unifont-latin-400-normal.woff'),
];

const fontOf = memoize((character) => {
  const code = character.codePointAt(0);
  for (const family of FAMILIES) {
    const font = family(code).find((each) => each.hasGlyphForCodePoint(code));
    if (font) return font;
  }
  return null;
});

const codeOf = (character) =>
  `[U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;

/** Text without invisible characters. One that no font has becomes its code, so that nothing is lost. */
export const printable = (words) =>
  words
    .normalize('NFC')
    .replace(/\p{Default_Ignorable_Code_Point}|\p{Emoji_Modifier}|\r/gu, '')
    .replace(/(?![\n\u00a0])[\s\p{Cc}]/gu, ' ')
    .replace(/[^\n -~]/gu, (character) => (fontOf(character) ? character : codeOf(character)));

function splitByFont(words, weight) {
  if (/^[ -~]+$/.test(words)) return [{ font: HOUSE_FONT[weight], words }];
  const runs = [];
  for (const character of words) {
    const font = fontOf(character) === HOUSE_FONT.regular ? HOUSE_FONT[weight] : fontOf(character);
    if (runs.at(-1)?.font === font) runs.at(-1).words += character;
    else runs.push({ font, words: character });
  }
  return runs;
}

// The font turns the letters of an Arabic or Hebrew word around, but not the words of a line.
function fromLeftToRight(line) {
  if (!RIGHT_TO_LEFT.test(line)) return [line];
  const embedding = bidi.getEmbeddingLevels(line);
  const order = bidi.getReorderedIndices(line, embedding);
  const pieces = [...line.matchAll(/\p{L}[\p{L}\p{M}]*|./gu)];
  return sortBy(pieces, ({ index }) => order.indexOf(index)).map(
    ({ 0: piece, index }) =>
      (embedding.levels[index] % 2 === 1 && bidi.getMirroredCharacter(piece)) || piece,
  );
}

/** A printable line as `{ font, words }`, in the order in which they stand on the page. */
export const runsOf = (line, weight) =>
  fromLeftToRight(line).flatMap((piece) => splitByFont(piece, weight));
