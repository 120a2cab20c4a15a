import Mapbox from '@rnmapbox/maps';
import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { allMapImages } from '../../assets/mapImages.js';
import { fromPosition, toPosition } from '../../domain/geojson.js';
import { plainStyle } from '../services/map/layerParts.js';
import { ZOOMS } from '../../domain/viewport.js';
import { startMapbox } from './mapbox.js';
import { MapOverlays } from './MapOverlays.js';

const LOGO_WIDTH = 92;

const stopAt = ({ center, zoom, bearing }, durationMs) => ({
  centerCoordinate: toPosition(center),
  zoomLevel: zoom,
  heading: bearing,
  animationMode: durationMs ? 'easeTo' : 'none',
  animationDuration: durationMs,
});

const touchAt = ({ geometry, properties }) => ({
  ...fromPosition(geometry.coordinates),
  x: properties.screenPointX,
  y: properties.screenPointY,
});

/**
 * Draws `overlays` on the style at `styleUrl`, or on a plain `ground` when that is null.
 * `credits` is the free corner for the logo, and `ref` gets `moveTo(camera, durationMs)`.
 */
export function MapView({
  ref,
  label,
  styleUrl,
  ground,
  overlays,
  initialCamera,
  interactive,
  rotates,
  doubleTapZooms = interactive,
  credits,
  safeArea,
  onStyleLoaded,
  onCamera,
  onPress,
  onLongPress,
}) {
  const [started, setStarted] = useState(false);
  const [firstStop] = useState(() => stopAt(initialCamera, 0));
  const camera = useRef(null);
  const waiting = useRef(null);

  useEffect(() => {
    startMapbox().then(setStarted);
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      moveTo(to, durationMs) {
        if (camera.current) camera.current.setCamera(stopAt(to, durationMs));
        else waiting.current = to;
      },
    }),
    [],
  );

  const attachCamera = useCallback((handle) => {
    camera.current = handle;
    if (!handle || !waiting.current) return;
    handle.setCamera(stopAt(waiting.current, 0));
    waiting.current = null;
  }, []);

  // iOS measures from the safe area, Android from the edge.
  const logo =
    Platform.OS === 'ios' && safeArea
      ? { bottom: credits.bottom - safeArea.bottom, left: credits.left - safeArea.left }
      : credits;
  const reportCamera = ({ properties: { center, zoom, heading }, gestures }) =>
    onCamera({ center: fromPosition(center), zoom, bearing: heading }, gestures.isGestureActive);

  return (
    <View aria-label={label} style={[StyleSheet.absoluteFill, { backgroundColor: ground }]}>
      {started && (
        <Mapbox.MapView
          style={styles.map}
          {...(styleUrl
            ? { styleURL: styleUrl }
            : { styleJSON: JSON.stringify(plainStyle(ground)) })}
          projection="mercator"
          pitchEnabled={false}
          scrollEnabled={interactive}
          zoomEnabled={interactive}
          rotateEnabled={rotates}
          requestDisallowInterceptTouchEvent={interactive}
          gestureSettings={{
            doubleTapToZoomInEnabled: doubleTapZooms,
            quickZoomEnabled: doubleTapZooms,
          }}
          scaleBarEnabled={false}
          logoPosition={logo}
          attributionPosition={{ ...logo, left: logo.left + LOGO_WIDTH }}
          onDidFinishLoadingStyle={onStyleLoaded}
          onCameraChanged={reportCamera}
          onPress={(event) => onPress?.(touchAt(event))}
          onLongPress={(event) => onLongPress?.(touchAt(event))}
        >
          <Mapbox.Camera
            ref={attachCamera}
            defaultSettings={firstStop}
            minZoomLevel={ZOOMS.least}
            maxZoomLevel={ZOOMS.most}
          />
          <Mapbox.Images images={allMapImages} />
          <MapOverlays overlays={overlays} />
        </Mapbox.MapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
