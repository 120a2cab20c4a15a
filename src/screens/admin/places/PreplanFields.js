import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ACCESS_WITHIN_M, isOnGrounds } from '../../../../domain/preplans/preplan.js';
import { typedNumber } from '../../../../domain/schemas/fields.js';
import {
  ACCESS_POINTS,
  HAZARDS,
  HEADCOUNTS,
  MOST_CONTACTS,
  preplan,
} from '../../../../domain/schemas/preplans.js';
import {
  Button,
  FormChoice,
  FormField,
  IconButton,
  layouts,
  useDialogs,
} from '../../../components/index.js';
import { useText, useToolActions } from '../../../context/stores.js';
import { HAZARD_ICONS } from '../../shared/preplan/Hazards.js';

const NOWHERE = { lat: null, lon: null };

const each = (fields, valueOf) => Object.fromEntries(fields.map((one) => [one, valueOf(one)]));

export const TYPED_HEADCOUNTS = each(HEADCOUNTS, (field) => typedNumber(preplan.shape[field]));

/** The inputs for an object, which may be new or lack a pre-plan. */
export const preplanInputs = (object = {}) => ({
  hazards: object.hazards ?? [],
  hazardNote: object.hazardNote ?? '',
  contacts: object.contacts ?? [],
  ...each(HEADCOUNTS, (field) => String(object[field] ?? '')),
  ...each(ACCESS_POINTS, (field) => object[field] ?? { ...NOWHERE, note: '' }),
});

function AccessPointField({ control, name }) {
  const { t, format } = useText();
  const { pickPoint } = useToolActions();
  const dialogs = useDialogs();
  const [lat, lon] = useWatch({ control, name: ['lat', 'lon'] });
  const north = useController({ control, name: `${name}.lat` }).field;
  const east = useController({ control, name: `${name}.lon` }).field;
  const point = { lat: north.value, lon: east.value };
  const isSet = isOnGrounds({ lat, lon }, point);
  const title = t(`lists.field.${name}`);

  function set(spot) {
    north.onChange(spot.lat);
    east.onChange(spot.lon);
  }

  async function pick() {
    const spot = await pickPoint({ title, initial: isSet ? point : { lat, lon } });
    if (!spot) return;
    if (isOnGrounds({ lat, lon }, spot)) set(spot);
    else dialogs.toast(t('preplan.tooFar', { distance: format.distance(ACCESS_WITHIN_M) }));
  }

  return (
    <View style={layouts.tight}>
      <FormField
        control={control}
        name={`${name}.note`}
        label={title}
        placeholder={t('preplan.whereInWords')}
      />
      <View style={layouts.line}>
        <Button
          grow
          variant="secondary"
          icon={isSet ? 'checkmark-circle' : 'location-outline'}
          label={t(isSet ? 'preplan.movePoint' : 'preplan.setPoint', { name: title })}
          onPress={pick}
        />
        {isSet && (
          <IconButton
            icon="trash-outline"
            label={t('preplan.removePoint', { name: title })}
            onPress={() => set(NOWHERE)}
          />
        )}
      </View>
    </View>
  );
}

function ContactFields({ control }) {
  const { t } = useText();
  const { fields, append, remove } = useFieldArray({ control, name: 'contacts' });
  return (
    <>
      {fields.map(({ id }, at) => (
        <View key={id} style={layouts.tight}>
          <FormField
            control={control}
            name={`contacts.${at}.name`}
            label={t('preplan.contactName', { number: at + 1 })}
            placeholder={t('preplan.contactHint')}
            trailing={
              <IconButton
                icon="trash-outline"
                label={t('preplan.removeContact', { number: at + 1 })}
                onPress={() => remove(at)}
              />
            }
          />
          <FormField
            control={control}
            name={`contacts.${at}.phone`}
            label={t('preplan.contactPhone', { number: at + 1 })}
            inputMode="tel"
          />
        </View>
      ))}
      {fields.length < MOST_CONTACTS && (
        <Button
          variant="secondary"
          icon="person-add"
          label={t('preplan.addContact')}
          onPress={() => append({ name: '', phone: '' })}
        />
      )}
    </>
  );
}

export function PreplanFields({ control }) {
  const { t } = useText();
  const field = (name) => ({ control, name, label: t(`lists.field.${name}`) });
  const hazards = HAZARDS.map((value) => ({
    value,
    icon: HAZARD_ICONS[value],
    label: t(`preplan.hazard.${value}`),
  }));
  return (
    <>
      <FormChoice {...field('hazards')} multiple options={hazards} />
      <FormField {...field('hazardNote')} multiline />
      <View style={layouts.row}>
        {HEADCOUNTS.map((name) => (
          <FormField key={name} {...field(name)} inputMode="numeric" style={layouts.fill} />
        ))}
      </View>
      {ACCESS_POINTS.map((name) => (
        <AccessPointField key={name} control={control} name={name} />
      ))}
      <ContactFields control={control} />
    </>
  );
}
