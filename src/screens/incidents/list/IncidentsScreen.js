import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, EmptyState, Screen, SplitView } from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import { useHasRole, useIncident, useText } from '../../../context/stores.js';
import { useShowOnMap } from '../../shared/map/useShowOnMap.js';
import { IncidentDetail } from '../detail/IncidentDetail.js';
import { IncidentList } from './IncidentList.js';

export function IncidentsScreen() {
  const { t } = useText();
  const { wide } = useAppearance();
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const canCommand = useHasRole('commander');
  const activeId = useIncident(({ active }) => active?.id);
  const [shownId, setShownId] = useState(activeId);

  const detail = shownId ? (
    <IncidentDetail key={shownId} id={shownId} />
  ) : (
    <EmptyState icon="reader-outline" title={t('incident.pickOne')} />
  );
  return (
    <Screen title={t('incident.list')} scroll={false} full={wide}>
      <SplitView detail={detail}>
        <IncidentList
          shownId={wide ? shownId : null}
          onOpen={wide ? setShownId : (id) => navigation.navigate('Incident', { id })}
        >
          {canCommand && (
            <Button
              icon="add"
              label={t('incident.new')}
              onPress={() => showOnMap('incidentEditor')}
            />
          )}
        </IncidentList>
      </SplitView>
    </Screen>
  );
}
