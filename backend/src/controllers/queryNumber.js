import { z } from 'zod';

/** A number in a query string. Unlike `z.coerce`, this does not take a blank for 0. */
export const queryNumber = (schema) => z.string().trim().min(1).transform(Number).pipe(schema);
