import { createContext, use, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 700;
const LOW_UNDER = 560;

const Appearance = createContext(null);

export function AppearanceProvider({ children }) {
  const { width, height } = useWindowDimensions();
  const wide = width >= WIDE_FROM || width > height * 1.5;
  const low = height < LOW_UNDER && width > height;
  const appearance = useMemo(() => ({ wide, low }), [wide, low]);
  return <Appearance value={appearance}>{children}</Appearance>;
}

/**
 * `wide` is true on a tablet and in landscape, where sheets become side panels. `low` is true on a
 * phone held sideways, where content needs all the height there is.
 */
export const useAppearance = () => use(Appearance);
