import { useState } from 'react';
import { Card, LinkRow, Notice, Panes, Row, Screen, usePanes } from '../../../components/index.js';
import { useOnline, useSession, useText } from '../../../context/stores.js';
import { UpkeepRows } from '../upkeep/UpkeepRows.js';
import { AREAS } from './areas.js';
import { CountTiles } from './CountTiles.js';
import { SetupCard } from './SetupCard.js';
import { useCounts } from './useCounts.js';

const ON_THE_SERVER = ['devices', 'mapData', 'keys', 'feeds', 'orgSettings', 'record'];

/** On a tablet, what is on the server opens beside the list. `screens` has those by their route. */
export function AdminHomeScreen({ navigation, screens }) {
  const { t } = useText();
  const organization = useSession((session) => session.organization);
  const online = useOnline();
  const counts = useCounts();
  const [chosen, setChosen] = useState(ON_THE_SERVER[0]);
  const panes = usePanes();
  const { split } = panes;
  const Detail = screens[AREAS[chosen].route[0]];

  async function open(area) {
    if (!split) navigation.navigate(...AREAS[area].route);
    else if (area !== chosen && (await panes.mayReplace())) setChosen(area);
  }

  return (
    <Panes panes={panes} beside={<Detail navigation={navigation} />}>
      <Screen title={t('admin.title')} subtitle={organization?.name}>
        {!online && <Notice icon="cloud-offline" message={t('admin.homeOffline')} />}
        <SetupCard counts={counts} />
        <CountTiles counts={counts} />
        <Card>
          <UpkeepRows />
          <LinkRow
            icon={AREAS.vehicles.icon}
            title={t('admin.areas.vehicles')}
            subtitle={t('admin.hints.vehicles')}
            to="Vehicles"
          />
        </Card>
        <Card title={t('admin.server')}>
          {ON_THE_SERVER.map((area) => (
            <Row
              key={area}
              icon={AREAS[area].icon}
              title={t(`admin.areas.${area}`)}
              subtitle={t(`admin.hints.${area}`)}
              selected={split && area === chosen}
              onPress={() => open(area)}
            />
          ))}
        </Card>
      </Screen>
    </Panes>
  );
}
