import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  layouts,
  LinkRow,
  Notice,
  Pane,
  Row,
  Screen,
  space,
  widths,
} from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import { useOnline, useSession, useText } from '../../../context/stores.js';
import { UpkeepRows } from '../upkeep/UpkeepRows.js';
import { AREAS } from './areas.js';
import { CountTiles } from './CountTiles.js';
import { SetupCard } from './SetupCard.js';
import { useCounts } from './useCounts.js';

const ON_THE_SERVER = ['devices', 'mapData', 'keys', 'feeds', 'settings', 'record'];

/** On a tablet, what is on the server opens beside the list. `screens` has those by their route. */
export function AdminHomeScreen({ navigation, screens }) {
  const { t } = useText();
  const { wide, low } = useAppearance();
  const organization = useSession((session) => session.organization);
  const online = useOnline();
  const counts = useCounts();
  const [chosen, setChosen] = useState(ON_THE_SERVER[0]);
  const [guard, setGuard] = useState(null);
  const guardPane = useCallback((mayLeave) => {
    setGuard({ mayLeave });
    return () => setGuard(null);
  }, []);

  const split = wide && !low;
  const Detail = screens[AREAS[chosen].route[0]];

  async function open(area) {
    if (!split) navigation.navigate(...AREAS[area].route);
    else if (area !== chosen && (!guard || (await guard.mayLeave()))) setChosen(area);
  }

  // A guarded pane stays when the window narrows, so that turning the device loses nothing.
  return (
    <View style={styles.panes}>
      <View style={split ? styles.list : [layouts.fill, guard && layouts.hidden]}>
        <Screen title={t('admin.title')} subtitle={organization?.name}>
          {!online && <Notice icon="cloud-offline" message={t('admin.homeOffline')} />}
          <SetupCard counts={counts} />
          <CountTiles counts={counts} />
          <Card>
            <UpkeepRows />
            <LinkRow
              icon="bus"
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
      </View>
      {(split || guard) && (
        <Pane value={guardPane}>
          <Detail navigation={navigation} />
        </Pane>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: widths.panel + 2 * space.md, maxWidth: '50%' },
});
