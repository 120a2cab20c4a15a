import { StyleSheet, View } from 'react-native';
import { formatPoint } from '../../../../domain/coordinates.js';
import { bearingDeg, distanceM } from '../../../../domain/geo.js';
import { formatMgrs } from '../../../../domain/gridReference.js';
import { Card, space, Text } from '../../../components/index.js';
import { usePosition, useText } from '../../../context/stores.js';

function Fact({ label, value }) {
  if (!value) return null;
  return (
    <View style={styles.fact}>
      <Text tone="muted">{label}</Text>
      <Text variant="strong" selectable>
        {value}
      </Text>
    </View>
  );
}

export function PositionCard({ point }) {
  const { t, format } = useText();
  const fix = usePosition((position) => position.fix);
  const away =
    fix && `${format.distance(distanceM(fix, point))} ${format.compass(bearingDeg(fix, point))}`;
  return (
    <Card title={t('place.position')} icon="compass" padded>
      <Fact label={t('place.coordinates')} value={formatPoint(point)} />
      <Fact label={t('place.mgrs')} value={formatMgrs(point)} />
      <Fact label={t('place.fromYou')} value={away} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.gap,
  },
});
