import { View } from 'react-native';
import { Caption, layouts, Text } from '../../components/index.js';

/** A value under its name, sharing a row with others. */
export function Figure({ label, value }) {
  return (
    <View accessible style={layouts.grow}>
      <Caption>{label}</Caption>
      <Text variant="heading">{value ?? '–'}</Text>
    </View>
  );
}

export function FigureRow({ children }) {
  return <View style={layouts.wrap}>{children}</View>;
}
