import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '../../../../domain/hazards/freshness.js';
import { Card, space, Text, useNow } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { layOutChart } from '../../../services/hazards/levelChart.js';
import { Figure, FigureRow } from '../Figure.js';
import { followFinger } from '../followFinger.js';
import { LevelPlot } from './LevelPlot.js';

const DIGIT_WIDTH = 7;
const FINGER_SLACK = 5;

export function LevelChart({ levels }) {
  const { t, format, units } = useText();
  const now = useNow(MINUTE_MS);
  const [width, setWidth] = useState(280);
  const [fingerX, setFingerX] = useState(null);

  const unit = units === 'us' ? 'ft' : 'cm';
  const height = Math.max(180, Math.min(0.42 * width, 280));
  const left = space.md + DIGIT_WIDTH * Math.max(3, format.number(levels.at(-1)[1]).length);
  const box = useMemo(
    () => ({ left, top: 24, right: width - 6, bottom: height - 22 }),
    [left, width, height],
  );
  const chart = useMemo(() => layOutChart(levels, { now, unit, box }), [levels, now, unit, box]);
  const marked =
    fingerX === null ? chart.runs.at(-1).at(-1) : chart.readingAt(fingerX, FINGER_SLACK);

  return (
    <Card padded title={t('gauges.chart')}>
      <View style={styles.readOut}>
        <Text tone="muted">{format.dateTime(marked.at)}</Text>
        <Text variant="strong" tone={marked.cm === null ? 'warning' : 'water'}>
          {marked.cm === null ? t('gauges.noReading') : format.level(marked.cm)}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('gauges.chartLabel')}
        style={styles.plot}
        onLayout={({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)}
        {...followFinger(({ x }) => setFingerX(x))}
      >
        <LevelPlot
          chart={chart}
          box={box}
          unit={unit}
          width={width}
          height={height}
          marked={marked}
        />
      </View>
      <FigureRow>
        <Figure label={t('gauges.lowest')} value={format.level(chart.least)} />
        <Figure label={t('gauges.highest')} value={format.level(chart.most)} />
      </FigureRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  readOut: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  plot: { overflow: 'hidden', pointerEvents: 'box-only', userSelect: 'none' },
});
