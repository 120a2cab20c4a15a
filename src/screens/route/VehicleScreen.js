import mapValues from 'lodash/mapValues.js';
import { View } from 'react-native';
import { DEFAULT_VEHICLE } from '../../../domain/routing/vehicle.js';
import {
  Button,
  FormField,
  layouts,
  Screen,
  Text,
  useLeaveGuard,
  useSchemaForm,
} from '../../components/index.js';
import { useSettings, useSettingsActions, useText } from '../../context/stores.js';
import { VEHICLE_FORMS } from '../../services/route/vehicleForm.js';

export function VehicleScreen() {
  const { t, format, units } = useText();
  const { vehicle } = useSettings();
  const { change } = useSettingsActions();
  const { rows, schema, valuesOf } = VEHICLE_FORMS[units];
  const typed = (sizes) => mapValues(valuesOf(sizes), (value) => format.typed(value));
  const { control, handleSubmit, formState, reset } = useSchemaForm(schema, typed(vehicle));
  const leave = useLeaveGuard(formState.isDirty);

  const save = handleSubmit((sizes) => {
    // Sizes that were only shown in other units are not stored again with their rounding.
    if (formState.isDirty) change({ vehicle: sizes });
    leave();
  });

  return (
    <Screen title={t('vehicle.title')} footer={<Button label={t('common.save')} onPress={save} />}>
      <Text tone="muted">{t('vehicle.hint')}</Text>
      {rows.map((fields) => (
        <View key={fields[0][0]} style={layouts.row}>
          {fields.map(([name, unit]) => (
            <FormField
              key={name}
              control={control}
              name={name}
              label={t(`vehicle.field.${name}`)}
              unit={unit}
              inputMode="decimal"
              selectTextOnFocus
              style={layouts.fill}
            />
          ))}
        </View>
      ))}
      <Button
        variant="secondary"
        icon="refresh"
        label={t('vehicle.typical')}
        onPress={() => reset(typed(DEFAULT_VEHICLE), { keepDefaultValues: true })}
      />
    </Screen>
  );
}
