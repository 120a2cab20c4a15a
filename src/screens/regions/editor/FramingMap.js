import { useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampZoom } from '../../../../domain/viewport.js';
import { IconButton, layouts, space, target } from '../../../components/index.js';
import { useNight, useText } from '../../../context/stores.js';
import { regionOutlinesLayer } from '../../../services/regions/coverageLayer.js';
import {
  boxUnder,
  createFrameReader,
  FRAME_PADDING,
  frameAround,
} from '../../../services/regions/framing.js';
import { MapPreview } from '../../shared/map/MapPreview.js';
import { Frame } from './Frame.js';

const CLOSEST_ZOOM = 16;

/** A map that moves under a frame. Only a gesture changes `bbox`; a resize refits the map. */
export function FramingMap({ bbox, others, tooLarge, onChange, style }) {
  const { t } = useText();
  const night = useNight();
  const descriptions = useMemo(() => [regionOutlinesLayer(others, { night })], [others, night]);
  const [room, setRoom] = useState(null);
  const [fitted, setFitted] = useState(bbox);
  const [reader] = useState(createFrameReader);
  const frame = useMemo(() => room && frameAround(fitted, room), [fitted, room]);
  useLayoutEffect(() => {
    if (frame) reader.expect(frame);
  }, [reader, frame]);

  function follow(camera) {
    const box = reader.read(camera, frame, fitted);
    if (box) onChange(box);
  }

  function reframe(change) {
    const now = frameAround(bbox, room);
    const box = boxUnder({ ...now, ...change(now) });
    setFitted(box);
    onChange(box);
  }

  function measure({ nativeEvent: { layout } }) {
    if (!layout.width || !layout.height) return;
    setFitted(bbox);
    setRoom(layout);
  }

  const zoomBy = (step) => reframe(({ zoom }) => ({ zoom: clampZoom(zoom + step, CLOSEST_ZOOM) }));
  return (
    <View style={style} onLayout={measure}>
      {frame && (
        <MapPreview
          interactive
          bbox={fitted}
          padding={FRAME_PADDING}
          descriptions={descriptions}
          onIdle={follow}
          style={layouts.fill}
        >
          <Frame
            room={room}
            size={frame}
            tooLarge={tooLarge}
            onResize={(size) => reframe(() => size)}
          />
          <View style={styles.buttons}>
            <IconButton
              overMap
              size={target.least}
              repeats
              icon="add"
              label={t('regions.editor.smaller')}
              onPress={() => zoomBy(tooLarge ? 1 : 0.5)}
            />
            <IconButton
              overMap
              size={target.least}
              repeats
              icon="remove"
              label={t('regions.editor.larger')}
              onPress={() => zoomBy(-0.5)}
            />
          </View>
        </MapPreview>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: space.sm, right: space.sm, gap: space.sm },
});
