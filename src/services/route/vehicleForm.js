import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';
import { VEHICLE_RANGES } from '../../../domain/routing/vehicle.js';
import { typedNumber } from '../../../domain/schemas/fields.js';
import { FOOT_M, INCH_M, POUND_T } from '../../../domain/units.js';

const within = (least, most) => typedNumber(z.number().min(least).max(most));
const inUnits = (size, unit) =>
  within(Math.ceil(VEHICLE_RANGES[size][0] / unit), Math.floor(VEHICLE_RANGES[size][1] / unit));
const inches = typedNumber(z.number().min(0).max(11.9).nullable());

function feetAndInches(metres) {
  const total = Math.round(metres / INCH_M);
  return [Math.floor(total / 12), total % 12];
}

/** For each system of units: the form's `rows` of `[field, unit]`, its schema and its values. */
export const VEHICLE_FORMS = {
  metric: {
    rows: [[['heightM', 'm']], [['widthM', 'm']], [['weightT', 't']]],
    schema: z.object(mapValues(VEHICLE_RANGES, (range) => within(...range))),
    valuesOf: ({ heightM, widthM, weightT }) => ({ heightM, widthM, weightT }),
    length: (metres, format) => `${format.number(metres, 2)} m`,
    weight: (tonnes, format) => `${format.number(tonnes, 2)} t`,
  },
  us: {
    rows: [
      [
        ['heightFt', 'ft'],
        ['heightIn', 'in'],
      ],
      [
        ['widthFt', 'ft'],
        ['widthIn', 'in'],
      ],
      [['weightLb', 'lb']],
    ],
    schema: z
      .object({
        heightFt: inUnits('heightM', FOOT_M),
        heightIn: inches,
        widthFt: inUnits('widthM', FOOT_M),
        widthIn: inches,
        weightLb: inUnits('weightT', POUND_T),
      })
      .transform((typed) => ({
        heightM: typed.heightFt * FOOT_M + (typed.heightIn ?? 0) * INCH_M,
        widthM: typed.widthFt * FOOT_M + (typed.widthIn ?? 0) * INCH_M,
        weightT: typed.weightLb * POUND_T,
      })),
    valuesOf({ heightM, widthM, weightT }) {
      const [[heightFt, heightIn], [widthFt, widthIn]] = [heightM, widthM].map(feetAndInches);
      return { heightFt, heightIn, widthFt, widthIn, weightLb: Math.round(weightT / POUND_T) };
    },
    length: (metres) => `${feetAndInches(metres).join(' ft ')} in`,
    weight: (tonnes, format) => `${format.number(tonnes / POUND_T)} lb`,
  },
};

export const typedSizes = (vehicle, { units, format }) =>
  mapValues(VEHICLE_FORMS[units].valuesOf(vehicle), (value) => format.typed(value));

export function describeSizes({ heightM, widthM, weightT }, { t, units, format }) {
  const { length, weight } = VEHICLE_FORMS[units];
  return t('vehicle.summary', {
    height: length(heightM, format),
    width: length(widthM, format),
    weight: weight(weightT, format),
  });
}
