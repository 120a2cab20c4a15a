import { StyleSheet, View } from 'react-native';
import { isHeavierThanAir } from '../../../../domain/hazards/gases.js';
import { cautionAreaOf, CONTOUR_COLORS } from '../../../../domain/plume.js';
import {
  Caption,
  colors,
  floating,
  inLine,
  layouts,
  radius,
  space,
  Text,
} from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { aeglLevelOf } from '../../../services/hazards/plumeForm.js';
import { CAUTION_COLOR_ON_DARK } from '../../../services/hazards/plumeLayer.js';

const reachOf = ({ reachM, cut }, { t, format }) =>
  cut ? t('plume.cut', { distance: format.distance(reachM) }) : format.distance(reachM);

function Contours({ run }) {
  const text = useText();
  const entries = run.contours.features.map(({ properties }, level) => {
    const aegl = aeglLevelOf(run, properties.thresholdMgM3);
    return (
      <View key={level} accessible style={[styles.entry, { borderColor: CONTOUR_COLORS[level] }]}>
        <Caption>
          {aegl ? `AEGL-${aegl}` : `${text.format.number(properties.thresholdMgM3, 3)} mg/m³`}
        </Caption>
        <Text variant="label">{reachOf(properties, text)}</Text>
      </View>
    );
  });
  return <View style={styles.entries}>{entries.reverse()}</View>;
}

export function PlumeLegend({ run, overMap }) {
  const text = useText();
  const { t } = text;
  return (
    <View style={[styles.legend, overMap && floating]}>
      {overMap && (
        <Text variant="label" tone="warning">
          {t('plume.estimate')}
        </Text>
      )}
      {run ? (
        <>
          <Contours run={run} />
          <View style={styles.caution}>
            <View style={styles.dashes} />
            <Text variant="caption" style={layouts.shrink}>
              {t('plume.margin', { reach: reachOf(cautionAreaOf(run).properties, text) })}
            </Text>
          </View>
          {run.gas && isHeavierThanAir(run.gas) && (
            <Text variant="caption" tone="warning">
              {t('plume.heavy')}
            </Text>
          )}
        </>
      ) : (
        <Text variant="caption">{t('plume.incomplete')}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    gap: space.xs,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  entries: { flexDirection: 'row', gap: space.xs },
  entry: { flexGrow: 1, flexShrink: 1, paddingLeft: 6, borderLeftWidth: 6 },
  caution: { ...inLine, gap: 6 },
  dashes: {
    width: 14,
    height: 14,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: CAUTION_COLOR_ON_DARK,
  },
});
