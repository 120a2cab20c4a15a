import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  inLine,
  layouts,
  radius,
  space,
  Text,
  tones,
  Touchable,
} from '../../../components/index.js';
import { useRecords, useText } from '../../../context/stores.js';
import { nearestWater } from '../../../services/map/nearby.js';
import { useReportMarker } from '../reports/useReporting.js';
import { supplyOf } from './HydrantRow.js';
import { useOpenHydrant } from './useOpenHydrant.js';
import { wayTo } from './wayTo.js';

/** The nearest hydrant that is neither defect nor reported, in one line. */
export function NearestWater({ point }) {
  const text = useText();
  const open = useOpenHydrant();
  const hydrants = useRecords(
    (records) => records.loaded.hydrants && records.loaded.fieldReports && records.hydrants,
  );
  const mark = useReportMarker();
  const water = useMemo(
    () => hydrants && nearestWater(hydrants, point, mark),
    [hydrants, point, mark],
  );
  if (!water) return null;
  const kind = text.t(`hydrant.title.${water.hydrant.kind}`);
  const flow = supplyOf(water.hydrant, text) || text.t('place.flowUnknown');
  const way = wayTo(water, text);
  return (
    <Touchable
      label={`${text.t('place.nearestWater', { kind, way })}, ${flow}`}
      onPress={() => open(water.hydrant)}
      style={styles.line}
    >
      <Icon name="water" size={20} tone="water" />
      <View style={layouts.fill}>
        <Text variant="strong" tight>
          {kind}
        </Text>
        <Text variant="caption" tight>
          {flow}
        </Text>
      </View>
      <Text variant="strong" tone="water" tight>
        {way}
      </Text>
      <Icon name="chevron-forward" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    ...inLine,
    gap: space.sm,
    paddingHorizontal: space.gap,
    borderRadius: radius.card,
    backgroundColor: tones.water.ground,
  },
});
