import { addYears } from 'date-fns/addYears';
import { z } from 'zod';
import { dayOf, readDay } from '../../../../domain/days.js';
import { useDialogs } from '../../../components/index.js';
import { useDevice, useText } from '../../../context/stores.js';
import { useUndoableChange } from '../useEdit.js';

const USUAL_YEARS = [1, 2];
const [OTHER, NONE] = ['other', 'none'];

const typedDay = z
  .string()
  .refine((typed) => z.iso.date().safeParse(readDay(typed).day).success, {
    params: { key: 'review.dayHint' },
  })
  .transform((typed) => readDay(typed).day);

/** Gives the function that asks when a document is to be reviewed next, and saves the answer. */
export function useReviewDate() {
  const { t, format } = useText();
  const { clock } = useDevice();
  const dialogs = useDialogs();
  const change = useUndoableChange();

  return async (document) => {
    const current = document.reviewOn;
    const question = {
      title: t('info.action.review'),
      message: [document.title, current && format.day(current)].filter(Boolean).join(' · '),
    };
    const options = [
      ...USUAL_YEARS.map((count) => {
        const value = dayOf(addYears(clock.now(), count));
        const label = t('review.inYears', { count });
        return { value, icon: 'calendar-outline', label, hint: format.day(value) };
      }),
      { value: OTHER, icon: 'create-outline', label: t('review.other') },
      ...(current ? [{ value: NONE, icon: 'close', label: t('review.none') }] : []),
    ];
    const save = (reviewOn) =>
      change(
        [{ collection: 'documents', id: document.id, seen: document, reviewOn }],
        reviewOn ? t('review.dueOn', { day: format.day(reviewOn) }) : t('review.none'),
      );
    const answer = await dialogs.choose({ ...question, options });
    if (answer === OTHER) {
      await dialogs.prompt({
        ...question,
        label: t('review.day'),
        hint: t('review.dayHint'),
        initial: current ?? '',
        schema: typedDay,
        save,
      });
    } else if (answer) await save(answer === NONE ? null : answer);
  };
}
