import { StyleSheet, View } from 'react-native';
import { Card, layouts, space, Text, useNow } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { Credit } from '../Credit.js';
import { DataAge } from '../DataAge.js';
import { Figure, FigureRow } from '../Figure.js';
import { LevelChart } from './LevelChart.js';
import { tideWords } from './tideWords.js';
import { TrendTag } from './TrendTag.js';

function Tides({ gauge }) {
  const text = useText();
  const { t } = text;
  const next = tideWords(gauge, useNow(), text);
  return (
    <Card padded title={t('gauges.tides')}>
      {next.length ? (
        <>
          <FigureRow>
            {next.map((tide) => (
              <Figure key={tide.label} {...tide} />
            ))}
          </FigureRow>
          <Text variant="caption">{t('gauges.predicted', { station: gauge.tides.station })}</Text>
          <Credit credit={gauge.tides.credit} />
        </>
      ) : (
        <Text tone="muted">{t('gauges.noTides')}</Text>
      )}
    </Card>
  );
}

export function GaugeDetail({ gauge }) {
  const { format } = useText();
  return (
    <>
      <View>
        <View style={styles.level}>
          <Text variant="display">{format.level(gauge.levelCm)}</Text>
          <TrendTag trend={gauge.trend} style={layouts.middle} />
        </View>
        <DataAge layer="gauges" time={gauge.measuredAt} />
      </View>
      <LevelChart key={gauge.id} levels={gauge.levels} />
      {gauge.tidal && <Tides gauge={gauge} />}
      <Credit credit={gauge.credit} />
    </>
  );
}

const styles = StyleSheet.create({
  level: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gap },
});
