import './support/natives.js';
import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';
import { createRef, startTransition, Suspense, use, useImperativeHandle, useState } from 'react';
import { Text } from 'react-native';
import { Hideable } from '../../src/components/Hideable.js';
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

const rows = (count) => Array.from({ length: count }, (_, at) => ({ id: `row ${at}` }));
const rowsShown = () => screen.queryAllByText(/^row/).length;
const rowProps = () => ({
  keyExtractor: ({ id }) => id,
  getItemType: ({ id }) => id.length,
  renderItem: ({ item }) => <Text>{item.id}</Text>,
});

test('a hidden list, whose rows would all fit as they measure nothing, waits until it shows', () => {
  const renderItem = jest.fn(rowProps().renderItem);
  const listOf = (count, hidden) => (
    <Hideable hidden={hidden}>
      <Hideable>
        <LongList data={rows(count)} renderItem={renderItem} />
      </Hideable>
    </Hideable>
  );
  render(listOf(3, true));
  screen.rerender(listOf(5000, true));
  expect(renderItem).not.toHaveBeenCalled();
  screen.rerender(listOf(2, false));
  expect(rowsShown()).toBe(2);
  renderItem.mockClear();
  screen.rerender(listOf(5000, true));
  expect(renderItem).not.toHaveBeenCalled();
});

describe('rows that the data no longer has', () => {
  let errors;
  beforeEach(() => void (errors = jest.spyOn(console, 'error').mockImplementation(() => {})));
  afterEach(() => errors.mockRestore());

  test('are not asked for when a list shrinks, empties and grows', async () => {
    render(<LongList data={rows(40)} {...rowProps()} />);
    await screen.findByText('row 5');
    for (const count of [3, 0, 5, 1, 4, 0, 2]) {
      screen.rerender(<LongList data={rows(count)} {...rowProps()} />);
      expect(rowsShown()).toBe(count);
    }
    expect(errors).not.toHaveBeenCalled();
  });

  /** React renders six results and never commits them. Then a keystroke draws the old two again. */
  async function abandonRenderOf(List) {
    const search = createRef();
    const forever = new Promise(() => {});
    const Unfinished = () => use(forever);
    const drawn = [];
    const draw = (item) => drawn.push(item) && <Text>{item.id}</Text>;
    function Search() {
      const [data, setData] = useState(rows(2));
      const [, type] = useState('');
      useImperativeHandle(search, () => ({ setData, type }), []);
      return (
        <Suspense>
          <List data={data} renderItem={({ item }) => draw(item)} />
          {data.length > 2 && <Unfinished />}
        </Suspense>
      );
    }
    render(<Search />);
    await screen.findByText('row 1');
    await act(async () => startTransition(() => search.current.setData(rows(6))));
    await act(async () => search.current.type('h'));
    return drawn;
  }

  test('are not left behind by an abandoned render, where a bare FlashList draws them', async () => {
    expect(await abandonRenderOf(LongList)).not.toContain(undefined);
    expect(rowsShown()).toBe(2);
    expect(errors).not.toHaveBeenCalled();
    expect(await abandonRenderOf(FlashList)).toContain(undefined);
  });

  /** Shortens the data unannounced, so that the layouts shrink and the rows to draw do not. */
  async function outliveLayoutsIn(List) {
    const data = ['row 0', 'row 1', 'row 2'];
    const list = () => <List data={data} renderItem={({ item }) => <Text>{item}</Text>} />;
    render(list());
    data.length = 1;
    screen.rerender(list());
    await screen.findByText('row 0');
  }

  test('do not take the screen down when drawn, where a bare FlashList throws', async () => {
    await expect(outliveLayoutsIn(FlashList)).rejects.toThrow(/index out of bounds/);
    await outliveLayoutsIn(LongList);
    expect(rowsShown()).toBe(1);
  });

  test("are the only fault that is passed over: a row's own error is thrown", () => {
    const list = <LongList data={[null]} renderItem={({ item }) => item.title} />;
    expect(() => render(list)).toThrow(/title/);
  });
});
