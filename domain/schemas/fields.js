import { z } from 'zod';
import { parseDecimal } from '../text.js';

/** Any UUID, in lower case so that one record has one spelling. */
export const id = z.guid().toLowerCase();
export const lat = z.number().min(-90).max(90);
export const lon = z.number().min(-180).max(180);
export const position = z.tuple([lon, lat]);
export const instant = z.iso
  .datetime({ offset: true })
  .transform((at) => new Date(at).toISOString());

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
      const params = { key: 'form.ambiguousNumber', whole: digits.replace(/[.,]/, ''), fraction };
      context.addIssue({ code: 'custom', input: typed, params });
    }
    return digits === '' ? null : parseDecimal(digits);
  }, schema);
