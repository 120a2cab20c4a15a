import { destination } from '../../domain/geo.js';
import { HYDRANT_KINDS, OBJECT_TYPES } from '../../domain/schemas/places.js';

const RADIUS_M = 12_000;
const GOLDEN_ANGLE = 137.50776;
const SYLLABLES =
  'al ber can dor el fen gar hol ing kel lin mor nor os pen rad sil tor ul wick'.split(' ');

function nameOf(number) {
  const word = [1, 20, 400].map((step) => SYLLABLES[Math.floor(number / step) % 20]).join('');
  return word[0].toUpperCase() + word.slice(1);
}

/** The 50,000 hydrants and 5,000 objects of a large city, densest in its middle. */
export function cityPlaces(center) {
  const spread = (count, group, fieldsOf) =>
    Array.from({ length: count }, (_, n) => ({
      id: `00000000-0000-4000-${group}-${String(n).padStart(12, '0')}`,
      ...destination(center, RADIUS_M * (n / count) ** 0.55, n * GOLDEN_ANGLE),
      ...fieldsOf(n),
    }));
  return {
    hydrants: spread(50_000, 8001, (n) => ({
      kind: HYDRANT_KINDS[n % 4],
      status: n % 13 ? 'ok' : 'defect',
      flowLpm: 800,
      ref: `H-${n}`,
    })),
    objects: spread(5000, 8002, (n) => ({
      name: `${nameOf(n)} ${OBJECT_TYPES[n % 6]}`,
      type: OBJECT_TYPES[n % 6],
      address: `${nameOf((n * 7) % 1500)} Street ${1 + (n % 90)}`,
      notes: '',
      documentIds: [],
      ref: `O-${n}`,
    })),
  };
}
