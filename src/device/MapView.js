import Mapbox from '@rnmapbox/maps';
import { useEffect, useImperativeHandle, useState } from 'react';
import { Image, Platform, StyleSheet, View } from 'react-native';
import { allMapImages } from '../../assets/mapImages.js';
import { fromPosition } from '../../domain/geojson.js';
import { plainStyle } from '../services/map/layerParts.js';
import { ZOOMS } from '../../domain/viewport.js';
import { startMapbox } from './mapbox.js';
import { LayerGroups } from './LayerGroups.js';
import { useMapCamera } from './useMapCamera.js';

const LOGO_WIDTH = 92;

const touchAt = ({ geometry, properties }) => ({
  ...fromPosition(geometry.coordinates),
  x: properties.screenPointX,
  y: properties.screenPointY,
});

/**
 * Draws `groups` of layers on the style at `styleUrl`, or on a plain `ground` when that is null.
 * A map that fills the window has a `safeArea`.
 * `credits` is the free corner for the logo, and `ref` gets `moveTo(camera, durationMs)`.
 */
export function MapView({
  ref,
  label,
  styleUrl,
  ground,
  groups,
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
  // Mapbox loads all pictures at once, and on iOS React Native's loader can crash if that is its
  // first use. So one picture goes ahead.
  const [loaderUsed, setLoaderUsed] = useState(Platform.OS !== 'ios');
  const { firstStop, attach, moveTo, moved, rested } = useMapCamera(initialCamera);

  useEffect(() => {
    startMapbox().then(() => setStarted(true));
  }, []);

  useImperativeHandle(ref, () => ({ moveTo }), [moveTo]);

  // iOS measures from the safe area, Android from the edge.
  const logo =
    Platform.OS === 'ios' && safeArea
      ? { bottom: credits.bottom - safeArea.bottom, left: credits.left - safeArea.left }
      : credits;

  return (
    <View aria-label={label} style={[StyleSheet.absoluteFill, { backgroundColor: ground }]}>
      {!loaderUsed && (
        <Image
          source={allMapImages.pin}
          onLoadEnd={() => setLoaderUsed(true)}
          style={styles.unseen}
        />
      )}
      {started && (
        <Mapbox.MapView
          style={styles.map}
          {...(styleUrl
            ? { styleURL: styleUrl }
            : { styleJSON: JSON.stringify(plainStyle(ground)) })}
          // Android's fast surface ignores round corners and scrolling, so a small map does without.
          surfaceView={Boolean(safeArea)}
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
          onCameraChanged={(event) => moved(event, onCamera)}
          onMapIdle={(event) => rested(event, onCamera)}
          onPress={(event) => onPress?.(touchAt(event))}
          onLongPress={(event) => onLongPress?.(touchAt(event))}
        >
          <Mapbox.Camera
            ref={attach}
            defaultSettings={firstStop}
            minZoomLevel={ZOOMS.least}
            maxZoomLevel={ZOOMS.most}
          />
          {loaderUsed && <Mapbox.Images images={allMapImages} />}
          <LayerGroups groups={groups} />
        </Mapbox.MapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
