import { useCallback } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { centered, colors, useLoaded } from '../../../components/index.js';
import { useDevice } from '../../../context/stores.js';
import { readPagePart } from '../../../services/library/pageParts.js';

/** A page's picture from the previews at `path`. `children` stand in while there is none. */
export function PagePreview({ path, page = 1, resizeMode = 'cover', style, children }) {
  const { files } = useDevice();
  const { value: uri } = useLoaded(
    useCallback(() => path && readPagePart(files, path, page), [files, path, page]),
  );
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image aria-hidden source={{ uri }} resizeMode={resizeMode} style={styles.image} />
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...centered, overflow: 'hidden', backgroundColor: colors.background },
  image: { width: '100%', height: '100%' },
});
