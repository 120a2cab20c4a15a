import { StyleSheet, View } from 'react-native';
import { FormField, layouts, space } from '../../../components/index.js';

export function NumberField({ form, ...props }) {
  return (
    <FormField
      control={form.control}
      inputMode="decimal"
      enterKeyHint="done"
      selectTextOnFocus
      maxLength={12}
      style={layouts.fill}
      {...props}
    />
  );
}

export function FieldRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
});
