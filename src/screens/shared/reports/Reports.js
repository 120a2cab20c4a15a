import maxBy from 'lodash/maxBy.js';
import { dayOf } from '../../../../domain/days.js';
import { MINUTE_MS } from '../../../../domain/hazards/freshness.js';
import {
  describeFinding,
  isProblem,
  mayWithdraw,
} from '../../../../domain/preplans/fieldReports.js';
import { Caption, Card, layouts, Notice, Row, Tag, useNow } from '../../../components/index.js';
import { useCollection, useSession, useText } from '../../../context/stores.js';
import { syncStateOf } from '../../../services/sync/syncState.js';
import { SyncTag } from '../SyncTag.js';
import { useReporting, useReportsAbout } from './useReporting.js';

export const bylineOf = ({ reporter, day }, { format }) =>
  [reporter, format.day(day)].filter(Boolean).join(' · ');

const warningOf = (report, text) =>
  text.t(report.confirmed ? 'fieldReport.confirmedAs' : 'fieldReport.reportedAs', {
    finding: describeFinding(report, text),
  });

/** Says so while other devices cannot know of a report. */
const Unsent = ({ report }) =>
  report.rejected || syncStateOf(report) !== 'synced' ? <SyncTag record={report} /> : null;

/** The problems that have been reported of a place. */
export function ProblemNotices({ id }) {
  const text = useText();
  return useReportsAbout(id)
    .filter(isProblem)
    .map((report) => (
      <Notice
        key={report.id}
        icon="construct"
        message={warningOf(report, text)}
        style={layouts.tight}
      >
        <Caption>{bylineOf(report, text)}</Caption>
        <Unsent report={report} />
      </Notice>
    ));
}

/** The same, for a document's row. */
export function ProblemTags({ id }) {
  const text = useText();
  return useReportsAbout(id)
    .filter(isProblem)
    .map((report) => (
      <Tag
        key={report.id}
        icon="construct"
        tone="warning"
        label={warningOf(report, text)}
        style={layouts.below}
      />
    ));
}

function CheckRow({ hydrant }) {
  const text = useText();
  const { t } = text;
  const { markChecked } = useReporting();
  const today = dayOf(useNow(MINUTE_MS));
  const checks = useReportsAbout(hydrant.id).filter((report) => !isProblem(report));
  const last = maxBy(checks, 'day');
  if (last?.day === today || hydrant.inspectedOn === today) {
    return (
      <Row
        icon="checkmark-circle"
        tone="ready"
        title={t('fieldReport.checkedToday')}
        subtitle={last?.day === today && last.reporter}
      >
        {last && <Unsent report={last} />}
      </Row>
    );
  }
  return (
    <Row
      icon="checkmark-circle-outline"
      title={t('fieldReport.markChecked')}
      subtitle={last && t('fieldReport.lastCheck', { byline: bylineOf(last, text) })}
      trailing={null}
      onPress={() => markChecked(hydrant)}
    />
  );
}

/** What any role can do about a hydrant, or an object and its plans. */
export function ReportRows({ about, subject }) {
  const text = useText();
  const { reportProblem, withdraw } = useReporting();
  const userId = useSession(({ user }) => user?.id);
  const ids = [subject.id, ...(subject.documentIds ?? [])];
  const own = useCollection('fieldReports').filter(
    (report) => mayWithdraw(report, userId) && ids.includes(report.subjectId),
  );
  return (
    <Card>
      {about === 'hydrants' && <CheckRow hydrant={subject} />}
      <Row
        icon="construct"
        iconTone="warning"
        title={text.t('fieldReport.report')}
        onPress={() => reportProblem(about, subject)}
      />
      {own.map((report) => (
        <Row
          key={report.id}
          icon="arrow-undo"
          title={text.t('info.action.withdraw')}
          subtitle={describeFinding(report, text)}
          trailing={null}
          onPress={() => withdraw(report)}
        />
      ))}
    </Card>
  );
}
