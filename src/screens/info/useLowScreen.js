import { useWindowDimensions } from 'react-native';

const LOW_UNDER = 560;

/** True on a phone held sideways, where a page needs all the height there is. */
export function useLowScreen() {
  const { width, height } = useWindowDimensions();
  return height < LOW_UNDER && width > height;
}
