import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, fonts } from '../../src/components/theme.js';
import { createMap } from './map/createMap.js';
import { mapLibrary } from './map/library.js';

/** The phone's map view (src/device/MapView.js), on MapLibre. */
export function MapView({ ref, ...props }) {
  const { styleUrl, ground, groups, credits } = props;
  const [map, setMap] = useState(null);
  const container = useRef(null);
  const latest = useRef(props);
  const camera = useRef({ first: props.initialCamera, moveTo: null });

  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    let [created, gone] = [null, false];
    mapLibrary.then((library) => {
      if (gone) return;
      created = createMap(library, container.current, camera.current.first, () => latest.current);
      camera.current.moveTo = created.moveTo;
      setMap(created);
    });
    return () => {
      gone = true;
      created?.remove();
    };
  }, []);

  useEffect(() => {
    const loading = new AbortController();
    map?.showStyle(styleUrl, ground, loading.signal);
    return () => loading.abort();
  }, [map, styleUrl, ground]);

  useEffect(() => map?.draw(), [map, groups]);

  useImperativeHandle(
    ref,
    () => ({
      moveTo(to, durationMs) {
        if (camera.current.moveTo) camera.current.moveTo(to, durationMs);
        else camera.current.first = to;
      },
    }),
    [],
  );

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: ground }]}>
      <View ref={container} style={styles.map} />
      <Text style={[styles.credit, credits]}>© OpenStreetMap contributors</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  credit: {
    position: 'absolute',
    marginBottom: 4,
    paddingHorizontal: 5,
    borderRadius: 6,
    fontFamily: fonts.regular,
    fontSize: 11,
    color: colors.onCream,
    backgroundColor: 'rgba(245, 238, 227, 0.72)',
    pointerEvents: 'none',
  },
});
