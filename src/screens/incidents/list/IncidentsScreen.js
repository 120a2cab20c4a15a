import { Button, Screen } from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import { useHasRole, useText } from '../../../context/stores.js';
import { useShowOnMap } from '../../shared/map/useShowOnMap.js';
import { IncidentList } from './IncidentList.js';

export function IncidentsScreen() {
  const { t } = useText();
  const { wide } = useAppearance();
  const showOnMap = useShowOnMap();
  const canCommand = useHasRole('commander');
  return (
    <Screen title={t('incident.list')} scroll={false} full={wide}>
      <IncidentList>
        {canCommand && (
          <Button
            icon="add"
            label={t('incident.new')}
            onPress={() => showOnMap('incidentEditor')}
          />
        )}
      </IncidentList>
    </Screen>
  );
}
