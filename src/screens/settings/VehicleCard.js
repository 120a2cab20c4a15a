import { Card, LinkRow, ToggleRow } from '../../components/index.js';
import { useOwnVehicle, useSettings, useSettingsActions, useText } from '../../context/stores.js';
import { describeSizes } from '../../services/route/vehicleForm.js';
import { useFleet } from '../shared/useFleet.js';

export function VehicleCard() {
  const text = useText();
  const { t } = text;
  const { vehicle, muted } = useSettings();
  const { change } = useSettingsActions();
  const ownId = useOwnVehicle(({ id }) => id);
  const own = useFleet().find(({ id }) => id === ownId);
  return (
    <Card title={t('route.title')}>
      <LinkRow
        icon="bus-outline"
        title={t('vehicle.title')}
        subtitle={[own?.name, describeSizes(vehicle, text)].filter(Boolean).join(' · ')}
        to="Vehicle"
      />
      <ToggleRow
        icon="volume-high-outline"
        title={t('route.spoken')}
        value={!muted}
        onChange={(spoken) => change({ muted: !spoken })}
      />
    </Card>
  );
}
