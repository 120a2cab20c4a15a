import { use } from 'react';
import { useAppearance } from '../../../context/appearance.js';
import { useTools } from '../../../context/stores.js';
import { TopArea } from './MapTop.js';

/**
 * While a sheet is open on a phone, the chips are `folded` into one row. On a small phone, or over a
 * roomy sheet, they share it with the search, and are `brief`.
 */
export function useChipRoom() {
  const { wide, small } = useAppearance();
  const { roomy } = use(TopArea);
  const folded = useTools(({ tool }) => Boolean(tool)) && !wide;
  return { folded, brief: folded && (small || roomy) };
}
