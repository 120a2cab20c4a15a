import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact.js';
import sortBy from 'lodash/sortBy.js';
import { useMemo } from 'react';
import { foldText } from '../../../../domain/text.js';
import { Button, EmptyState, Screen, useDialogs } from '../../../components/index.js';
import { useApi, useText } from '../../../context/stores.js';
import { AwaitingServer } from '../../shared/ServerState.js';
import { useServerData } from '../../shared/useServerData.js';
import { AreaList } from './AreaList.js';
import { extentText } from './extentText.js';

const ROUTE = '/admin/boundaries';

function Boundaries({ extract, boundaries, onPick }) {
  const { t, format } = useText();
  const [api, dialogs, navigation] = [useApi(), useDialogs(), useNavigation()];
  const areas = useMemo(
    () =>
      sortBy(
        boundaries,
        ({ complete }) => !complete,
        ({ name }) => foldText(name),
      ).map(({ id, name, within, bbox, complete }) => ({
        id,
        within,
        title: name,
        subtitle: complete
          ? compact([within, extentText(bbox, format)]).join(' · ')
          : t('regions.pick.cutOff'),
      })),
    [boundaries, t, format],
  );

  const choose = ({ id }) =>
    dialogs.attempt(async () => onPick(await dialogs.waitFor(api.get(ROUTE, { query: { id } }))));

  if (areas.length > 0) {
    return <AreaList areas={areas} label={t('regions.pick.boundary')} onChoose={choose} />;
  }
  return (
    <EmptyState
      icon="map"
      title={t('regions.pick.noBoundaries')}
      message={t(`regions.pick.extract.${extract}`)}
    >
      <Button
        label={t('regions.pick.loadExtract')}
        onPress={() => navigation.navigate('MapData')}
      />
    </EmptyState>
  );
}

/** Picks a municipality or district from the map data on the server. */
export function PickBoundary({ onPick, onBack }) {
  const { t } = useText();
  const { data, ...asking } = useServerData(ROUTE);
  return (
    <Screen scroll={false} title={t('regions.pick.byName')} onBack={onBack}>
      {data ? (
        <Boundaries {...data} onPick={onPick} />
      ) : (
        <AwaitingServer {...asking} offlineMessage={t('regions.pick.offline')} />
      )}
    </Screen>
  );
}
