import { View } from 'react-native';
import { dependsOn, WINDS } from '../../../../domain/hazmat.js';
import { Button, Caption, Choice, layouts, Text } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { cordonWind, NO_WIND } from '../../../services/hazards/cordonForm.js';
import { DataAge } from '../DataAge.js';
import { windCourse } from '../weatherWords.js';
import { WindDial } from '../WindDial.js';

export function CordonWindPage({ form: { cordon, weatherWind, setWind } }) {
  const text = useText();
  const { t } = text;
  const { wind, windDirDeg, windAt } = cordon;
  const strengthCounts = dependsOn(cordon, 'wind', WINDS);
  return (
    <>
      <View style={layouts.line}>
        <WindDial
          fromDeg={windDirDeg}
          size={112}
          // A strength that still comes from the weather keeps the weather's age.
          onChange={(degrees) =>
            setWind({ windDirDeg: degrees, ...(!strengthCounts && { wind: null, windAt: null }) })
          }
        />
        <View style={[layouts.fill, layouts.tight]}>
          <Text variant="strong">
            {windDirDeg === null ? t('cordon.noDirection') : windCourse(windDirDeg, text)}
          </Text>
          {windAt ? (
            <DataAge layer="weather" time={windAt} lead={t('hazards.layer.weather')} />
          ) : (
            <Caption>{t(windDirDeg === null ? 'cordon.turnDial' : 'plume.windEntered')}</Caption>
          )}
        </View>
      </View>
      {strengthCounts && (
        <Choice
          label={t(`cordon.strength.${text.units}`)}
          value={wind}
          options={WINDS.map((value) => ({ value, label: t(`cordon.winds.${value}`) }))}
          onChange={(value) => setWind({ wind: value })}
        />
      )}
      {weatherWind && (
        <Button
          variant="secondary"
          icon="partly-sunny"
          label={t('plume.takeWind')}
          onPress={() => setWind(cordonWind(weatherWind))}
        />
      )}
      <Button
        variant="secondary"
        label={t('cordon.windUnknown')}
        onPress={() => setWind(NO_WIND)}
      />
    </>
  );
}
