import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import { useMemo } from 'react';
import { Card, Row, useDialogs } from '../../../../components/index.js';
import { useText } from '../../../../context/stores.js';

const LINES_IN_ROW = 6;
const LINES_IN_DIALOG = 2000;

function nameLines(lines, most, { t, format }) {
  if (lines.length < 2) return lines.length ? t('lists.line', { line: lines[0] }) : null;
  if (lines.length <= most)
    return t('lists.lines', { first: lines.slice(0, -1).join(', '), last: lines.at(-1) });
  return t('lists.linesAndMore', {
    first: lines.slice(0, most).join(', '),
    more: format.number(lines.length - most),
  });
}

function FindingsCard({ title, icon, group, findings }) {
  const text = useText();
  const dialogs = useDialogs();
  const rows = Object.entries(findings).map(([code, lines]) => {
    const finding = text.t(`lists.${group}.${code}`);
    const showAll = () =>
      dialogs.inform({ title: finding, message: nameLines(lines, LINES_IN_DIALOG, text) });
    return (
      <Row
        key={code}
        icon={icon}
        iconTone="warning"
        title={finding}
        subtitle={nameLines(lines, LINES_IN_ROW, text)}
        onPress={lines.length > LINES_IN_ROW ? showAll : undefined}
      />
    );
  });
  return rows.length > 0 && <Card title={title}>{rows}</Card>;
}

/** The rows that will be skipped, and what deserves a look in the others. */
export function Findings({ result: { problems, warnings } }) {
  const { t, format } = useText();
  const count = problems.length;
  const skipped = useMemo(
    () => mapValues(groupBy(problems, 'code'), (rows) => rows.map(({ line }) => line)),
    [problems],
  );
  return (
    <>
      <FindingsCard
        title={t('lists.skipping', { count, number: format.number(count) })}
        icon="alert-circle"
        group="reason"
        findings={skipped}
      />
      <FindingsCard title={t('lists.check')} icon="eye" group="warning" findings={warnings} />
    </>
  );
}
