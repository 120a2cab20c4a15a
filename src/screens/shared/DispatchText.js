import { StyleSheet, View } from 'react-native';
import { colors, radius, space, Text } from '../../components/index.js';
import { useText } from '../../context/stores.js';

/** What was reported of an incident, and its whole address. Neither is ever cut short. */
export function DispatchText({ incident: { message, address, drill }, withDrill }) {
  const { t } = useText();
  const report = [withDrill && drill && t('drill'), message].filter(Boolean).join(' · ');
  if (!report && !address) return null;
  return (
    <View
      role="group"
      aria-label={t('incident.message')}
      style={[styles.quote, drill && styles.drill]}
    >
      {report ? (
        <Text variant="strong" selectable>
          {report}
        </Text>
      ) : null}
      {address ? <Text selectable>{address}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    borderLeftWidth: space.xs,
    borderLeftColor: colors.red,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
  drill: { borderLeftColor: colors.violet },
});
