import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image, Platform } from 'react-native';
import { PdfView } from '../../src/device/PdfView.js';
import { nativePdf } from '../doubles/nativePdf.js';

jest.mock(
  'react-native-pdf/fabric/RNPDFPdfNativeComponent',
  () => require('../doubles/nativePdf.js').componentModule,
);

const layOut = (width, height) =>
  fireEvent(screen.getByTestId('pdf-frame'), 'layout', {
    nativeEvent: { layout: { width, height } },
  });

function open(file, settings) {
  nativePdf.file = { pageCount: 9, ...file };
  const props = {
    ref: createRef(),
    onLoad: jest.fn(),
    onPage: jest.fn(),
    onZoom: jest.fn(),
    onError: jest.fn(),
  };
  const element = () => (
    <PdfView
      uri="file:///data/plan.pdf"
      initialPage={2}
      fit="page"
      minZoom={1}
      maxZoom={20}
      {...settings}
      {...props}
    />
  );
  render(element());
  layOut(390, 600);
  return { ...props, view: nativePdf.view, renderAgain: () => screen.rerender(element()) };
}

const rest = () => act(() => jest.advanceTimersByTime(1000));
const onAndroid = Platform.OS === 'android' ? test : test.skip;

beforeAll(() => {
  jest.useFakeTimers();
  jest.spyOn(Image, 'resolveAssetSource').mockImplementation((source) => source);
  globalThis.nativeFabricUIManager ??= {};
});

test('opens the local file at its page, with a flat outline of real pages', () => {
  const outline = [
    { title: 'Halls | north', page: 1, children: [{ title: 'Hall B', page: 4 }] },
    { title: 'Web link', page: 2 ** 63 },
  ];
  const { view, onLoad } = open({ outline });
  expect(view.props).toMatchObject({ path: '/data/plan.pdf', maxScale: 20, trustAllCerts: false });
  expect(view.page).toBe(2);
  expect(onLoad).toHaveBeenCalledWith({
    pageCount: 9,
    minZoom: 1,
    outline: [
      { title: 'Halls | north', page: 1, depth: 0 },
      { title: 'Hall B', page: 4, depth: 1 },
    ],
  });
});

test('scrolling, pinching and jumping never load the file again', () => {
  const { view, ref, onPage, onZoom, renderAgain } = open();
  act(() => view.scrollTo(5));
  rest();
  act(() => view.pinchTo(6));
  rest();
  act(() => ref.current.goToPage(7));
  renderAgain();
  expect(view).toMatchObject({ loads: 1, page: 7, zoom: 6 });
  expect([onPage.mock.lastCall, onZoom.mock.lastCall]).toEqual([[7], [6]]);
});

test('a zoom button and a turned screen keep the page', () => {
  const { view, ref, onLoad } = open();
  act(() => ref.current.goToPage(4));
  act(() => view.scrollTo(5));
  act(() => ref.current.zoomTo(3));
  rest();
  expect(view).toMatchObject({ page: 5, zoom: 3 });

  rest();
  act(() => view.pinchTo(8));
  act(() => ref.current.zoomTo(3));
  rest();
  expect(view.zoom).toBeCloseTo(3);

  act(() => view.pinchTo(8));
  act(() => view.scrollTo(6));
  layOut(844, 300);
  expect(view).toMatchObject({ page: 6, zoom: 8 });
  expect(onLoad).toHaveBeenCalledTimes(1);
});

onAndroid('a resize neither loads the file again nor reads as a zoom', () => {
  const { view, onZoom } = open();
  rest();
  act(() => view.pinchTo(6));
  layOut(390, 480);
  act(() => view.shrinkTo(0.8));
  expect([view.loads, onZoom.mock.lastCall]).toEqual([1, [6]]);
});

onAndroid('quick zoom presses load the file once, when the view has come to rest', () => {
  const { view, ref } = open();
  for (const zoom of [1.5, 2, 3]) {
    act(() => ref.current.zoomTo(zoom));
    act(() => jest.advanceTimersByTime(250));
  }
  act(() => view.scrollTo(3));
  act(() => jest.advanceTimersByTime(250));
  expect(view.loads).toBe(1);
  rest();
  expect(view).toMatchObject({ loads: 2, page: 3, zoom: 3 });
});

onAndroid('an A0 plan after an A4 cover does not read as zoomed in', () => {
  const { view, onZoom, onLoad } = open({ widths: [595, 2380] }, { initialPage: 1, minZoom: 0.25 });
  rest();
  act(() => view.scrollTo(2));
  expect(onZoom).toHaveBeenLastCalledWith(1);
  rest();
  act(() => view.pinchTo(2));
  expect(onZoom).toHaveBeenLastCalledWith(2);
  expect([view.props.minScale, onLoad.mock.lastCall[0].minZoom]).toEqual([1, 1]);
});

test.each([
  [{ password: 'halligan' }, undefined, ['document_locked']],
  [{ password: 'halligan' }, 'halligan', []],
  [{ damaged: true }, undefined, ['document_damaged']],
  [{ silent: true }, undefined, ['document_stalled']],
])('%j with the password %s reports %j', (file, password, codes) => {
  const { onError } = open(file, { password });
  act(() => jest.runAllTimers());
  expect(onError.mock.calls.map(([{ code }]) => code)).toEqual(codes);
});
