import { Card, Notice, Row, Screen } from '../../../components/index.js';
import { useOnline, useSession, useText } from '../../../context/stores.js';
import { AREAS } from './areas.js';
import { CountTiles } from './CountTiles.js';
import { SetupCard } from './SetupCard.js';
import { useCounts } from './useCounts.js';

const ON_THE_SERVER = ['mapData', 'keys', 'feeds', 'settings', 'record'];

export function AdminHomeScreen({ navigation }) {
  const { t } = useText();
  const organization = useSession((session) => session.organization);
  const online = useOnline();
  const counts = useCounts();
  return (
    <Screen title={t('admin.title')} subtitle={organization?.name}>
      {!online && <Notice icon="cloud-offline" message={t('admin.homeOffline')} />}
      <SetupCard counts={counts} />
      <CountTiles counts={counts} />
      <Card title={t('admin.server')}>
        {ON_THE_SERVER.map((area) => (
          <Row
            key={area}
            icon={AREAS[area].icon}
            title={t(`admin.areas.${area}`)}
            subtitle={t(`admin.hints.${area}`)}
            onPress={() => navigation.navigate(...AREAS[area].route)}
          />
        ))}
      </Card>
    </Screen>
  );
}
