import { StyleSheet, View } from 'react-native';
import { leastHoses } from '../../../../domain/hoses.js';
import {
  centered,
  colors,
  inLine,
  layouts,
  radius,
  space,
  Text,
  Touchable,
} from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { MAP_COLORS } from '../../../services/map/layerParts.js';

export const supplyOf = ({ status, flowLpm }, { t, format }) =>
  status === 'defect' ? t('hydrant.status.defect') : flowLpm && format.flow(flowLpm);

export const wayTo = ({ distanceM, bearingDeg }, { format }) =>
  `${format.distance(distanceM)} ${format.compass(bearingDeg)}`;

/** The disc that the hydrant also has on the map. */
export function HydrantNumber({ number, hydrant, size = 28 }) {
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size },
        hydrant.status === 'defect' && styles.defect,
      ]}
    >
      <Text variant="label" maxFontSizeMultiplier={1.2} style={styles.number}>
        {number}
      </Text>
    </View>
  );
}

export function HydrantRow({ number, hydrant, distanceM, bearingDeg, onPress }) {
  const text = useText();
  const { t, units } = text;
  const [tone, quiet] = hydrant.status === 'defect' ? ['faint', 'faint'] : ['plain', 'muted'];
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <HydrantNumber number={number} hydrant={hydrant} />
      <View style={layouts.fill}>
        <Text variant="strong" tone={tone}>
          {t(`hydrant.kind.${hydrant.kind}`)}
        </Text>
        <Text variant="caption" tone={quiet} numberOfLines={1}>
          {[supplyOf(hydrant, text) || t('place.flowUnknown'), hydrant.ref]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      <View style={styles.where}>
        <Text variant="strong" tone={tone}>
          {wayTo({ distanceM, bearingDeg }, text)}
        </Text>
        <Text variant="caption" tone={quiet}>
          {t('place.hoses', { count: leastHoses(distanceM, units) })}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...inLine,
    gap: space.gap,
    paddingHorizontal: space.gap,
    paddingVertical: 3,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  disc: { ...centered, borderRadius: radius.pill, backgroundColor: MAP_COLORS.water },
  defect: { backgroundColor: MAP_COLORS.defect },
  number: { color: MAP_COLORS.rim },
  where: { alignItems: 'flex-end' },
});
