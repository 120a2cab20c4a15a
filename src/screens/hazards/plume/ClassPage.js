import { StyleSheet, View } from 'react-native';
import { STABILITY_CLASSES } from '../../../../domain/hazards/dispersion.js';
import { Choice, Text } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';

const OPTIONS = STABILITY_CLASSES.map((value) => ({ value, label: value }));

export function ClassPage({ form: { values, suggestion, fill } }) {
  const { t } = useText();
  const stability = values.stability ?? suggestion?.stability;
  return (
    <>
      <View style={styles.classes}>
        <Choice
          scroll
          label={t('plume.stability')}
          options={OPTIONS}
          value={stability}
          onChange={(chosen) => fill({ stability: chosen })}
        />
      </View>
      {stability && <Text variant="label">{t(`plume.class.${stability}`)}</Text>}
      {suggestion && (
        <Text variant="caption" tone={suggestion.stability === stability ? 'muted' : 'warning'}>
          {t('plume.suggested', {
            stability: suggestion.stability,
            sky: t(`plume.sky.${suggestion.sky}`),
          })}
        </Text>
      )}
    </>
  );
}

// Six pills need all of the narrowest phone's width.
const styles = StyleSheet.create({ classes: { marginHorizontal: -1 } });
