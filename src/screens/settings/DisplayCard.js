import { Card, Choice } from '../../components/index.js';
import { useAppStore } from '../../context/services.js';
import { useText } from '../../context/text.js';

const CHOICES = {
  language: ['en', 'de'],
  units: ['metric', 'us'],
  mapMode: ['day', 'night', 'auto'],
};

export function DisplayCard() {
  const { t } = useText();
  const settings = useAppStore('settings');
  return (
    <Card padded title={t('settings.display')}>
      {Object.entries(CHOICES).map(([name, values]) => (
        <Choice
          key={name}
          label={t(`settings.${name}.label`)}
          options={values.map((value) => ({ value, label: t(`settings.${name}.${value}`) }))}
          value={settings[name]}
          onChange={(value) => settings.change({ [name]: value })}
        />
      ))}
    </Card>
  );
}
