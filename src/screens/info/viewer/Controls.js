import { StyleSheet, View } from 'react-native';
import { inLine, space } from '../../../components/index.js';
import { PageStrip } from './PageStrip.js';
import { ZoomButtons } from './ZoomButtons.js';

/** Previews and zoom buttons under the page or, `upright`, the buttons alone at its side. */
export function Controls({ viewing, upright, previews, previewPath }) {
  if (viewing.problem) return null;
  if (upright) return <ZoomButtons upright viewing={viewing} />;
  return (
    <View style={styles.controls}>
      {previews && <PageStrip previewPath={previewPath} viewing={viewing} />}
      <ZoomButtons viewing={viewing} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...inLine,
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
    rowGap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.gap,
  },
});
