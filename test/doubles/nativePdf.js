import { createElement, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

/** The file that the next view opens, and the view that is mounted. */
export const nativePdf = { file: null, view: null };

const NATIVE_PROPS = ['path', 'page', 'scale', 'maxScale', 'fitPolicy', 'password', 'style'];

const contentsOf = (entries = []) =>
  entries.map(({ title, page, children }) => ({
    title,
    pageIdx: Platform.OS === 'ios' ? String(page - 1) : page - 1,
    children: contentsOf(children),
  }));

/** Behaves as PdfView.java and RNPDFPdfView.mm do. */
function createView({ pageCount, password = '', damaged, silent, outline, widths = [] }) {
  const view = { props: {}, page: 1, zoom: 1, loads: 0 };
  const emit = (...parts) => view.props.onChange({ nativeEvent: { message: parts.join('|') } });

  // `onLayerDrawn` compares the current page's drawn width with the first that it saw.
  const drawn = { share: 1 };
  function draw() {
    const width = (widths[view.page - 1] ?? 595) * view.zoom * drawn.share;
    drawn.first ??= width;
    if (drawn.last && width !== drawn.last) emit('scaleChanged', width / drawn.first);
    drawn.last = width;
  }

  function load() {
    view.loads += 1;
    if (damaged) emit('error', 'Load pdf failed.');
    else if (password !== view.props.password)
      emit('error', 'Password required or incorrect password.');
    else if (!silent)
      emit('loadComplete', pageCount, 595, 842, JSON.stringify(contentsOf(outline)));
  }

  return Object.assign(view, {
    scrollTo(page) {
      view.page = page;
      if (Platform.OS === 'android') draw();
      emit('pageChanged', page, pageCount);
    },
    pinchTo(zoom) {
      view.zoom = zoom;
      if (Platform.OS === 'android') draw();
      else emit('scaleChanged', zoom);
    },
    /** Android fits its pages to a new size by itself. */
    shrinkTo(share) {
      drawn.share = share;
      draw();
    },
    update(props) {
      const changed = NATIVE_PROPS.filter(
        (name) => JSON.stringify(props[name]) !== JSON.stringify(view.props[name]),
      );
      view.props = props;
      if (changed.length === 0) return;
      view.zoom = props.scale;
      // iOS compares the path by its address, so it takes every update for a new file.
      load();
      if (Platform.OS === 'ios' || changed.includes('page')) view.scrollTo(props.page);
      else draw();
    },
  });
}

function NativePdf({ ref, ...props }) {
  const [view] = useState(() => createView(nativePdf.file));
  useImperativeHandle(ref, () => view);
  useLayoutEffect(() => {
    nativePdf.view = view;
    view.update(props);
  });
  return createElement('RNPDFPdfView');
}

/** Stands in for the native component under react-native-pdf's own JavaScript. */
export const componentModule = {
  __esModule: true,
  default: NativePdf,
  Commands: { setNativePage: (view, page) => view.scrollTo(page) },
};
