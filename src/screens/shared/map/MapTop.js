import { createContext, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layouts, space } from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import { useToolShown } from './toolHooks.js';
import { useMapMargins } from './useMapMargins.js';

/** `{ barBottom, controlsBottom, roomy, report({ replace, bottom } | null) }`, from the map screen. */
export const TopArea = createContext(null);

/** Puts a tool's controls under the top bar or, with `replace`, in its place. */
export function MapTop({ replace = false, children }) {
  const { barBottom, report } = use(TopArea);
  const { wide } = useAppearance();
  const { top: edge, left, right } = useMapMargins();
  const shown = useToolShown();
  const [height, setHeight] = useState(0);
  const top = replace ? edge : barBottom + space.sm;

  useEffect(() => {
    if (!shown) return undefined;
    report({ replace, bottom: top + height });
    return () => report(null);
  }, [report, shown, replace, top, height]);

  return (
    <View
      style={[styles.top, { top, left }, wide ? layouts.panel : { right }]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute', gap: space.sm, pointerEvents: 'box-none' },
});
