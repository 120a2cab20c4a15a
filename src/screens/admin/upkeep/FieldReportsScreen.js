import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  acceptanceOf,
  byUrgency,
  describeFinding,
  isProblem,
  removalOfReport,
} from '../../../../domain/preplans/fieldReports.js';
import {
  Button,
  ButtonRow,
  Caption,
  EmptyState,
  layouts,
  Loading,
  Row,
  RowList,
  Screen,
  space,
  Tag,
  Text,
} from '../../../components/index.js';
import {
  useCollection,
  useRecord,
  useRecordActions,
  useRecords,
  useText,
} from '../../../context/stores.js';
import { KIND_OF, recordLook, recordPlace } from '../../../services/map/place.js';
import { isAllRead } from '../../../stores/records.js';
import { ConflictNotice } from '../../shared/ConflictNotice.js';
import { useOpenDocument } from '../../shared/documents/useOpenDocument.js';
import { useShowOnMap } from '../../shared/map/useShowOnMap.js';
import { PlaceIcon } from '../../shared/places/PlaceIcon.js';
import { bylineOf } from '../../shared/reports/Reports.js';
import { useReportMarker } from '../../shared/reports/useReporting.js';
import { useUndoableChange } from '../../shared/useEdit.js';

function useAccept() {
  const text = useText();
  const { find } = useRecordActions();
  const change = useUndoableChange();
  return (reports) => {
    const [first] = reports;
    const effect = first.about === 'hydrants' ? 'defect' : 'confirmed';
    const message = isProblem(first)
      ? text.t(`fieldReport.accepted.${effect}`)
      : text.t('fieldReport.accepted.checks', { count: reports.length });
    return change(acceptanceOf(reports, find, text), message);
  };
}

function ReportEntry({ report }) {
  const { about, subjectId, confirmed } = report;
  const text = useText();
  const { t } = text;
  const accept = useAccept();
  const change = useUndoableChange();
  const showOnMap = useShowOnMap();
  const openDocument = useOpenDocument();
  const mark = useReportMarker();
  const subject = mark(useRecord(about, subjectId));
  const exists = Boolean(subject) && !subject.deleted;
  const kind = exists && KIND_OF[about];

  const open = () =>
    kind ? showOnMap('place', { place: recordPlace(kind, subject, t) }) : openDocument(subject);
  const remove = (message) => change([removalOfReport(report)], message);
  const look = kind
    ? { leading: <PlaceIcon name={recordLook(kind, subject, text).picture} size={46} /> }
    : { icon: exists ? 'document-text' : 'trash-outline' };
  return (
    <>
      <Row
        {...look}
        title={report.subjectName || t(`recordKind.${about}`)}
        subtitle={subject?.folder?.split('/').join(' › ')}
        onPress={exists ? open : undefined}
      >
        <Text variant="strong" tone={isProblem(report) ? 'warning' : 'ready'}>
          {describeFinding(report, text)}
        </Text>
        <Caption>{bylineOf(report, text)}</Caption>
        {confirmed && (
          <Tag icon="construct" label={t('fieldReport.confirmed')} style={layouts.below} />
        )}
        {!exists && <Tag label={t('conflict.deleted')} style={layouts.below} />}
      </Row>
      <View style={styles.decision}>
        <ButtonRow>
          {confirmed ? (
            <Button
              variant="secondary"
              icon="checkmark-done"
              label={t('fieldReport.markMended')}
              onPress={() => remove(t('fieldReport.mended'))}
            />
          ) : (
            <Button
              variant="secondary"
              label={t('fieldReport.dismiss')}
              onPress={() => remove(t('fieldReport.dismissed'))}
            />
          )}
          {exists && !confirmed && (
            <Button label={t('fieldReport.accept')} onPress={() => accept([report])} />
          )}
        </ButtonRow>
      </View>
    </>
  );
}

export function FieldReportsScreen() {
  const { t } = useText();
  const accept = useAccept();
  const all = useCollection('fieldReports');
  // A subject that is not loaded yet would look deleted.
  const loaded = useRecords(isAllRead);
  const reports = useMemo(() => (loaded ? byUrgency(all) : []), [all, loaded]);
  const checks = reports.filter((report) => !isProblem(report));
  const footer = checks.length > 1 && (
    <Button
      icon="checkmark-done"
      label={t('fieldReport.acceptChecks', { number: checks.length })}
      onPress={() => accept(checks)}
    />
  );
  return (
    <Screen scroll={false} title={t('admin.areas.fieldReports')} footer={footer}>
      <ConflictNotice among={['fieldReports']} />
      {!loaded && <Loading />}
      {loaded && reports.length === 0 && (
        <EmptyState
          icon="construct-outline"
          title={t('fieldReport.empty')}
          message={t('fieldReport.emptyHint')}
        />
      )}
      {reports.length > 0 && (
        <RowList data={reports} renderRow={(report) => <ReportEntry report={report} />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ decision: { padding: space.gap, paddingTop: space.xs } });
