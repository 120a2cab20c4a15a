import once from 'lodash/once.js';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const LANGUAGES = ['en', 'de', 'fr', 'nl'];
const BEFORE_POSTCODE = /\b[A-Z]{1,2}-(?=\d{4,5} \p{L})/u;

const countryNames = once(() => {
  const codes = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));
  const names = LANGUAGES.flatMap((language) => {
    const regions = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
    return codes.flatMap((code) => regions.of(code)?.toLowerCase() ?? []);
  });
  return new Set([...names, 'usa', 'uk']);
});

/**
 * An address as other systems write it, "Weg 3, D-79199 Au, Germany", without its country, of which
 * the map data knows nothing. Right after the street, "Luxembourg" or "Lebanon" is a town.
 */
export function withoutCountry(address) {
  const parts = address.replace(BEFORE_POSTCODE, '').split(',');
  const named = parts.length > 2 && countryNames().has(parts.at(-1).trim().toLowerCase());
  return (named ? parts.slice(0, -1) : parts).join(',');
}
