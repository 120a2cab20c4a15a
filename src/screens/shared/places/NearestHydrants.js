import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { hoseLengthM } from '../../../../domain/hoses.js';
import { Caption, Card, layouts, Notice, space } from '../../../components/index.js';
import { useCollection, useRecords, useText } from '../../../context/stores.js';
import { nearestHydrants } from '../../../services/map/nearby.js';
import { nearestLayer } from '../../../services/map/selectionLayer.js';
import { isAllRead } from '../../../stores/records.js';
import { useToolShown } from '../map/toolHooks.js';
import { useMapLayer } from '../map/useMapLayer.js';
import { useReportMarker } from '../reports/useReporting.js';
import { HydrantRow } from './HydrantRow.js';
import { HydrantSummary } from './HydrantSummary.js';
import { useOpenHydrant } from './useOpenHydrant.js';

const COUNT = 5;

/**
 * The five hydrants nearest to `point`, as a card and numbered on the map. A hydrant skips itself.
 * Where room is short, `brief` starts with a line for each, and a tap opens the full rows.
 */
export function NearestHydrants({ point: { id, lat, lon }, brief }) {
  const { t, format, units } = useText();
  const shown = useToolShown();
  const [opened, setOpened] = useState(false);
  const openHydrant = useOpenHydrant();
  const hydrants = useCollection('hydrants');
  const mark = useReportMarker();
  const loaded = useRecords((records) => records.loaded.hydrants);
  const lacking = useRecords((records) => isAllRead(records) && !records.complete);

  // Waits until all hydrants are loaded, since a part of them may lack the nearest.
  const nearest = useMemo(
    () =>
      nearestHydrants(loaded ? hydrants : [], { lat, lon }, COUNT + 1)
        .filter(({ hydrant }) => hydrant.id !== id)
        .slice(0, COUNT)
        .map((found) => ({ ...found, hydrant: mark(found.hydrant) })),
    [loaded, hydrants, mark, id, lat, lon],
  );
  const description = useMemo(() => nearestLayer({ lat, lon }, nearest), [lat, lon, nearest]);
  useMapLayer('nearest', 'selection', shown ? description : null);

  const title = t('place.nearestHydrants');
  const group = { role: 'group', 'aria-label': title };
  const warning = lacking && <Notice message={t('place.hydrantsLacking')} />;
  if (brief && !opened && nearest.length > 0) {
    return (
      <View {...group} style={layouts.tight}>
        {warning}
        <HydrantSummary nearest={nearest} onPress={() => setOpened(true)} />
      </View>
    );
  }

  const length = format.distance(hoseLengthM(units));
  const note = nearest.length ? t('place.hoseNote', { length }) : t('place.noHydrants');
  return (
    <Card {...group} title={title} icon="water">
      {warning && <View style={styles.note}>{warning}</View>}
      {nearest.map((found, index) => (
        <HydrantRow
          key={found.hydrant.id}
          number={index + 1}
          {...found}
          onPress={() => openHydrant(found.hydrant)}
        />
      ))}
      <Caption style={styles.note}>{loaded ? note : t('common.loading')}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.gap, paddingVertical: space.sm },
});
