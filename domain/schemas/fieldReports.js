import { z } from 'zod';
import { id, text } from './fields.js';

/** What can be reported of each collection with one tap. Anything else is `other`, with a text. */
export const USUAL_PROBLEMS = {
  hydrants: ['noWater', 'blocked', 'damaged', 'notFound'],
  objects: ['access', 'contact'],
  documents: ['outdated', 'unreadable'],
};
export const REPORT_TEXT_MOST = 500;

export const fieldReport = z.object({
  about: z.enum(Object.keys(USUAL_PROBLEMS)),
  subjectId: id,
  subjectName: text(300).default(''),
  finding: z.enum(['checked', ...Object.values(USUAL_PROBLEMS).flat(), 'other']),
  text: text(REPORT_TEXT_MOST).default(''),
  day: z.iso.date(),
  reporter: text(200).default(''),
  confirmed: z.boolean().default(false),
});
