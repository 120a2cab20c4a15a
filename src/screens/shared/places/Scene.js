import { StyleSheet } from 'react-native';
import { Card, space, Text } from '../../../components/index.js';
import { DetectorCard } from '../documents/DetectorCard.js';
import { PlanRows } from '../documents/PlanRows.js';
import { PreplanCards } from '../preplan/PreplanCards.js';
import { ProblemNotices } from '../reports/Reports.js';
import { NearbyObjects } from './NearbyObjects.js';
import { NearestHydrants } from './NearestHydrants.js';
import { NearestWater } from './NearestWater.js';
import { useScene } from './useScene.js';

/** What a crew needs at an `incident` or another `place`: its object's notes and plans, and water. */
export function Scene({ incident, place = incident }) {
  const { point, object, nearby } = useScene(place);
  const described = object && (object.documentIds.length > 0 || object.notes !== '');
  return (
    <>
      <DetectorCard incident={incident} documentIds={object?.documentIds} />
      {/* The nearest hydrant comes first, since plans and neighbours push the list out of sight. */}
      {(object || nearby.length > 0) && <NearestWater point={point} />}
      {described && (
        <Card title={object.name} icon="business">
          <PlanRows documentIds={object.documentIds} />
          {object.notes ? <Text style={styles.notes}>{object.notes}</Text> : null}
        </Card>
      )}
      {object && <ProblemNotices id={object.id} />}
      {object && <PreplanCards object={object} />}
      <NearbyObjects incident={incident} scene={object} nearby={nearby} />
      <NearestHydrants point={point} />
    </>
  );
}

const styles = StyleSheet.create({ notes: { padding: space.gap } });
