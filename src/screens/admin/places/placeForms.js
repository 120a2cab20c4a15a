import { useController } from 'react-hook-form';
import { z } from 'zod';
import { typedNumber } from '../../../../domain/schemas/fields.js';
import {
  hydrant,
  HYDRANT_KINDS,
  HYDRANT_STATUSES,
  mapObject,
  OBJECT_TYPES,
  PLACE_LIMITS,
} from '../../../../domain/schemas/places.js';
import { GALLON_L } from '../../../../domain/units.js';
import { FormChoice, FormField } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { DocumentPicker } from '../../shared/documents/DocumentPicker.js';

const FLOW = { metric: { unit: 'l/min', litres: 1 }, us: { unit: 'gpm', litres: GALLON_L } };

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
        unit={FLOW[units].unit}
        hint={t('placeEditor.flowHint')}
      />
      <FormField {...field('ref')} autoCorrect={false} />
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
    </>
  );
}

/** For each collection: its fields, its rules, and the values that a record starts the form with. */
export const PLACE_FORMS = {
  objects: (record, _text, { address = '' }) => ({
    Fields: ObjectFields,
    schema: mapObject,
    values: { name: '', type: 'building', address, notes: '', ref: '', documentIds: [], ...record },
  }),
  hydrants(record, { units, format }) {
    const { litres } = FLOW[units];
    const flow = z
      .number()
      .min(1)
      .max(Math.floor(PLACE_LIMITS.flowLpm / litres));
    const flowLpm = record?.flowLpm ? format.typed(record.flowLpm / litres, 1) : '';
    return {
      Fields: HydrantFields,
      schema: hydrant.extend({
        flowLpm: typedNumber(flow.transform((value) => Math.round(value * litres)).nullable()),
      }),
      values: { kind: 'underground', status: 'ok', ref: '', ...record, flowLpm },
    };
  },
};
