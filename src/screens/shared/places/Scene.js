import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, space, Text } from '../../../components/index.js';
import { useRecords } from '../../../context/stores.js';
import { objectAt } from '../../../services/map/nearby.js';
import { PlanRows } from '../documents/PlanRows.js';
import { NearestHydrants } from './NearestHydrants.js';
import { NearestWater } from './NearestWater.js';

/** What a crew needs at a location: the notes and plans of the object there, and water. */
export function Scene({ lat, lon }) {
  const point = useMemo(() => ({ lat, lon }), [lat, lon]);
  const object = useRecords(({ objects }) => objectAt(objects, point));
  return (
    <>
      {object && (object.documentIds.length > 0 || object.notes !== '') && (
        <>
          {/* The nearest hydrant comes first, since many plans push the list out of sight. */}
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
