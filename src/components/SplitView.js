import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/appearance.js';
import { layouts } from './layouts.js';
import { space, widths } from './theme.js';

/** A list beside its detail on a wide screen; on a narrow one, the list alone. */
export function SplitView({ detail, children }) {
  const { wide } = useAppearance();
  return (
    <View style={styles.split}>
      <View style={wide ? styles.list : layouts.fill}>{children}</View>
      {wide && <View style={layouts.fill}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row', gap: space.md },
  list: { width: widths.panel, maxWidth: '46%' },
});
