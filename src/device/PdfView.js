import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { Problem } from '../../domain/Problem.js';

const FIT_POLICIES = { width: 0, page: 2 };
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
  const [given, setGiven] = useState({ page: initialPage, scale: 1, size });

  useImperativeHandle(ref, () => ({
    goToPage(page) {
      now.current.page = page;
      pdf.current.setPage(page);
    },
    zoomTo(zoom) {
      const { page } = now.current;
      now.current.zoom = zoom;
      setGiven((last) => ({ ...last, page, scale: zoom === last.scale ? zoom + NUDGE : zoom }));
    },
  }));

  // Both systems go back to the page and the scale in the props when the view changes its size.
  useEffect(() => {
    const { page, zoom } = now.current;
    setGiven((last) => (last.size === size ? last : { page, scale: zoom, size }));
  }, [size]);

  const giveUp = useEffectEvent(() => {
    if (!now.current.loaded) events.onError(new Problem('document_stalled'));
  });
  useEffect(() => {
    const timer = setTimeout(giveUp, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Pdf
      ref={pdf}
      source={{ uri }}
      password={password}
      page={given.page}
      scale={given.scale}
      minScale={minZoom}
      maxScale={maxZoom}
      fitPolicy={FIT_POLICIES[fit]}
      enableDoubleTapZoom
      trustAllCerts={false}
      renderActivityIndicator={() => null}
      style={[styles.pdf, given.size]}
      onLoadComplete={(pageCount, _path, _size, contents) => {
        if (now.current.loaded) return;
        now.current.loaded = true;
        const outline = flatten(contents).filter(({ page }) => page >= 1 && page <= pageCount);
        events.onLoad({ pageCount, outline });
      }}
      onPageChanged={(page) => {
        now.current.page = page;
        events.onPage(page);
      }}
      onScaleChanged={(scale) => {
        // Android measures against the first page it drew, which may have had another width.
        now.current.zoom = Math.min(maxZoom, Math.max(minZoom, scale));
        events.onZoom(now.current.zoom);
      }}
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
 * `onLoad({ pageCount, outline })`, `onPage`, `onZoom` and `onError(problem)`, and once loaded its
 * `ref` takes `goToPage(page)` and `zoomTo(zoom)`.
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

const styles = StyleSheet.create({ pdf: { backgroundColor: 'transparent' } });
