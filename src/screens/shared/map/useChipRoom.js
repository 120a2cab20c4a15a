import { useAppearance } from '../../../context/appearance.js';
import { useTools } from '../../../context/stores.js';

/**
 * While a sheet is open on a phone, the chips are `folded` into one row. On a small phone they share
 * it with the search, and are `brief`.
 */
export function useChipRoom() {
  const { wide, small } = useAppearance();
  const folded = useTools(({ tool }) => Boolean(tool)) && !wide;
  return { folded, brief: folded && small };
}
