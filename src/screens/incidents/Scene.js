import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { OBJECT_WITHIN_M } from '../../../domain/situation/incident.js';
import { Card, space, Text } from '../../components/index.js';
import { useAppStore, useServices } from '../../context/services.js';
import { PlanRows } from '../info/PlanRows.js';
import { NearestHydrants } from '../map/place/NearestHydrants.js';
import { NearestWater } from '../map/place/NearestWater.js';

/** What a crew needs at a location: the notes and plans of the object there, and water. */
export function Scene({ lat, lon }) {
  const point = useMemo(() => ({ lat, lon }), [lat, lon]);
  const { objectAt } = useServices().places.getState();
  const object = useAppStore('records', () => objectAt(point, OBJECT_WITHIN_M));
  return (
    <>
      {object && (object.documentIds.length > 0 || object.notes !== '') && (
        <>
          {/* The plans may push the hydrants out of sight. */}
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
