import { createContext, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/appearance.js';
import { Hideable } from './Hideable.js';
import { layouts } from './layouts.js';
import { space, widths } from './theme.js';

/**
 * Around a screen that stands beside the list which opened it. Its value is `guard(mayLeave)`, with
 * which that screen has a question asked before it is replaced, until it calls the result.
 */
export const Pane = createContext(null);

/** For `<Panes>`. Where they are `split`, the list asks `mayReplace()` before it changes the pane. */
export function usePanes() {
  const { tablet } = useAppearance();
  const [guard, setGuard] = useState(null);
  const guardPane = useCallback((mayLeave) => {
    setGuard({ mayLeave });
    return () => setGuard(null);
  }, []);
  return {
    split: tablet,
    guarded: Boolean(guard),
    guardPane,
    mayReplace: async () => !guard || guard.mayLeave(),
  };
}

/**
 * A screen with a list and, on a tablet, the screen `beside` it. A guarded pane stays when the
 * window narrows, so that turning the device loses nothing.
 */
export function Panes({ panes: { split, guarded, guardPane }, beside, children }) {
  return (
    <View style={styles.panes}>
      <Hideable hidden={!split && guarded} style={split ? styles.list : layouts.fill}>
        {children}
      </Hideable>
      {(split || guarded) && <Pane value={guardPane}>{beside}</Pane>}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: widths.panel + 2 * space.md, maxWidth: '50%' },
});
