import { Card, Choice } from '../../components/index.js';
import { useSettings, useSettingsActions } from '../../context/stores.js';
import { useText } from '../../context/text.js';

const CHOICES = {
  language: ['en', 'de'],
  units: ['metric', 'us'],
  mapMode: ['day', 'night', 'auto'],
};

export function DisplayCard() {
  const { t } = useText();
  const settings = useSettings();
  const { change } = useSettingsActions();
  return (
    <Card padded title={t('settings.display')}>
      {Object.entries(CHOICES).map(([name, values]) => (
        <Choice
          key={name}
          label={t(`settings.${name}.label`)}
          options={values.map((value) => ({ value, label: t(`settings.${name}.${value}`) }))}
          value={settings[name]}
          onChange={(value) => change({ [name]: value })}
        />
      ))}
    </Card>
  );
}
