import { createContext, use, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from './theme.js';

/** Every banner, from the top of the window down. */
const ORDER = ['guidance', 'briefAlarm', 'urgent', 'alarm', 'closed', 'relieved'];

const Edges = createContext({});
const SetEdges = createContext(null);

export function BannerStack({ children }) {
  const [edges, setEdges] = useState({});
  return (
    <SetEdges value={setEdges}>
      <Edges value={edges}>{children}</Edges>
    </SetEdges>
  );
}

/** Where in the window the named banner ends, or 0 while it does not show. */
export const useBannerEdge = (name) => use(Edges)[name] ?? 0;

/** Where in the window the lowest banner ends, or 0 while none shows. */
export const useLowestBannerEdge = () => Math.max(0, ...Object.values(use(Edges)));

/** Keeps the banners that follow `name` below `edge`. */
export function useBannersBelow(name, edge) {
  const setEdges = use(SetEdges);
  useEffect(() => {
    const report = (value) => setEdges((edges) => ({ ...edges, [name]: value }));
    report(edge);
    return () => report(0);
  }, [setEdges, name, edge]);
}

/** Hangs from the top of the window, under the point `below` and the banners before it in `ORDER`. */
export function Banner({ name, below = 0, style, children }) {
  const edges = use(Edges);
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const above = ORDER.slice(0, ORDER.indexOf(name)).map((other) => edges[other] ?? 0);
  const top = Math.min(
    Math.max(insets.top, below, ...above) + space.sm,
    window.height - insets.bottom - height,
  );
  useBannersBelow(name, top + height);
  return (
    <View
      style={[styles.banner, { top }, style]}
      onLayout={({ nativeEvent: { layout } }) => setHeight(layout.height)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: space.sm, right: space.sm, pointerEvents: 'box-none' },
});
