import { z } from 'zod';
import { repeatable } from '../schemas/accounts.js';
import { text } from '../schemas/fields.js';
import { MB } from '../units.js';

export const ROSTER_BYTES = 5 * MB;
export const ROSTER_ROWS = 2000;
export const ROSTER_FIELDS = ['name', 'firstName', 'username', 'email', 'role'];
export const NO_COLUMN = -1;

const column = z.coerce.number().int().min(NO_COLUMN);

/** Each of `ROSTER_FIELDS` can be given its column, counted from 0. */
export const rosterQuery = repeatable
  .extend({
    filename: text(255),
    sheet: text(300),
    preview: z.stringbool(),
    slips: z.enum(['en', 'de']),
    ...Object.fromEntries(ROSTER_FIELDS.map((field) => [field, column])),
  })
  .partial();
