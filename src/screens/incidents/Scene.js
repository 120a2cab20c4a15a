import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { OBJECT_WITHIN_M } from '../../../domain/situation/incident.js';
import { Card, space, Tag, Text } from '../../components/index.js';
import { useAppStore, useServices } from '../../context/services.js';
import { useText } from '../../context/text.js';
import { nearestHydrants } from '../../stores/map/places.js';
import { PlanRows } from '../info/PlanRows.js';
import { NearestHydrants } from '../map/place/NearestHydrants.js';
import { useShowIncident } from './useShowIncident.js';

// The plans may push the hydrants out of sight, so the one that matters first stands above them.
function NearestWater({ point }) {
  const { t, format } = useText();
  const hydrants = useAppStore('records', (records) => records.loaded.hydrants && records.hydrants);
  const water = useMemo(
    () =>
      hydrants &&
      nearestHydrants(hydrants, point).find(({ hydrant }) => hydrant.status !== 'defect'),
    [hydrants, point],
  );
  if (!water) return null;
  const way = `${format.distance(water.distanceM)} ${format.compass(water.bearingDeg)}`;
  return (
    <Tag tone="water" icon="water" label={`${t(`hydrant.title.${water.hydrant.kind}`)} · ${way}`} />
  );
}

/** What a crew needs at an incident's location: the plans of the object there, and water. */
export function Scene({ lat, lon }) {
  const point = useMemo(() => ({ lat, lon }), [lat, lon]);
  const { objectAt } = useServices().places.getState();
  const object = useAppStore('records', () => objectAt(point, OBJECT_WITHIN_M));
  const showIncident = useShowIncident();
  useEffect(() => showIncident(point), [showIncident, point]);
  return (
    <>
      {object && (object.documentIds.length > 0 || object.notes !== '') && (
        <>
          <NearestWater point={point} />
          <Card title={object.name} icon="business">
            <PlanRows documentIds={object.documentIds} />
            {object.notes ? <Text style={styles.notes}>{object.notes}</Text> : null}
          </Card>
        </>
      )}
      <NearestHydrants point={point} />
    </>
  );
}

const styles = StyleSheet.create({ notes: { padding: space.gap } });
