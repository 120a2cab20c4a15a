import { useEffect, useImperativeHandle, useState } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { MAX_PICTURE_PIXELS } from '../../../../domain/library/newDocument.js';
import { Problem } from '../../../../domain/Problem.js';
import { centered, colors } from '../../../components/index.js';
import { PictureRings } from './PictureRings.js';
import { usePanAndZoom } from './usePanAndZoom.js';

function Picture({
  ref,
  uri,
  pixels,
  frame,
  fit,
  maxZoom,
  onZoom,
  onLoad,
  onError,
  stops,
  current,
}) {
  const widthScale = frame.width / pixels.width;
  const scale = fit === 'width' ? widthScale : Math.min(widthScale, frame.height / pixels.height);
  const fitted = { width: pixels.width * scale, height: pixels.height * scale };

  // Both systems decode a picture at the size of its view, so that is large and then scaled down.
  const whole = pixels.width * pixels.height <= MAX_PICTURE_PIXELS;
  // Until the server's reduced copy is here. Android may decode up to twice the width it is asked.
  const share = whole ? 1 : Math.sqrt(MAX_PICTURE_PIXELS / 4 / (pixels.width * pixels.height));
  const width = (pixels.width * share) / PixelRatio.get();
  const size = { width, height: (width * pixels.height) / pixels.width };
  const { gesture, style, zoomTo } = usePanAndZoom({
    frame,
    fitted,
    shrink: fitted.width / width,
    maxZoom,
    onZoom,
  });
  useImperativeHandle(ref, () => ({ zoomTo, goToPage: () => zoomTo(1) }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={[StyleSheet.absoluteFill, styles.center]} collapsable={false}>
        <Animated.View testID="picture" style={[size, styles.picture, style]}>
          <Image
            aria-hidden
            source={{ uri }}
            resizeMode="contain"
            resizeMethod={whole ? 'none' : 'resize'}
            style={size}
            onLoad={onLoad}
            onError={onError}
          />
          <PictureRings stops={stops} current={current} size={size} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** A PNG or a JPG, with the props and the commands of the device's PDF view. */
export function PictureView({ onLoad, onError, ...props }) {
  const [pixels, setPixels] = useState(null);
  const [frame, setFrame] = useState(null);
  const [reports] = useState(() => ({
    onLoad: () => onLoad({ pageCount: 1, outline: [] }),
    onError: () => onError(new Problem('document_damaged')),
  }));
  useEffect(() => {
    Image.getSize(props.uri, (width, height) => setPixels({ width, height }), reports.onError);
  }, [props.uri, reports]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
    >
      {pixels && frame && (
        <Picture
          {...props}
          {...reports}
          pixels={pixels}
          frame={{ width: frame.width, height: frame.height }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  center: { ...centered },
  picture: { pointerEvents: 'none', backgroundColor: colors.paper },
});
