import mapValues from 'lodash/mapValues.js';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { readDay } from '../../../../domain/days.js';
import { typedNumber } from '../../../../domain/schemas/fields.js';
import {
  hydrant,
  HYDRANT_KINDS,
  HYDRANT_STATUSES,
  mapObject,
  OBJECT_TYPES,
  PLACE_LIMITS,
} from '../../../../domain/schemas/places.js';
import { GALLON_L, INCH_CM, PSI_BAR } from '../../../../domain/units.js';
import { FormChoice, FormField } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { DocumentPicker } from '../../shared/documents/DocumentPicker.js';
import { PreplanFields, preplanInputs, TYPED_HEADCOUNTS } from './PreplanFields.js';

/** A hydrant's amounts: the unit that each is typed in, and its `size` in the stored unit. */
const AMOUNTS = {
  flowLpm: { metric: { unit: 'l/min', size: 1 }, us: { unit: 'gpm', size: GALLON_L }, digits: 0 },
  diameterMm: {
    metric: { unit: 'mm', size: 1 },
    us: { unit: 'in', size: 10 * INCH_CM },
    digits: 0,
  },
  pressureBar: { metric: { unit: 'bar', size: 1 }, us: { unit: 'psi', size: PSI_BAR }, digits: 2 },
};

function typedAmount(field, units) {
  const {
    digits,
    [units]: { size },
  } = AMOUNTS[field];
  const least = digits && size === 1 ? 0.1 : 1;
  const typed = z
    .number()
    .min(least)
    .max(Math.floor(PLACE_LIMITS[field] / size));
  return typedNumber(typed.transform((value) => Number((value * size).toFixed(digits))).nullable());
}

const typedDay = z
  .string()
  .trim()
  .refine((typed) => !typed || readDay(typed).day, { params: { key: 'placeEditor.dayInvalid' } })
  .transform((typed) => readDay(typed).day ?? null);

function useFieldProps(control) {
  const { t } = useText();
  return (name, labels, values) => ({
    control,
    name,
    label: t(`lists.field.${name}`),
    ...(values && { options: values.map((value) => ({ value, label: t(`${labels}.${value}`) })) }),
  });
}

function HydrantFields({ control }) {
  const { t, units } = useText();
  const field = useFieldProps(control);
  return (
    <>
      <FormChoice {...field('kind', 'hydrant.kind', HYDRANT_KINDS)} />
      <FormChoice {...field('status', 'hydrant.status', HYDRANT_STATUSES)} />
      <FormField
        {...field('flowLpm')}
        inputMode="decimal"
        unit={AMOUNTS.flowLpm[units].unit}
        hint={t('placeEditor.flowHint')}
      />
      {['diameterMm', 'pressureBar'].map((name) => (
        <FormField
          key={name}
          {...field(name)}
          inputMode="decimal"
          unit={AMOUNTS[name][units].unit}
        />
      ))}
      <FormField {...field('inspectedOn')} autoCorrect={false} hint={t('placeEditor.dayHint')} />
      <FormField {...field('ref')} autoCorrect={false} />
      <FormField {...field('notes')} multiline />
    </>
  );
}

function ObjectFields({ control }) {
  const field = useFieldProps(control);
  const { value, onChange } = useController({ control, name: 'documentIds' }).field;
  return (
    <>
      <FormField {...field('name')} />
      <FormChoice {...field('type', 'object.type', OBJECT_TYPES)} />
      <FormField {...field('address')} />
      <FormField {...field('notes')} multiline />
      <FormField {...field('ref')} autoCorrect={false} />
      <DocumentPicker selectedIds={value} onChange={onChange} />
      <PreplanFields control={control} />
    </>
  );
}

/** For each collection: its fields, its rules, and the values that a record starts the form with. */
export const PLACE_FORMS = {
  objects: (record, _text, { address = '' }) => ({
    Fields: ObjectFields,
    schema: mapObject.extend(TYPED_HEADCOUNTS),
    values: {
      name: '',
      type: 'building',
      address,
      notes: '',
      ref: '',
      documentIds: [],
      ...record,
      ...preplanInputs(record),
    },
  }),
  hydrants(record, { units, format }) {
    const amounts = mapValues(AMOUNTS, (amount, field) =>
      record?.[field] ? format.typed(record[field] / amount[units].size, 1) : '',
    );
    const texts = { inspectedOn: record?.inspectedOn ?? '', notes: record?.notes ?? '' };
    return {
      Fields: HydrantFields,
      schema: hydrant.extend({
        ...mapValues(AMOUNTS, (_, field) => typedAmount(field, units)),
        inspectedOn: typedDay,
      }),
      values: { kind: 'underground', status: 'ok', ref: '', ...record, ...amounts, ...texts },
    };
  },
};
