import { StyleSheet, View } from 'react-native';
import { Card, Choice, layouts, LinkRow, Screen } from '../../components/index.js';
import { useAppearance } from '../../context/appearance.js';
import { useDevice, useSettings, useSettingsActions, useText } from '../../context/stores.js';
import { AccountCard } from './AccountCard.js';
import { AlarmCard } from './AlarmCard.js';
import { SyncCard } from './SyncCard.js';
import { VehicleCard } from './VehicleCard.js';

const CHOICES = {
  language: ['en', 'de'],
  units: ['metric', 'us'],
  mapMode: ['day', 'night', 'auto'],
};

function DisplayCard() {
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

export function SettingsScreen() {
  const { t } = useText();
  const { wide } = useAppearance();
  const { version } = useDevice().config;
  const column = [layouts.cards, wide && layouts.fill];
  return (
    <Screen full={wide} title={t('settings.title')}>
      <View style={[layouts.cards, wide && styles.beside]}>
        <View style={column}>
          <SyncCard />
          <DisplayCard />
          <VehicleCard />
        </View>
        <View style={column}>
          <AlarmCard />
          <AccountCard />
          <Card title={t('settings.device')}>
            <LinkRow icon="pie-chart-outline" title={t('settings.storage.title')} to="Storage" />
            <LinkRow icon="receipt-outline" title={t('settings.log.title')} to="Log" />
            <LinkRow
              icon="information-circle-outline"
              title={t('settings.about.title')}
              subtitle={t('settings.about.version', { version })}
              to="About"
            />
          </Card>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ beside: { flexDirection: 'row' } });
