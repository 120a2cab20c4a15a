import { StyleSheet, View } from 'react-native';
import { formatPoint } from '../../../../domain/coordinates.js';
import { formatMgrs } from '../../../../domain/gridReference.js';
import { Card, space, Text } from '../../../components/index.js';
import { usePosition, useText } from '../../../context/stores.js';
import { wayBetween } from '../../shared/places/wayTo.js';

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
  const away = fix && wayBetween(fix, point, { format });
  return (
    <Card title={t('place.position')} icon="globe" padded>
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
