import { StyleSheet, View } from 'react-native';
import { centered, colors, FormField, Icon, layouts, radius, Row } from '../../components/index.js';
import { useText } from '../../context/stores.js';
import { VEHICLE_FORMS } from '../../services/route/vehicleForm.js';
import { Sign } from './Sign.js';

/** A unit's sign, on the light ground that it is drawn for. Another brigade's unit has none. */
export function UnitSign({ code }) {
  return (
    <View style={styles.tile}>
      {code ? <Sign code={code} size={44} /> : <Icon name="people" tone="dark" />}
    </View>
  );
}

export const VehicleRow = ({ vehicle, ...props }) => (
  <Row
    leading={<UnitSign code={vehicle.symbolCode} />}
    title={vehicle.name}
    wholeTitle
    {...props}
  />
);

/** The inputs for height, width and weight, in the user's units. */
export function SizeFields({ control }) {
  const { t, units } = useText();
  return VEHICLE_FORMS[units].rows.map((fields) => (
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
  ));
}

const styles = StyleSheet.create({
  tile: {
    ...centered,
    width: 46,
    height: 46,
    borderRadius: radius.tile,
    backgroundColor: colors.cream,
  },
});
