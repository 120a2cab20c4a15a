import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Button, colors, radius, space, target } from '../../components/index.js';
import { useText } from '../../context/stores.js';

/** The source's own colour key, which is drawn for a white page. A tall one would hide the map. */
export function RadarLegend({ legend: { uri, width, height } }) {
  const { t } = useText();
  const [unfolded, setUnfolded] = useState(false);
  const tall = height > width / 3;
  return (
    <>
      {tall && (
        <Button
          variant="secondary"
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          label={t('radar.showLegend')}
          aria-expanded={unfolded}
          style={styles.fold}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      {(unfolded || !tall) && (
        <View style={styles.page}>
          <Image
            aria-label={t('radar.legend')}
            source={{ uri }}
            style={[styles.key, { maxWidth: width, aspectRatio: width / height }]}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fold: { minHeight: target.least },
  page: {
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.paper,
  },
  key: { width: '100%' },
});
