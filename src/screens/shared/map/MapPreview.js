import debounce from 'lodash/debounce.js';
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { bboxInView, cameraFitting, clampZoom } from '../../../../domain/viewport.js';
import { radius, space } from '../../../components/index.js';
import { useDevice, useText } from '../../../context/stores.js';
import { groupsOf } from '../../../services/map/descriptions.js';
import { useBaseMap } from './useBaseMap.js';

const WORLD = [-170, -60, 170, 70];
const MAX_FIT_ZOOM = 17;
const REST_MS = 120;
const CREDITS = { bottom: space.xs, left: space.sm };

function SizedPreview({
  ref,
  width,
  height,
  descriptions = [],
  bbox,
  padding = space.lg,
  interactive = false,
  onIdle,
  onPress,
}) {
  const { MapView } = useDevice();
  const { t } = useText();
  const { viewProps } = useBaseMap();
  const [west, south, east, north] = bbox ?? WORLD;
  const fitted = useMemo(() => {
    const area = { width: width - 2 * padding, height: height - 2 * padding };
    return cameraFitting([west, south, east, north], area, MAX_FIT_ZOOM);
  }, [west, south, east, north, width, height, padding]);

  const [camera, setCamera] = useState(fitted);
  const [rest] = useState(() => debounce((moved) => setCamera(moved), REST_MS));
  const mapView = useRef(null);
  const listener = useRef(onIdle);

  useImperativeHandle(ref, () => ({
    zoomBy(step) {
      const zoomed = { ...camera, zoom: clampZoom(camera.zoom + step) };
      mapView.current.moveTo(zoomed, 0);
      setCamera(zoomed);
    },
  }));
  useEffect(() => {
    listener.current = onIdle;
  });
  useEffect(() => {
    mapView.current.moveTo(fitted, 0);
    rest(fitted);
    return rest.cancel;
  }, [fitted, rest]);
  useEffect(() => {
    listener.current?.({ ...camera, bbox: bboxInView({ ...camera, width, height }) });
  }, [camera, width, height]);

  return (
    <MapView
      {...viewProps}
      ref={mapView}
      label={t('map.preview')}
      initialCamera={fitted}
      groups={groupsOf(descriptions.filter(Boolean))}
      interactive={interactive}
      rotates={false}
      credits={CREDITS}
      doubleTapZooms={interactive && !onPress}
      onCamera={rest}
      onPress={onPress}
    />
  );
}

/**
 * A small, north-up map of `bbox` for a screen other than home. `children` lie over it, and `ref`
 * gets `zoomBy(step)`.
 */
export function MapPreview({ style, children, ...props }) {
  const [size, setSize] = useState(null);
  const measure = ({ nativeEvent: { layout } }) =>
    layout.width && layout.height && setSize({ width: layout.width, height: layout.height });
  return (
    <View style={[styles.frame, style]} onLayout={measure}>
      {size && <SizedPreview {...size} {...props} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 80, borderRadius: radius.card, overflow: 'hidden' },
});
