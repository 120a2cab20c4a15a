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
function createView({ pageCount, password = '', damaged, silent, outline }) {
  const view = { props: {}, page: 1, zoom: 1, loads: 0 };
  const emit = (...parts) => view.props.onChange({ nativeEvent: { message: parts.join('|') } });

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
      emit('pageChanged', page, pageCount);
    },
    pinchTo(zoom) {
      view.zoom = zoom;
      emit('scaleChanged', zoom);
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
