import { createRequire } from 'node:module';
import createBidi from 'bidi-js';
import { openSync } from 'fontkit';
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';

const { resolve } = createRequire(import.meta.url);
const bidi = createBidi();

// A character is set in the first family that has it.
const FAMILIES = [
  {
    regular: resolve('@expo-google-fonts/nunito/400Regular/Nunito_400Regular.ttf'),
    bold: resolve('@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf'),
  },
  {
    regular: resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
    bold: resolve('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf'),
  },
  ...[
    resolve('@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf'),
    resolve('@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf'),
    resolve('@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf'),
    resolve('@expo-google-fonts/noto-sans-math/400Regular/NotoSansMath_400Regular.ttf'),
    resolve('@expo-google-fonts/noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular.ttf'),
    resolve('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf'),
    resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
  ].map((file) => ({ regular: file, bold: file })),
];
export const [HOUSE_FONT] = FAMILIES;

const opened = memoize((file) => openSync(file));
const familyOf = memoize((character) =>
  FAMILIES.find(({ regular }) => opened(regular).hasGlyphForCodePoint(character.codePointAt(0))),
);

const codeOf = (character) =>
  `[U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;

/** Text without invisible characters. One that no font has becomes its code, so that nothing is lost. */
export const printable = (words) =>
  words
    .normalize('NFC')
    .replace(/\p{Default_Ignorable_Code_Point}|\p{Emoji_Modifier}|\r/gu, '')
    .replace(/[^\S\n\u00a0]/g, ' ')
    .replace(/[^\n -~]/gu, (character) => (familyOf(character) ? character : codeOf(character)));

function splitByFont(words, weight) {
  const runs = [];
  for (const character of words) {
    const font = familyOf(character)[weight];
    if (runs.at(-1)?.font === font) runs.at(-1).words += character;
    else runs.push({ font, words: character });
  }
  return runs;
}

// The font turns the letters of an Arabic or Hebrew word around, but not the words of a line.
function fromLeftToRight(line) {
  if (!/[\p{Script=Arabic}\p{Script=Hebrew}]/u.test(line)) return [line];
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
