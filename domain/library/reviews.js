import { addDays } from 'date-fns/addDays';
import sortBy from 'lodash/sortBy.js';
import { dayOf } from '../days.js';

export const REVIEW_NOTICE_DAYS = 30;

/** The documents whose review date has passed or is near, the longest overdue first. */
export function dueForReview(documents, now) {
  const last = dayOf(addDays(now, REVIEW_NOTICE_DAYS));
  return sortBy(
    documents.filter(({ reviewOn }) => reviewOn && reviewOn <= last),
    'reviewOn',
  );
}
