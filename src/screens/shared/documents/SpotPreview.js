import { useCallback } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { RING, ringAround } from '../../../../domain/library/rings.js';
import { centered, colors, radius, useLoaded } from '../../../components/index.js';
import { useDevice } from '../../../context/stores.js';
import { readPagePart } from '../../../services/library/pageParts.js';

const RADIUS = 7;

async function readPreview(files, path, page) {
  const uri = await readPagePart(files, path, page);
  return new Promise((resolve, reject) => {
    Image.getSize(uri, (width, height) => resolve({ uri, width, height }), reject);
  });
}

function Page({ preview: { uri, width, height }, box, size }) {
  const scale = size / Math.max(width, height);
  const shown = { width: width * scale, height: height * scale };
  const { x, y } = box ? ringAround(box, shown) : {};
  return (
    <View style={shown}>
      <Image aria-hidden source={{ uri }} style={[shown, styles.page]} />
      {box && <View testID="spot" style={[styles.ring, { left: x - RADIUS, top: y - RADIUS }]} />}
    </View>
  );
}

/** The whole page of `spot`, which is `{ page, box }`, within a square of `size`, with a ring there. */
export function SpotPreview({ path, spot: { page, box }, size }) {
  const { files } = useDevice();
  const { value: preview } = useLoaded(
    useCallback(() => path && readPreview(files, path, page), [files, path, page]),
  );
  return (
    <View style={[centered, !preview && styles.blank, { width: size, height: size }]}>
      {preview && <Page preview={preview} box={box} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { borderRadius: radius.tile, backgroundColor: colors.hairline },
  page: { borderRadius: 3 },
  ring: {
    position: 'absolute',
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderRadius: RADIUS,
    borderWidth: 2.5,
    borderColor: `rgb(${RING.rgb})`,
  },
});
