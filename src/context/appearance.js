import { createContext, use, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 700;

const Appearance = createContext(null);

export function AppearanceProvider({ children }) {
  const { width, height } = useWindowDimensions();
  const wide = width >= WIDE_FROM || width > height * 1.5;
  const appearance = useMemo(() => ({ wide }), [wide]);
  return <Appearance value={appearance}>{children}</Appearance>;
}

/** `wide` is true on a tablet and in landscape, where sheets become side panels. */
export const useAppearance = () => use(Appearance);
