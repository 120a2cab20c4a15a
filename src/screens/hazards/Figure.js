import { StyleSheet, View } from 'react-native';
import { space, Text } from '../../components/index.js';

/** A value under its name, sharing a row with others. */
export function Figure({ label, value }) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="heading">{value ?? '–'}</Text>
    </View>
  );
}

export function FigureRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
