import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 700;
const LOW_UNDER = 560;

/**
 * `wide` is true on a tablet and in landscape, where sheets become side panels. `low` is true on a
 * phone held sideways, where content needs all the height there is.
 */
export function useAppearance() {
  const { width, height } = useWindowDimensions();
  const wide = width >= WIDE_FROM || width > height * 1.5;
  return { wide, low: height < LOW_UNDER && width > height };
}
