import './support/natives.js';
import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { LongList } from '../../src/components/LongList.js';

/** Shrinks a list, and gives the function that reports the size of its former last row. */
async function lateLayoutIn(List) {
  const listOf = (data) => <List data={data} renderItem={({ item }) => <Text>{item}</Text>} />;
  render(listOf(['first', 'second', 'last']));
  let cell = await screen.findByText('last');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;
  screen.rerender(listOf(['first']));
  return () => onLayout({ nativeEvent: { layout: { width: 390, height: 64 } } });
}

test('the size of a row that has just gone is ignored, where a bare FlashList throws', async () => {
  expect(await lateLayoutIn(FlashList)).toThrow(/index out of bounds/);
  expect(await lateLayoutIn(LongList)).not.toThrow();
});
