import { StyleSheet, View } from 'react-native';
import { leastHoses } from '../../../../domain/hoses.js';
import { givesWater } from '../../../../domain/preplans/fieldReports.js';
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
import { wayTo } from './wayTo.js';

export const supplyOf = ({ status, flowLpm }, { t, format }) =>
  givesWater({ status }) ? flowLpm && format.flow(flowLpm) : t(`hydrant.status.${status}`);

/** The tone of a hydrant's words, if it cannot be relied on. */
export const STATUS_TONES = { defect: 'faint', reported: 'warning' };

/** The disc that the hydrant also has on the map. */
export function HydrantNumber({ number, hydrant, size = 28 }) {
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size },
        !givesWater(hydrant) && { backgroundColor: MAP_COLORS[hydrant.status] },
      ]}
    >
      <Text
        variant="label"
        maxFontSizeMultiplier={1.2}
        style={hydrant.status === 'reported' ? styles.onAmber : styles.number}
      >
        {number}
      </Text>
    </View>
  );
}

export function HydrantRow({ number, hydrant, distanceM, bearingDeg, onPress }) {
  const text = useText();
  const { t, units } = text;
  const [tone, quiet] = ['plain', 'muted'].map((usual) => STATUS_TONES[hydrant.status] ?? usual);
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
  onAmber: { color: MAP_COLORS.object },
  number: { color: MAP_COLORS.rim },
  where: { alignItems: 'flex-end' },
});
