import { StyleSheet, View } from 'react-native';
import { isStale } from '../../../domain/hazards/freshness.js';
import { Caption, inLine, layouts, space, Tag, useNow } from '../../components/index.js';
import { useText } from '../../context/stores.js';

const TICK_MS = 2000;

export function useStale(layer, time) {
  const now = useNow(TICK_MS);
  return Boolean(time) && isStale(layer, time, now);
}

export function StaleTag({ layer, time }) {
  const { t } = useText();
  if (!useStale(layer, time)) return null;
  return <Tag tone="warning" icon="time" label={t('hazards.stale')} style={layouts.middle} />;
}

/** "14:05 · 12 minutes ago", after an optional `lead`, and the amber tag once that is too old. */
export function DataAge({ layer, time, lead }) {
  const { format } = useText();
  const now = useNow(TICK_MS);
  return (
    <View style={styles.line}>
      <Caption style={layouts.shrink}>
        {`${lead ?? format.time(time)} · ${format.age(time, now)}`}
      </Caption>
      <StaleTag layer={layer} time={time} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...inLine, flexWrap: 'wrap', columnGap: space.sm, rowGap: 2 },
});
