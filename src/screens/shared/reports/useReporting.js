import { dayOf } from '../../../../domain/days.js';
import { removalOfReport, reportMarker } from '../../../../domain/preplans/fieldReports.js';
import { REPORT_TEXT_MOST, USUAL_PROBLEMS } from '../../../../domain/schemas/fieldReports.js';
import { name } from '../../../../domain/schemas/fields.js';
import { useDialogs } from '../../../components/index.js';
import {
  useCollection,
  useDevice,
  useRecordActions,
  useRecords,
  useSessionStore,
  useText,
} from '../../../context/stores.js';
import { KIND_OF, recordPlace } from '../../../services/map/place.js';
import { useUndoableChange } from '../useEdit.js';

const ICONS = {
  noWater: 'water-outline',
  blocked: 'car-outline',
  damaged: 'hammer-outline',
  notFound: 'help-circle-outline',
  access: 'key-outline',
  contact: 'call-outline',
  outdated: 'time-outline',
  unreadable: 'eye-off-outline',
  other: 'create-outline',
};

/** Gives the function that marks a hydrant as reported while a problem with it waits. */
export const useReportMarker = () => useRecords((records) => reportMarker(records.fieldReports));

export const useReportsAbout = (id) =>
  useCollection('fieldReports').filter(({ subjectId }) => subjectId === id);

/** What anyone can tell the admins of a hydrant, an object or a document. */
export function useReporting() {
  const { t } = useText();
  const { clock } = useDevice();
  const { find } = useRecordActions();
  const session = useSessionStore();
  const dialogs = useDialogs();
  const change = useUndoableChange();
  const titleOf = (about, subject) =>
    (KIND_OF[about] ? recordPlace(KIND_OF[about], subject, t) : subject).title;

  function file(about, subject, found, message) {
    const report = {
      ...found,
      collection: 'fieldReports',
      about,
      subjectId: subject.id,
      subjectName: titleOf(about, subject),
      day: dayOf(clock.now()),
      reporter: session.getState().user.displayName,
    };
    return change([report], message);
  }

  async function reportProblem(about, subject) {
    const plans = (subject.documentIds ?? [])
      .map((id) => find('documents', id))
      .filter((plan) => plan && !plan.deleted);
    const optionOf = (value) => ({
      value,
      icon: ICONS[value],
      label: t(`fieldReport.finding.${value}`),
    });
    const question = { title: t('fieldReport.report'), message: titleOf(about, subject) };
    const finding = await dialogs.choose({
      ...question,
      options: [
        ...USUAL_PROBLEMS[about].map(optionOf),
        ...plans.map(({ id, title }) => ({
          value: id,
          icon: 'document-text-outline',
          label: t('fieldReport.aboutPlan'),
          hint: title,
        })),
        optionOf('other'),
      ],
    });
    if (!finding) return;
    const plan = plans.find(({ id }) => id === finding);
    if (plan) return reportProblem('documents', plan);

    const save = (text) => file(about, subject, { finding, text }, t('fieldReport.saved'));
    if (finding !== 'other') return save('');
    return dialogs.prompt({
      ...question,
      label: t('fieldReport.whatIsWrong'),
      confirmLabel: t('fieldReport.send'),
      schema: name(REPORT_TEXT_MOST),
      save,
    });
  }

  return {
    reportProblem,
    markChecked: (hydrant) =>
      file('hydrants', hydrant, { finding: 'checked' }, t('fieldReport.checkSaved')),
    withdraw: (report) => change([removalOfReport(report)], t('fieldReport.withdrawn')),
  };
}
