import cloneDeep from 'lodash/cloneDeep.js';
import set from 'lodash/set.js';
import { z } from 'zod';
import { readNumber } from '../readNumber.js';

/** Any UUID, in lower case so that one record has one spelling. */
export const id = z.guid().toLowerCase();
export const lat = z.number().min(-90).max(90);
export const lon = z.number().min(-180).max(180);
export const position = z.tuple([lon, lat]);
export const instant = z.iso
  .datetime({ offset: true })
  .transform((at) => new Date(at).toISOString());

/** For a column of PostgreSQL, which reads neither the year 0 nor one with a sign. */
export const storableInstant = instant.refine(
  (at) => /^(?!0000)\d/.test(at),
  'Expected a year from 1 to 9999',
);

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;
export const storable = (value) => value.replace(UNSTORABLE, '').normalize();

export const text = (most) => z.string().overwrite(storable).trim().max(most);
export const name = (most = 200) => text(most).min(1);

// "1,500" is 1500 to one reader and 1.5 to another.
const AMBIGUOUS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

/** A number as a person types it into a field, with a decimal point or a decimal comma. */
export const typedNumber = (schema) =>
  z.preprocess((typed, context) => {
    if (typeof typed !== 'string') return typed;
    const digits = typed.replace(/\s/g, '');
    if (AMBIGUOUS.test(digits)) {
      const fraction = digits.endsWith('0') ? digits.replace(/[.,]?0+$/, '') : `${digits}0`;
      const params = {
        key: 'form.ambiguousNumber',
        digits,
        whole: digits.replace(/[.,]/, ''),
        fraction,
      };
      context.addIssue({ code: 'custom', input: typed, params });
    }
    return digits === '' ? null : readNumber(digits);
  }, schema);

/**
 * A form's `values` with each ambiguous number read as the app prints it in the user's language.
 * The app prints no trailing zero, so "1.600" in English stays ambiguous.
 */
export function inLanguage(schema, values, { t }) {
  const unclear = schema.safeParse(values).error?.issues.filter(({ params }) => params?.digits);
  if (!unclear?.length) return values;
  const read = cloneDeep(values);
  for (const {
    path,
    params: { digits, whole, fraction },
  } of unclear) {
    if (!digits.includes(t('format.decimalMark'))) set(read, path, whole);
    else if (!digits.endsWith('0')) set(read, path, fraction);
  }
  return read;
}
