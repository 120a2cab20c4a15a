import clamp from 'lodash/clamp.js';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { Problem } from '../../domain/Problem.js';
import { createAndroidZoom } from './androidZoom.js';

const FIT_POLICIES = { width: 0, page: 2 };
const ANDROID = Platform.OS === 'android';
// Android can crash if it reloads while it draws, so a new zoom waits until the view has rested.
const REST_MS = 400;
const LOAD_TIMEOUT_MS = 20_000;
// A pinch leaves the `scale` prop as it was, and setting a prop to its old value does nothing.
const NUDGE = 0.001;

const flatten = (items, depth = 0) =>
  (Array.isArray(items) ? items : []).flatMap(({ title, pageIdx, children }) => [
    { title, page: Number(pageIdx) + 1, depth },
    ...flatten(children, depth + 1),
  ]);

const problemOf = ({ message }) =>
  new Problem(/password required/i.test(message) ? 'document_locked' : 'document_damaged', message);

/**
 * Both systems load the file again for any changed prop, so the page and the zoom that the reader
 * reaches by hand stay out of the props until something else has to change.
 */
function NativePdf({ ref, size, uri, password, initialPage, fit, minZoom, maxZoom, ...events }) {
  const pdf = useRef(null);
  const now = useRef({ page: initialPage, zoom: 1, loaded: false });
  const pending = useRef({ zoom: null, timer: null, reloading: false });
  const [given, setGiven] = useState({ page: initialPage, scale: 1, size });
  const [androidZoom] = useState(() => (ANDROID ? createAndroidZoom() : null));
  // Android's zoom 1 already fits the widest page.
  const leastZoom = ANDROID ? 1 : minZoom;

  function reloadAt(zoom) {
    const { page } = now.current;
    now.current.zoom = zoom;
    pending.current = { zoom: null, timer: null, reloading: ANDROID };
    setGiven((last) => ({ ...last, page, scale: zoom === last.scale ? zoom + NUDGE : zoom }));
  }

  function awaitRest() {
    const { zoom, timer, reloading } = pending.current;
    clearTimeout(timer);
    if (zoom && !reloading) pending.current.timer = setTimeout(() => reloadAt(zoom), REST_MS);
  }

  function noteZoom(zoom) {
    now.current.zoom = clamp(zoom, leastZoom, maxZoom);
    if (!pending.current.zoom && !pending.current.reloading) events.onZoom(now.current.zoom);
    awaitRest();
  }

  useImperativeHandle(ref, () => ({
    goToPage(page) {
      now.current.page = page;
      pdf.current.setPage(page);
    },
    zoomTo(zoom) {
      pending.current.zoom = zoom;
      if (ANDROID) awaitRest();
      else reloadAt(zoom);
    },
  }));

  // On a resize, iOS goes back to the page and the scale in the props. Android keeps its spot.
  useEffect(() => {
    const { page, zoom } = now.current;
    if (!ANDROID) setGiven((last) => (last.size === size ? last : { page, scale: zoom, size }));
    else if (now.current.loaded) androidZoom.redrawn();
  }, [size, androidZoom]);

  const giveUp = useEffectEvent(() => {
    if (!now.current.loaded) events.onError(new Problem('document_stalled'));
  });
  useEffect(() => {
    const timer = setTimeout(giveUp, LOAD_TIMEOUT_MS);
    return () => [timer, pending.current.timer].forEach(clearTimeout);
  }, []);

  return (
    <Pdf
      ref={pdf}
      source={{ uri }}
      password={password}
      page={given.page}
      scale={given.scale}
      minScale={leastZoom}
      maxScale={maxZoom}
      fitPolicy={FIT_POLICIES[fit]}
      enableDoubleTapZoom
      trustAllCerts={false}
      renderActivityIndicator={() => null}
      style={[styles.pdf, ANDROID ? styles.filling : given.size]}
      onLoadComplete={(pageCount, _path, _size, contents) => {
        if (pending.current.reloading) androidZoom.redrawn(given.scale);
        pending.current.reloading = false;
        awaitRest();
        if (now.current.loaded) return;
        now.current.loaded = true;
        const outline = flatten(contents).filter(({ page }) => page >= 1 && page <= pageCount);
        events.onLoad({ pageCount, outline, minZoom: leastZoom });
      }}
      onPageChanged={(page) => {
        now.current.page = page;
        events.onPage(page);
        if (ANDROID) noteZoom(androidZoom.turned());
      }}
      onScaleChanged={(scale) => noteZoom(ANDROID ? androidZoom.reported(scale) : scale)}
      onError={(error) => {
        now.current.loaded = true;
        events.onError(problemOf(error));
      }}
    />
  );
}

/**
 * Shows the PDF at `uri` as continuous pages. `uri`, `password`, `initialPage`, `fit` ("width" or
 * "page"), `minZoom` and `maxZoom` hold for the view's life. Zoom 1 is the fit. It reports through
 * `onLoad({ pageCount, outline, minZoom })`, `onPage`, `onZoom` and `onError(problem)`, and once
 * loaded its `ref` takes `goToPage(page)` and `zoomTo(zoom)`.
 */
export function PdfView(props) {
  const [size, setSize] = useState(null);
  const measure = ({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    if (width > 0 && height > 0 && (width !== size?.width || height !== size?.height)) {
      setSize({ width, height });
    }
  };
  return (
    <View testID="pdf-frame" style={StyleSheet.absoluteFill} onLayout={measure}>
      {size && <NativePdf {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({ pdf: { backgroundColor: 'transparent' }, filling: { flex: 1 } });
