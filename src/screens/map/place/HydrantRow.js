import { StyleSheet, View } from 'react-native';
import { leastHoses } from '../../../../domain/hoses.js';
import { colors, radius, space, Text, Touchable } from '../../../components/index.js';
import { useText } from '../../../context/text.js';
import { MAP_COLORS } from '../../../services/map/layerParts.js';

export function HydrantRow({ number, hydrant, distanceM, bearingDeg, onPress }) {
  const { t, format, units } = useText();
  const defect = hydrant.status === 'defect';
  const [tone, quiet] = defect ? ['faint', 'faint'] : ['plain', 'muted'];
  const supply = defect
    ? t('hydrant.status.defect')
    : hydrant.flowLpm && format.flow(hydrant.flowLpm);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={[styles.disc, defect && styles.defect]}>
        <Text variant="label" maxFontSizeMultiplier={1.2} style={styles.number}>
          {number}
        </Text>
      </View>
      <View style={styles.what}>
        <Text variant="strong" tone={tone}>
          {t(`hydrant.kind.${hydrant.kind}`)}
        </Text>
        <Text variant="caption" tone={quiet} numberOfLines={1}>
          {[supply || t('place.flowUnknown'), hydrant.ref].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View style={styles.where}>
        <Text variant="strong" tone={tone}>
          {`${format.distance(distanceM)} ${format.compass(bearingDeg)}`}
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.gap,
    paddingVertical: 3,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: MAP_COLORS.water,
  },
  defect: { backgroundColor: MAP_COLORS.defect },
  number: { color: MAP_COLORS.rim },
  what: { flex: 1 },
  where: { alignItems: 'flex-end' },
});
