import { StyleSheet, View } from 'react-native';
import { LEAST_WIND_MS } from '../../../../domain/hazards/dispersion.js';
import { CALM_BELOW_MS } from '../../../../domain/plume.js';
import {
  Button,
  Caption,
  layouts,
  Notice,
  space,
  target,
  Text,
} from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import {
  directionOf,
  directionValues,
  WIND_UNITS,
  windAgeAfter,
  windValues,
} from '../../../services/hazards/plumeForm.js';
import { DataAge } from '../DataAge.js';
import { windCourse } from '../weatherWords.js';
import { WindDial } from '../WindDial.js';
import { FieldRow, NumberField } from './NumberFields.js';

export function WindPage({ form }) {
  const text = useText();
  const { t, format } = text;
  const { values, wind, run } = form;
  const fromDeg = directionOf(values.windFrom);

  const enter = (part, fields) => form.fill({ ...fields, ...windAgeAfter(values, part) });
  const enterDirection = (name, opposite) => (typed) => {
    const degrees = directionOf(typed);
    enter('direction', {
      [name]: typed,
      [opposite]: degrees === null ? '' : directionValues(degrees, text).windToward,
    });
  };

  return (
    <>
      <FieldRow>
        <WindDial
          fromDeg={fromDeg}
          size={80}
          onChange={(degrees) => enter('direction', directionValues(degrees, text))}
        />
        <NumberField
          form={form}
          name="windFrom"
          label={t('plume.from')}
          onChangeText={enterDirection('windFrom', 'windToward')}
        />
        <NumberField
          form={form}
          name="windToward"
          label={t('plume.toward')}
          onChangeText={enterDirection('windToward', 'windFrom')}
        />
        <NumberField
          form={form}
          name="windSpeed"
          label={t('plume.speed', { unit: WIND_UNITS[text.units].label })}
          style={styles.speed}
          onChangeText={(windSpeed) => enter('speed', { windSpeed })}
        />
      </FieldRow>
      <View style={layouts.line}>
        <View style={styles.words}>
          {fromDeg !== null && <Text variant="label">{windCourse(fromDeg, text)}</Text>}
          {values.windAt ? (
            <DataAge layer="weather" time={values.windAt} lead={t('hazards.layer.weather')} />
          ) : (
            <Caption>{t(wind ? 'plume.windEntered' : 'plume.noWind')}</Caption>
          )}
        </View>
        {wind && (wind.windAt !== values.windAt || values.windTyped) && (
          <Button
            variant="secondary"
            icon="partly-sunny"
            label={t('hazards.layer.weather')}
            aria-label={t('plume.takeWind')}
            style={styles.low}
            onPress={() => form.fill(windValues(wind, text))}
          />
        )}
      </View>
      {run?.windSpeedMs < CALM_BELOW_MS && <Notice message={t('plume.calm')} />}
      {run?.windSpeedMs < LEAST_WIND_MS && (
        <Notice
          tone="muted"
          message={t('plume.clamped', { speed: format.windSpeed(LEAST_WIND_MS) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  speed: { flex: 1.15 },
  words: { flex: 1, gap: 2 },
  low: { minHeight: target.least, paddingHorizontal: space.gap },
});
