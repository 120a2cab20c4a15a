import { StyleSheet, View } from 'react-native';
import { Card, Row, Screen, space } from '../../components/index.js';
import { useAppearance } from '../../context/appearance.js';
import { useDevice } from '../../context/stores.js';
import { useText } from '../../context/text.js';
import { AccountCard } from './AccountCard.js';
import { DisplayCard } from './DisplayCard.js';
import { SyncCard } from './SyncCard.js';
import { VehicleCard } from './VehicleCard.js';

export function SettingsScreen({ navigation }) {
  const { t } = useText();
  const { wide } = useAppearance();
  const { version } = useDevice().config;
  const column = [styles.cards, wide && styles.half];
  return (
    <Screen full={wide} title={t('settings.title')}>
      <View style={[styles.cards, wide && styles.beside]}>
        <View style={column}>
          <SyncCard />
          <DisplayCard />
          <VehicleCard />
        </View>
        <View style={column}>
          <AccountCard />
          <Card title={t('settings.device')}>
            <Row
              icon="server-outline"
              title={t('settings.storage.title')}
              onPress={() => navigation.navigate('Storage')}
            />
            <Row
              icon="reader-outline"
              title={t('settings.log.title')}
              onPress={() => navigation.navigate('Log')}
            />
            <Row
              icon="information-circle-outline"
              title={t('settings.about.title')}
              subtitle={t('settings.about.version', { version })}
              onPress={() => navigation.navigate('About')}
            />
          </Card>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  beside: { flexDirection: 'row' },
  half: { flex: 1 },
});
