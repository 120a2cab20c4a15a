import { StyleSheet, View } from 'react-native';
import { FormField, space } from '../../../components/index.js';

export function NumberField({ form, ...props }) {
  return (
    <FormField
      control={form.control}
      inputMode="decimal"
      enterKeyHint="done"
      selectTextOnFocus
      maxLength={12}
      style={styles.field}
      {...props}
    />
  );
}

export function FieldRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
});
