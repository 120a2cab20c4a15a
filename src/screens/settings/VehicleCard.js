import { Card, LinkRow, ToggleRow } from '../../components/index.js';
import { useSettings, useSettingsActions, useText } from '../../context/stores.js';
import { VEHICLE_FORMS } from '../../services/route/vehicleForm.js';

export function VehicleCard() {
  const { t, format, units } = useText();
  const { vehicle, muted } = useSettings();
  const { change } = useSettingsActions();
  const { length, weight } = VEHICLE_FORMS[units];
  const sizes = {
    height: length(vehicle.heightM, format),
    width: length(vehicle.widthM, format),
    weight: weight(vehicle.weightT, format),
  };
  return (
    <Card title={t('route.title')}>
      <LinkRow
        icon="bus-outline"
        title={t('vehicle.title')}
        subtitle={t('vehicle.summary', sizes)}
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
