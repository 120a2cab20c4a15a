import { StyleSheet, View } from 'react-native';
import { Card, layouts, space, Text, Touchable } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { HydrantNumber, STATUS_TONES, supplyOf } from './HydrantRow.js';
import { wayTo } from './wayTo.js';

/** A line for each hydrant. The lines are too low for a glove, so the card is one control. */
export function HydrantSummary({ nearest, onPress }) {
  const text = useText();
  return (
    <Touchable aria-expanded={false} onPress={onPress}>
      <Card title={text.t('place.nearestHydrants')} icon="chevron-down">
        <View style={styles.list}>
          {nearest.map((found, index) => {
            const { hydrant } = found;
            const tone = STATUS_TONES[hydrant.status] ?? 'plain';
            const facts = [text.t(`hydrant.kind.${hydrant.kind}`), supplyOf(hydrant, text)];
            return (
              <View key={hydrant.id} style={layouts.line}>
                <HydrantNumber number={index + 1} hydrant={hydrant} size={22} />
                <Text tone={tone} style={layouts.fill}>
                  {facts.filter(Boolean).join(' · ')}
                </Text>
                <Text variant="strong" tone={tone}>
                  {wayTo(found, text)}
                </Text>
              </View>
            );
          })}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gap, paddingVertical: 6, gap: space.xs },
});
