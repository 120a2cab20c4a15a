import { recordLook } from '../map/place.js';

const ICONS = {
  address: 'home',
  street: 'trail-sign',
  coordinates: 'globe',
  junction: 'git-merge',
  crossing: 'git-merge',
  school: 'school',
  health: 'medkit',
  inn: 'restaurant',
  hut: 'bed',
  peak: 'triangle',
  water: 'boat',
  station: 'train',
  stop: 'subway',
  sign: 'footsteps',
  firm: 'storefront',
  worship: 'book',
  leisure: 'football',
  rescue: 'help-buoy',
  exit: 'git-branch',
  km: 'pin',
  mile: 'pin',
  other: 'location',
};

/** The `icon` or map `picture` of a result, and the `facts` under its name. */
export function lookOfResult({ kind, type = kind, record, locality, headingDeg }, text) {
  if (record) return recordLook(kind, record, text);
  const { t, format } = text;
  // A newer server may know more types.
  const known = type in ICONS ? type : 'other';
  return {
    icon: ICONS[known],
    facts: [
      !['address', 'street'].includes(known) && t(`search.type.${known}`),
      headingDeg !== undefined && t('search.heading', { direction: format.compass(headingDeg) }),
      locality,
    ],
  };
}

/** What was typed that a result does not account for. */
export const warningsOf = ({ unknownNumber, unused }, t) =>
  [
    unknownNumber && t('search.unknownNumber', { number: unknownNumber }),
    unused && t('search.unused', { words: unused.join(', ') }),
  ].filter(Boolean);
