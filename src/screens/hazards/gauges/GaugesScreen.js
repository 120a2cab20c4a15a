import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Card,
  IconButton,
  Row,
  Screen,
  space,
  SplitView,
  Text,
  useNow,
} from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import { useText } from '../../../context/stores.js';
import { DataAge } from '../DataAge.js';
import { FeedAbsence, FeedTrouble } from '../FeedState.js';
import { useFeed } from '../useFeed.js';
import { GaugeDetail } from './GaugeDetail.js';
import { ShowGaugeButton } from './ShowGaugeButton.js';
import { tideWords } from './tideWords.js';
import { TrendTag } from './TrendTag.js';
import { useGauges } from './useGauges.js';

function GaugeRow({ gauge, ...row }) {
  const text = useText();
  const tides = tideWords(gauge, useNow(), text).map(({ label, value }) => `${label} ${value}`);
  return (
    <Row
      title={gauge.name}
      trailing={
        <View style={styles.level}>
          <Text variant="heading">{text.format.level(gauge.levelCm)}</Text>
          <TrendTag trend={gauge.trend} style={styles.trend} />
        </View>
      }
      {...row}
    >
      <DataAge layer="gauges" time={gauge.measuredAt} lead={gauge.away} />
      {tides.length > 0 && (
        <Text variant="caption" tone="water">
          {text.t('gauges.tideLine', { tides: tides.join(' · ') })}
        </Text>
      )}
    </Row>
  );
}

export function GaugesScreen({ navigation }) {
  const { t } = useText();
  const { wide } = useAppearance();
  const feed = useFeed('gauges');
  const { site, gauges } = useGauges();
  const [chosenId, choose] = useState(null);
  const chosen = gauges.find(({ id }) => id === chosenId) ?? gauges[0];
  const open = ({ id }) => (wide ? choose(id) : navigation.navigate('Gauge', { id }));

  return (
    <Screen
      full
      scroll={false}
      title={t('hazards.layer.gauges')}
      subtitle={chosen && t(feed.online ? `gauges.nearest.${site.kind}` : 'gauges.offline')}
      actions={
        <IconButton
          icon="refresh"
          label={t('hazards.refresh')}
          disabled={!feed.online || feed.refreshing}
          onPress={feed.refresh}
        />
      }
    >
      {chosen ? (
        <SplitView
          detail={
            <ScrollView contentContainerStyle={styles.column}>
              <Text variant="title">{chosen.name}</Text>
              <GaugeDetail gauge={chosen} />
              <ShowGaugeButton gauge={chosen} />
            </ScrollView>
          }
        >
          <ScrollView contentContainerStyle={styles.column}>
            <FeedTrouble feed={feed} />
            <Card>
              {gauges.map((gauge) => (
                <GaugeRow
                  key={gauge.id}
                  gauge={gauge}
                  selected={wide && gauge === chosen}
                  onPress={() => open(gauge)}
                />
              ))}
            </Card>
          </ScrollView>
        </SplitView>
      ) : (
        <FeedAbsence feed={feed} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.gap, paddingBottom: space.md },
  level: { alignItems: 'flex-end', gap: space.xs, paddingVertical: space.xs },
  trend: { alignSelf: 'flex-end' },
});
