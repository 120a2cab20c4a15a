import { StyleSheet, View } from 'react-native';
import { Card, LinkRow, Logo, Row, Screen, space, Text } from '../../components/index.js';
import { useDevice, useText } from '../../context/stores.js';

const DESTINATIONS = {
  server: 'server-outline',
  admins: 'phone-portrait-outline',
  mapbox: 'map-outline',
  backup: 'archive-outline',
  nobody: 'eye-off-outline',
};
const CREDITS = { maps: 'earth-outline', feeds: 'rainy-outline', signs: 'shapes-outline' };

export function AboutScreen() {
  const { t } = useText();
  const { version, backendUrl } = useDevice().config;
  const rowsOf = (icons) =>
    Object.entries(icons).map(([name, icon]) => (
      <Row
        key={name}
        icon={icon}
        title={t(`settings.about.${name}`)}
        subtitle={t(`settings.about.${name}Hint`, { host: new URL(backendUrl).host })}
      />
    ));
  return (
    <Screen title={t('settings.about.title')}>
      <View style={styles.brand}>
        <Logo size={64} />
        <Text variant="title">Cordon</Text>
        <Text tone="muted">{t('settings.about.version', { version })}</Text>
      </View>
      <Card title={t('settings.about.leaves')}>{rowsOf(DESTINATIONS)}</Card>
      <Card title={t('settings.about.credits')}>
        {rowsOf(CREDITS)}
        <LinkRow icon="code-slash-outline" title={t('settings.about.licences')} to="Licences" />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ brand: { alignItems: 'center', gap: space.xs } });
