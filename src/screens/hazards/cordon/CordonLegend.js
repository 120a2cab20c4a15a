import { StyleSheet, View } from 'react-native';
import { ZONE_COLORS } from '../../../../domain/hazmat/areas.js';
import { downwindWords } from '../../../../domain/hazmat/words.js';
import {
  Caption,
  colors,
  floating,
  layouts,
  radius,
  space,
  Text,
} from '../../../components/index.js';
import { useText } from '../../../context/stores.js';

function Distance({ zone, label, value }) {
  return (
    <View accessible style={[styles.distance, { borderColor: ZONE_COLORS[zone] }]}>
      <Caption>{label}</Caption>
      <Text variant="heading">{value}</Text>
    </View>
  );
}

export function CordonLegend({ cordon, overMap }) {
  const text = useText();
  const { t, format } = text;
  return (
    <View aria-live="polite" style={[styles.card, overMap && floating]}>
      <View style={layouts.row}>
        <Distance
          zone="isolate"
          label={t('cordon.isolate')}
          value={format.distance(cordon.isolateM)}
        />
        {cordon.downwindM > 0 && (
          <Distance
            zone="downwind"
            label={t(cordon.windDirDeg === null ? 'cordon.protectAround' : 'cordon.protect')}
            value={downwindWords(cordon, text)}
          />
        )}
      </View>
      <Text variant="caption" tone="warning">
        {t('cordon.source')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    gap: space.xs,
    padding: space.gap,
  },
  distance: { flexGrow: 1, flexShrink: 1, paddingLeft: space.sm, borderLeftWidth: 6 },
});
