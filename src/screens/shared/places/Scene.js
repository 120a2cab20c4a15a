import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, space, Text } from '../../../components/index.js';
import { useCollection } from '../../../context/stores.js';
import { sceneOf } from '../../../services/map/nearby.js';
import { PlanRows } from '../documents/PlanRows.js';
import { NearbyObjects } from './NearbyObjects.js';
import { NearestHydrants } from './NearestHydrants.js';
import { NearestWater } from './NearestWater.js';

/** What a crew needs at an `incident` or another `place`: its object's notes and plans, and water. */
export function Scene({ incident, place = incident }) {
  const { lat, lon, title, address, inDoubt } = place;
  const objectId = place.kind === 'object' ? place.id : place.objectId;
  const objects = useCollection('objects');
  const point = useMemo(() => ({ lat, lon }), [lat, lon]);
  const { object, nearby } = useMemo(
    () => sceneOf(objects, { ...point, title, address, objectId, inDoubt }),
    [objects, point, title, address, objectId, inDoubt],
  );
  const described = object && (object.documentIds.length > 0 || object.notes !== '');
  return (
    <>
      {/* The nearest hydrant comes first, since plans and neighbours push the list out of sight. */}
      {(described || nearby.length > 0) && <NearestWater point={point} />}
      {described && (
        <Card title={object.name} icon="business">
          <PlanRows documentIds={object.documentIds} />
          {object.notes ? <Text style={styles.notes}>{object.notes}</Text> : null}
        </Card>
      )}
      <NearbyObjects incident={incident} scene={object} nearby={nearby} />
      <NearestHydrants point={point} />
    </>
  );
}

const styles = StyleSheet.create({ notes: { padding: space.gap } });
