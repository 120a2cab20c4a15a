import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { hoseLengthM } from '../../../../domain/hoses.js';
import { Card, space, Text } from '../../../components/index.js';
import { useAppStore } from '../../../context/services.js';
import { useText } from '../../../context/text.js';
import { hydrantPlace } from '../../../services/map/place.js';
import { nearestLayer } from '../../../services/map/selectionLayer.js';
import { nearestHydrants } from '../../../stores/map/places.js';
import { useToolShown } from '../toolShown.js';
import { ORDER, useMapLayer } from '../useMapLayer.js';
import { HydrantRow } from './HydrantRow.js';

const COUNT = 5;

/** The five hydrants nearest to `point`, as a card and numbered on the map. A hydrant skips itself. */
export function NearestHydrants({ point: { id, lat, lon } }) {
  const { t, format, units } = useText();
  const shown = useToolShown();
  const peek = useAppStore('map', (map) => map.peek);
  const hydrants = useAppStore('records', (records) => records.hydrants);
  const loaded = useAppStore('records', (records) => records.loaded.hydrants);

  // Half of the list would give a wrong answer.
  const nearest = useMemo(
    () =>
      nearestHydrants(loaded ? hydrants : [], { lat, lon }, COUNT + 1)
        .filter(({ hydrant }) => hydrant.id !== id)
        .slice(0, COUNT),
    [loaded, hydrants, id, lat, lon],
  );
  const description = useMemo(() => nearestLayer({ lat, lon }, nearest), [lat, lon, nearest]);
  useMapLayer('nearest', ORDER.selection, shown ? description : null);

  const length = format.distance(hoseLengthM(units));
  const note = nearest.length ? t('place.hoseNote', { length }) : t('place.noHydrants');
  return (
    <Card
      title={t('place.nearestHydrants')}
      icon="water"
      role="group"
      aria-label={t('place.nearestHydrants')}
    >
      {nearest.map((found, index) => (
        <HydrantRow
          key={found.hydrant.id}
          number={index + 1}
          {...found}
          onPress={() => peek('place', { place: hydrantPlace(found.hydrant, t) }, { over: true })}
        />
      ))}
      <Text variant="caption" tone="muted" style={styles.note}>
        {loaded ? note : t('common.loading')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.gap, paddingVertical: space.sm },
});
