import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import { materialsOf } from '../hazmat.js';
import { GERMAN_NAMES } from './germanNames.js';

/** "UN 1017", or the name of an explosive, which has no number in the guidebook. */
export const shortName = ({ un, material }) => (un ? `UN ${un}` : (material ?? ''));

export function materialTitle(spill, { t, language }) {
  const [first, ...others] = materialsOf(spill);
  const english = others.length ? t('cordon.orOthers', { name: first.name }) : first.name;
  const name = (language === 'de' && GERMAN_NAMES[spill.un]?.[0]) || english;
  return compact([spill.un && shortName(spill), name]).join(' · ');
}

export function hazardWords(spill, { t }) {
  const materials = materialsOf(spill);
  return compact([
    ...uniq(materials.map(({ guide }) => t(`hazardKind.${guide}`))),
    materials.some(({ polymerizes }) => polymerizes) && t('cordon.polymerizes'),
  ]).join(' · ');
}

/** The guidebook's plus says that it can reach further. */
export const downwindWords = ({ downwindM, further }, { format }) =>
  format.distance(downwindM).replace(' ', further ? '+ ' : ' ');
