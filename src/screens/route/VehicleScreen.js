import { DEFAULT_VEHICLE } from '../../../domain/routing/vehicle.js';
import {
  Button,
  Card,
  Icon,
  Screen,
  Text,
  useLeaveGuard,
  useSchemaForm,
} from '../../components/index.js';
import {
  useOwnVehicle,
  useOwnVehicleActions,
  useSettings,
  useSettingsActions,
  useText,
} from '../../context/stores.js';
import { describeSizes, typedSizes, VEHICLE_FORMS } from '../../services/route/vehicleForm.js';
import { useFleet } from '../shared/useFleet.js';
import { SizeFields, VehicleRow } from '../shared/VehicleParts.js';

export function VehicleScreen() {
  const text = useText();
  const { t } = text;
  const { vehicle } = useSettings();
  const { change } = useSettingsActions();
  const fleet = useFleet();
  const ownId = useOwnVehicle(({ id }) => id);
  const { choose } = useOwnVehicleActions();
  const { schema } = VEHICLE_FORMS[text.units];
  const typed = (sizes) => typedSizes(sizes, text);
  const { control, handleSubmit, formState, reset } = useSchemaForm(schema, typed(vehicle));
  const leave = useLeaveGuard(formState.isDirty);

  const save = handleSubmit((sizes) => {
    // Sizes that were only shown in other units are not stored again with their rounding.
    if (formState.isDirty) {
      choose(null);
      change({ vehicle: sizes });
    }
    leave();
  });

  function rideIn(id) {
    choose(id);
    leave();
  }

  return (
    <Screen
      title={t('vehicle.title')}
      footer={<Button icon="checkmark" label={t('common.save')} onPress={save} />}
    >
      <Text tone="muted">{t('vehicle.hint')}</Text>
      {fleet.length > 0 && (
        <>
          <Card title={t('fleet.ridesIn')}>
            {fleet.map((one) => (
              <VehicleRow
                key={one.id}
                vehicle={one}
                subtitle={describeSizes(one, text)}
                role="radio"
                aria-checked={one.id === ownId}
                trailing={
                  one.id === ownId ? (
                    <Icon name="checkmark-circle" tone="ready" />
                  ) : (
                    <Icon name="radio-button-off" tone="muted" />
                  )
                }
                onPress={() => rideIn(one.id)}
              />
            ))}
          </Card>
          <Text variant="heading">{t('fleet.ownSizes')}</Text>
        </>
      )}
      <SizeFields control={control} />
      <Button
        variant="secondary"
        icon="bus"
        label={t('vehicle.typical')}
        onPress={() => reset(typed(DEFAULT_VEHICLE), { keepDefaultValues: true })}
      />
    </Screen>
  );
}
