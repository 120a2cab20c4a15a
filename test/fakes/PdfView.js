import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

const PAGE_COUNT = 3;

/** Opens any file at once as three pages, and reports each command as done. */
export function PdfView({ ref, uri, onLoad, onPage, onZoom }) {
  const load = useEffectEvent(() => onLoad({ pageCount: PAGE_COUNT, outline: [] }));
  useEffect(() => {
    load();
  }, []);
  useImperativeHandle(ref, () => ({ goToPage: onPage, zoomTo: onZoom }));
  return <View testID="pdf-view" nativeID={uri} />;
}
