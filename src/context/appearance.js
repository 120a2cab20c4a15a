import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 700;
const LOW_UNDER = 560;
const SMALL_UNDER = 700;

/**
 * `wide` is true on a tablet and in landscape, where sheets become side panels. `low` is true on a
 * phone held sideways, where content needs all the height there is. `small` is an upright phone so
 * short that the search bar must give its room to the map while a sheet is open. A `tablet` is
 * wide and not low, and has room for a list beside its detail.
 */
export function useAppearance() {
  const { width, height } = useWindowDimensions();
  const wide = width >= WIDE_FROM || width > height * 1.5;
  const low = height < LOW_UNDER && width > height;
  return { wide, low, tablet: wide && !low, small: height < SMALL_UNDER && !wide };
}
