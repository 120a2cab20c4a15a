import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  centered,
  colors,
  floating,
  radius,
  target,
  Touchable,
} from '../../../components/index.js';
import { useCamera, useCameraActions, useText } from '../../../context/stores.js';

/** A needle that points north while the map is turned. A tap turns it back. */
export function NorthButton() {
  const { t } = useText();
  const bearing = useCamera((map) => Math.round(map.camera.bearing) % 360);
  const { turnNorth } = useCameraActions();
  if (!bearing) return null;
  return (
    <Touchable label={t('map.north')} onPress={turnNorth} style={styles.button}>
      <View aria-hidden style={{ transform: [{ rotate: `${-bearing}deg` }] }}>
        <Svg width={32} height={32} viewBox="-16 -16 32 32">
          <Path d="M0-16 6 0H-6Z" fill={colors.red} />
          <Path d="M0 16 6 0H-6Z" fill={colors.cream} />
        </Svg>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...floating,
    ...centered,
    width: target.main,
    height: target.main,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
});
