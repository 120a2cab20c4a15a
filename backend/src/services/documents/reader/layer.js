import { readFile } from 'node:fs/promises';
import { readLayer } from '../../../../../domain/library/layer.js';
import { cleanText } from '../../../../../domain/library/words.js';
import { storable } from '../../../../../domain/schemas/fields.js';
import { MAX_PAGE_CHARACTERS } from './page.js';

/** A map layer is one page, whose text is what its features are called and say. */
export async function open(file) {
  const { features } = await readLayer(await readFile(file)).catch((error) => {
    // A script that keeps a layer of flooded zones current must be able to clear it.
    if (error.code === 'layer_empty') return { features: [] };
    throw error;
  });
  const values = features.flatMap(({ properties }) => Object.values(properties));
  const text = [...new Set(values.filter((value) => typeof value === 'string'))].join(' · ');
  return {
    countPages: () => 1,
    check() {},
    read: async () => ({
      text: cleanText(storable(text.slice(0, MAX_PAGE_CHARACTERS))),
      incomplete: text.length > MAX_PAGE_CHARACTERS,
    }),
  };
}
